import { setStringAsync } from 'expo-clipboard';
import { showFailure, showNotice } from '@/lib/notices/notices';
import { common } from '@/strings/common';

/** Copies, and tells the user how it went. */
export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text).catch(() => false)) showNotice(common.copied);
  else showFailure(common.copyFailed);
}
