import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import lock from './downloads.lock.json';
import { fetchBytes } from './fetchBytes';

/** Files of one commit of a GitHub repository: the SHA-256 of each, by path. */
interface Pin {
  repository: string;
  commit: string;
  files: Record<string, string>;
}

/** Where a pinned file is looked for, in order. Each holds it under `<repository>/<commit>/<path>`. */
interface Places {
  cache: string;
  mirror: string;
  baseUrl: string;
  /** How long the host may stay silent. */
  patienceMs: number;
}

/** Every file's bytes by its path in the lock, or why they cannot be had. */
type Download = { files: Map<string, Buffer>; missing?: never } | { files?: never; missing: string };

const PARALLEL_DOWNLOADS = 6;
const PROGRESS_EVERY = 25;

export async function obtain({ repository, commit, files }: Pin, places: Places): Promise<Download> {
  const addressOf = (path: string) => `${repository}/${commit}/${path}`;
  const found = new Map<string, Buffer>();

  function accept(path: string, bytes: Buffer, origin: string) {
    const hash = createHash('sha256').update(bytes).digest('hex');
    if (hash !== files[path]) throw new Error(`${origin} has SHA-256 ${hash}, but the lock file pins ${files[path]}`);
    found.set(path, bytes);
  }

  const paths = Object.keys(files);
  for (const path of paths) {
    const local = [places.cache, places.mirror].map((folder) => join(folder, addressOf(path))).find(existsSync);
    if (local) accept(path, readFileSync(local), local);
  }

  const queue = paths.filter((path) => !found.has(path));
  let missing: string | undefined;

  async function downloadQueued() {
    for (let path = queue.shift(); path && !missing; path = queue.shift()) {
      const url = `${places.baseUrl}/${addressOf(path)}`;
      const bytes = await fetchBytes(url, places.patienceMs);
      if (typeof bytes === 'string') {
        missing ??= `${repository} could not be downloaded (${bytes})`;
        return;
      }
      accept(path, bytes, url);
      saveWhole(join(places.cache, addressOf(path)), bytes);
      if (found.size % PROGRESS_EVERY === 0 || found.size === paths.length) {
        console.error(`Downloaded ${found.size} of ${paths.length} files of ${repository}`);
      }
    }
  }

  try {
    await Promise.all(Array.from({ length: PARALLEL_DOWNLOADS }, downloadQueued));
  } finally {
    // After a wrong hash, the other downloads stop too.
    queue.length = 0;
  }
  return missing ? { missing } : { files: found };
}

/** An interrupted build must not leave half a file, which would fail its hash ever after. */
function saveWhole(file: string, bytes: Buffer) {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(`${file}.part`, bytes);
  renameSync(`${file}.part`, file);
}

const attempts: Partial<Record<keyof typeof lock, Promise<Download>>> = {};

/** The files that the lock lists under `name`, sought once a build. A wrong hash rejects. */
export function pinnedDownload(name: keyof typeof lock): Promise<Download> {
  return (attempts[name] ??= obtain(lock[name], {
    cache: '.cache/downloads',
    mirror: process.env.CONTENT_MIRROR ?? '../shared/upstream',
    baseUrl: process.env.CONTENT_BASE_URL ?? 'https://raw.githubusercontent.com',
    patienceMs: 5000,
  }));
}
