import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Reads by path, since the content packages do not export their data files. */
export const readPackageFile = (path: string): Buffer => readFileSync(join('node_modules', path));

export const readPackageJson = <T>(path: string): T => JSON.parse(readPackageFile(path).toString()) as T;
