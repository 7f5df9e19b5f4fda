export const appearance = {
  theme: 'المظهر',
  themes: { system: 'تلقائي', light: 'فاتح', dark: 'داكن' },
  background: 'الخلفية',
  backgrounds: { parchment: 'ورقي', plain: 'صافٍ', olive: 'زيتوني', sand: 'رملي', sky: 'سماوي' },
  quranFontSize: 'حجم خط القرآن',
  view: 'طريقة العرض',
  views: { flowing: 'نص متصل', printed: 'صفحة المصحف', byAyah: 'آية آية' },
  printedFits: 'صفحة المصحف تملأ الشاشة بأسطرها المطبوعة. للتكبير اختر النص المتصل.',
  showTafsir: 'التفسير تحت كل آية',
  showTranslation: 'الترجمة الإنجليزية تحت كل آية',
};
