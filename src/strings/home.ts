import { arabicDigits } from '@/lib/arabic/digits';
import { counted } from '@/lib/arabic/plural';
import { common } from './common';
import { nouns } from './nouns';

const HOUR = { one: 'ساعة واحدة', two: 'ساعتان', few: 'ساعات', many: 'ساعة', other: 'ساعة' };

const twoDigits = (value: number) => String(Math.floor(value)).padStart(2, '0');

export const homeText = {
  nextPrayer: 'الصلاة القادمة',
  tomorrowAt: (clock: string) => `غدًا ${clock}`,
  remaining: 'الوقت المتبقي',
  left: 'المتبقي',
  /** «٠١:٠٥:٠٩» */
  countdown: (seconds: number) =>
    arabicDigits([seconds / 3600, (seconds / 60) % 60, seconds % 60].map(twoDigits).join(':')),
  /** To the minute, so that a screen reader is not interrupted each second. */
  spokenCountdown(seconds: number) {
    const total = Math.ceil(seconds / 60);
    const [hours, minutes] = [Math.floor(total / 60), total % 60];
    const parts = [hours > 0 && counted(hours, HOUR), minutes > 0 && counted(minutes, nouns.minute)];
    return common.facts(homeText.remaining, parts.filter(Boolean).join(' و'));
  },
  prayersDone: 'صلوات اليوم',
  today: 'متابعة اليوم',
  wird: 'صفحات الورد',
  tasbih: 'التسبيح',
  shortcuts: {
    prayer: 'المواقيت',
    qibla: 'القبلة',
    tasbih: 'المسبحة',
    adhkar: 'الأذكار',
    stats: 'الإحصاءات',
    learn: 'تعلّم',
  },
};
