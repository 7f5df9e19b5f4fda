import type { Prayer } from '@/lib/prayer/prayers';
import { timeNames } from './prayer';

const callTo = (prayer: Prayer) => ({
  title: `صلاة ${timeNames[prayer]}`,
  body: `حان الآن وقت صلاة ${timeNames[prayer]}.`,
});

export const alertMessages = {
  fajr: callTo('fajr'),
  dhuhr: callTo('dhuhr'),
  asr: callTo('asr'),
  maghrib: callTo('maghrib'),
  isha: callTo('isha'),
  renewal: { title: 'ستتوقف تنبيهات الصلاة', body: 'انتهت تنبيهات هذا الأسبوع. افتح التطبيق لتتجدد أسبوعًا آخر.' },
};

export const alertText = {
  title: 'تنبيهات الصلاة',
  alertFor: (prayer: Prayer) => `تنبيه ${timeNames[prayer]}`,
  weekAhead: 'تُجدول التنبيهات لسبعة أيام، وتتجدد كلما فتحت التطبيق.',
  whileOpen: 'في المتصفح تصلك التنبيهات ما دامت هذه الصفحة مفتوحة.',
  denied: 'لم يُسمح بالإشعارات، فلن تصلك التنبيهات. اسمح بها من إعدادات الجهاز.',
  deniedInBrowser: 'لم يُسمح بالإشعارات، فلن تصلك التنبيهات. اسمح بها من إعدادات الموقع في متصفحك.',
  unasked: 'لن تصلك التنبيهات حتى تسمح بالإشعارات.',
  allow: 'اسمح بالإشعارات',
  openSettings: 'افتح إعدادات الجهاز',
  settingsFailed: 'تعذّر فتح إعدادات الجهاز.',
  failed: 'تعذّرت جدولة تنبيهات الصلاة.',
};
