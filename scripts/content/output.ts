import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import type { Output } from './step';

export const CONTENT_FOLDER = 'assets/content';

/** An output that lists in `written` the files it makes. */
export function recordingOutput(written: string[]): Output {
  function writeFile(fileName: string, bytes: string | Uint8Array) {
    // Android folds resource names to this alphabet, where other names could collide.
    if (!/^[a-z][a-z0-9_]*\.[a-z]+$/.test(fileName)) throw new Error(`Unsafe content name: ${fileName}`);
    writeFileSync(join(CONTENT_FOLDER, fileName), bytes);
    written.push(fileName);
  }

  return {
    writeFile,
    write(name, schema, value) {
      const { error } = schema.safeParse(value);
      if (error) throw new Error(`${name} is invalid:\n${z.prettifyError(error).slice(0, 2000)}`);
      writeFile(`${name}.content`, JSON.stringify(value));
    },
  };
}

/** A built content file, for scripts and benchmarks. */
export function readBuilt<T>(name: string): T {
  return JSON.parse(readFileSync(join(CONTENT_FOLDER, `${name}.content`), 'utf8')) as T;
}
