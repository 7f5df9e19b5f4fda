import { Share } from 'react-native';
import { showFailure } from '@/lib/notices/notices';
import { common } from '@/strings/common';
import { copyText } from './clipboard';
import { hasShareSheet } from './shareSheet';

/** Opens the share sheet. A browser that has none copies the text instead. */
export async function shareText(message: string): Promise<void> {
  if (!hasShareSheet()) return copyText(message);
  try {
    await Share.share({ message });
  } catch (error) {
    const dismissed = error instanceof Error && error.name === 'AbortError';
    if (!dismissed) showFailure(common.shareFailed);
  }
}
