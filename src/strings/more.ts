export const moreText = {
  worship: 'العبادة',
  prayerTimes: 'مواقيت الصلاة',
  qibla: 'القبلة',
  learning: 'التعلّم',
  learn: 'تعلّم دينك',
  learnHint: 'الحديث والأسماء الحسنى والقصص والسيرة والسنن',
  quiz: 'المسابقة',
  memorise: 'اختبار الحفظ',
  app: 'التطبيق',
  settingsHint: 'المظهر والتنبيهات والنسخ الاحتياطي',
};
