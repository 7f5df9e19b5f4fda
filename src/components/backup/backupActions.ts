import { askToConfirm } from '@/components/ui/ConfirmDialog';
import { readBackup, writeBackup, type Backup, type Refusal } from '@/lib/backup/backupFile';
import { summaryOf } from '@/lib/backup/summary';
import { pickFile } from '@/lib/device/pickFile';
import { shareFile } from '@/lib/device/shareFile';
import { showNotice } from '@/lib/notices/notices';
import { replaceEverything } from '@/lib/storage/keyValue';
import { localDateKey } from '@/lib/time/dateKey';
import { backupText } from '@/strings/backup';

/** Why an action failed, for the user. Undefined if it succeeded or was called off. */
export type Failure = string | undefined;

export async function exportBackup(): Promise<Failure> {
  const now = new Date();
  const name = `islamic-companion-${localDateKey(now)}.json`;
  try {
    await shareFile({ name, mimeType: 'application/json', content: { text: await writeBackup(now) } });
    return undefined;
  } catch {
    return backupText.exportFailed;
  }
}

async function chooseBackup(): Promise<Backup | Refusal | undefined> {
  try {
    const file = await pickFile();
    return file && (await readBackup(file));
  } catch {
    return { reason: 'unreadable' };
  }
}

export async function restoreBackup(): Promise<Failure> {
  const backup = await chooseBackup();
  if (!backup) return undefined;
  if ('reason' in backup) return backupText.refused(backup);

  const question = backupText.question(localDateKey(new Date(backup.exportedAt)), summaryOf(backup.data));
  if (!(await askToConfirm({ ...question, destructive: true }))) return undefined;
  try {
    await replaceEverything(backup.items);
    showNotice(backupText.restored);
    return undefined;
  } catch {
    return backupText.restoreFailed;
  }
}
