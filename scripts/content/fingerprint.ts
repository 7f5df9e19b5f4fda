import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

/** Changes whenever a step's code, anything it imports, the installed packages or its inputs do. */
export function fingerprint(stepFile: string, inputs: string[]): string {
  const { outputFiles } = buildSync({
    entryPoints: [stepFile],
    bundle: true,
    platform: 'node',
    packages: 'external',
    write: false,
  });
  const hash = createHash('sha256');
  for (const { contents } of outputFiles) hash.update(contents);
  for (const file of ['package-lock.json', ...inputs].flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}
