import { isBundled, readBundledText } from '@/lib/device/bundledFiles';

/** Whether this build has the file. Pinned downloads may be absent. */
export const hasContent = isBundled;

/** Reads a file that the content build validated and wrote. Nothing is cached here: see `lazyResource`. */
export async function readContent<T>(name: string): Promise<T> {
  return JSON.parse(await readBundledText(name)) as T;
}
