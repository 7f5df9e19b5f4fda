import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Any type may be picked, since messengers and drives rename and retype files. Undefined if the user cancels. */
export async function pickFile() {
  const picked = (await getDocumentAsync()).assets?.[0];
  if (!picked) return undefined;
  // A browser hands over the file itself; a phone, the address of a copy in the cache.
  const file = picked.file ?? new File(picked.uri);
  return { bytes: file.size, readText: () => file.text() };
}
