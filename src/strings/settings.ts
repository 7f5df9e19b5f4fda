export const settingsText = {
  title: 'الإعدادات',
  appearance: 'المظهر',
  interfaceSize: 'حجم خط الواجهة',
  /** From the smallest scale to the largest. */
  interfaceSizes: ['صغير', 'عادي', 'كبير', 'أكبر'],
  quran: 'القرآن',
  prayer: 'الصلاة',
  placeAndMethod: 'الموقع وطريقة الحساب',
  alerts: 'تنبيهات الصلاة',
  alertsOff: 'متوقفة',
  general: 'عام',
  haptics: 'الاهتزاز',
  hapticsHint: 'عند العدّ وعند بلوغ الهدف',
};
