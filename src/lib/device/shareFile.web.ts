import type { SharedFile } from './sharedFile';

// The browser reads the address after the click has returned.
const DOWNLOAD_GRACE_MS = 60_000;

/** Downloads the file. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const bytes = 'text' in content ? content.text : await (await fetch(content.uri)).blob();
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}
