import { readFileSync } from 'node:fs';
import { settle } from '@test/fakes/disk';
import { keepAlertsScheduled } from '@/lib/alerts/alerts';
import { alertScheduler } from '@/lib/device/notifications';
import { replaceEverything } from '@/lib/storage/keyValue';
import { readBackup } from './backupFile';

jest.mock('@/lib/device/notifications', () => ({
  alertScheduler: { schedule: jest.fn(), cancelAll: jest.fn(), permissionState: async () => 'granted' },
}));

test('a restore schedules the restored alerts at once', async () => {
  keepAlertsScheduled();
  await settle();
  expect(alertScheduler.schedule).not.toHaveBeenCalled();

  const text = readFileSync('src/lib/backup/fixtures/version1.json', 'utf8');
  await replaceEverything((await readBackup({ bytes: text.length, readText: async () => text })).items);
  await settle();
  expect(alertScheduler.schedule.mock.calls.map(([prayer]) => prayer)).toEqual(expect.arrayContaining(['fajr', 'asr']));
});
