import type { Reciter } from '@/lib/audio/catalogueSchema';

/** Timings hold for one exact recording, so they go by its folder and not by its reciter. */
export const TIMED_FOLDERS = ['Alafasy_128kbps', 'Husary_64kbps'];

export const timingsFileOf = (folder: string): string => `timings_${folder.toLowerCase()}`;

export const timedFolderOf = ({ ayahFolder }: Reciter): string | undefined =>
  TIMED_FOLDERS.find((folder) => ayahFolder?.endsWith(`/${folder}/`));
