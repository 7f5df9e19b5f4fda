import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

const pathOf = (name: string) => `assets/content/${name}.content`;

export const isBundled = (name: string) => existsSync(pathOf(name));
export const readBundledText = (name: string) => readFile(pathOf(name), 'utf8');
