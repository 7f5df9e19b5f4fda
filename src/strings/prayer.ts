import { arabicDigits } from '@/lib/arabic/digits';
import { itemAt } from '@/lib/content/itemAt';
import type { Madhab, MethodId } from '@/lib/prayer/methods';
import type { TimeName } from '@/lib/prayer/prayers';
import type { HijriDate } from '@/lib/time/hijri';
import { clockIn } from '@/lib/time/zone';

export const timeNames: Record<TimeName, string> = {
  fajr: 'الفجر',
  sunrise: 'الشروق',
  dhuhr: 'الظهر',
  asr: 'العصر',
  maghrib: 'المغرب',
  isha: 'العشاء',
};

export const methodNames: Record<MethodId, string> = {
  mwl: 'رابطة العالم الإسلامي',
  ummAlQura: 'أم القرى (السعودية)',
  egypt: 'الهيئة المصرية العامة للمساحة',
  uae: 'الإمارات',
  kuwait: 'الكويت',
  qatar: 'قطر',
  bahrain: 'البحرين',
  oman: 'عُمان',
  jordan: 'الأردن',
  palestine: 'فلسطين',
  syria: 'سوريا',
  iraq: 'العراق',
  morocco: 'المملكة المغربية',
  algeria: 'الجزائر',
  tunisia: 'تونس',
  libya: 'ليبيا',
  sudan: 'السودان',
  turkey: 'تركيا',
  tehran: 'جامعة طهران',
  karachi: 'جامعة العلوم الإسلامية بكراتشي',
  bangladesh: 'بنغلاديش',
  indonesia: 'إندونيسيا',
  malaysia: 'ماليزيا',
  singapore: 'سنغافورة',
  moonsighting: 'لجنة رؤية الهلال',
  isna: 'الجمعية الإسلامية لأمريكا الشمالية',
  russia: 'روسيا',
  france18: 'فرنسا (١٨ درجة)',
  france15: 'فرنسا (١٥ درجة)',
  france12: 'فرنسا (١٢ درجة)',
};

export const madhabNames: Record<Madhab, string> = { shafi: 'الجمهور', hanafi: 'الحنفية' };

const HIJRI_MONTHS = [
  'محرم',
  'صفر',
  'ربيع الأول',
  'ربيع الآخر',
  'جمادى الأولى',
  'جمادى الآخرة',
  'رجب',
  'شعبان',
  'رمضان',
  'شوال',
  'ذو القعدة',
  'ذو الحجة',
];

export const hijriText = ({ year, month, day }: HijriDate) =>
  arabicDigits(`${day} ${itemAt(HIJRI_MONTHS, month - 1)} ${year} هـ`);

/** «٥:٠٨ م», on the zone's clocks. */
export function clockText(moment: number, zone: string): string {
  const clock = clockIn(moment, zone);
  const hour = Number(clock.slice(0, 2));
  return `${arabicDigits(`${hour % 12 || 12}${clock.slice(2)}`)} ${hour < 12 ? 'ص' : 'م'}`;
}

export const prayerText = {
  title: 'مواقيت الصلاة',
  settings: 'إعدادات المواقيت',
  day: 'اختر اليوم',
  today: 'اليوم',
  backToToday: 'عودة إلى اليوم',
  verify: 'قد تختلف المواقيت والتاريخ الهجري عمّا تعلنه الجهة الرسمية في بلدك، فراجع تقويمها.',
  estimated: 'بعض مواقيت هذا اليوم تقديرية، لغياب علامتها في هذا المكان.',
  otherZone: (place: string) => `المواقيت بتوقيت ${place}، وهو يختلف عن ساعة جهازك.`,
  method: 'طريقة الحساب',
  automatic: 'تلقائي حسب البلد',
  madhab: 'مذهب حساب العصر',
  madhabNote: 'يبدأ العصر عند الجمهور إذا صار ظل الشيء مثله، وعند الحنفية إذا صار مثليه.',
  offsets: 'تعديل المواقيت',
  offsetsNote: 'قدّم أي وقت أو أخّره حتى ٣٠ دقيقة ليوافق مسجدك.',
  offsetOf: (name: TimeName) => `دقائق ${timeNames[name]}`,
  // The mark keeps the sign on the reading side of the digits.
  signedMinutes: (minutes: number) =>
    `\u061c${minutes > 0 ? '+' : minutes < 0 ? '−' : ''}${arabicDigits(Math.abs(minutes))} د`,
  noOffsets: 'بلا تعديل',
  resetOffsets: 'إلغاء التعديلات',
};
