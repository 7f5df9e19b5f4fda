export const moreText = {
  worship: 'العبادة',
  prayerTimes: 'مواقيت الصلاة',
  qibla: 'القبلة',
  learning: 'التعلّم',
  learnHint: 'الحديث والأسماء الحسنى والقصص والسيرة والسنن',
  wordsHint: 'تدبّر معاني القرآن من موضع قراءتك',
  app: 'التطبيق',
  settingsHint: 'المظهر والتنبيهات والنسخ الاحتياطي',
};
