import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from './sharedFile';

/** Opens the share sheet, from which the file can also be saved. Rejects if it cannot be written or offered. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();

  if ('text' in content) file.write(content.text);
  else if (content.uri.startsWith('data:')) file.write(content.uri.replace(/^[^,]*,/, ''), { encoding: 'base64' });
  else await new File(content.uri).copy(file);

  await shareAsync(file.uri, { mimeType });
}
