export interface TextFile {
  path: string;
  text: string;
}

/** Visits each line that is not blank, then throws once with the place of every line that `visit` rejected. */
export function forEachLine({ path, text }: TextFile, visit: (line: string) => void): void {
  const faults: string[] = [];
  text.split('\n').forEach((line, at) => {
    try {
      if (line.trim()) visit(line.trim());
    } catch (error) {
      faults.push(`${path}:${at + 1}: ${(error as Error).message}`);
    }
  });
  if (faults.length > 0) throw new Error(faults.join('\n'));
}

export const cellsOf = (line: string): string[] => line.split('|').map((cell) => cell.trim());

/** Text for the reader: not empty, with no Latin letters or digits, no markup and no typed ayah. */
export function shownText(text: string | undefined): string {
  if (!text) throw new Error('a text is empty');
  const [stray] = /[A-Za-z0-9#@*|﴿﴾]/.exec(text) ?? [];
  if (stray) throw new Error(`"${stray}" does not belong in shown text`);
  return text;
}
