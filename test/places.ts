export const MAKKAH = { name: 'مكة المكرمة', country: 'SA', lat: 21.4266, lon: 39.8256, tz: 'Asia/Riyadh' };
export const CAIRO = { name: 'القاهرة', country: 'EG', lat: 30.0444, lon: 31.2357, tz: 'Africa/Cairo' };
export const KABUL = { name: 'كابول', country: 'AF', lat: 34.5281, lon: 69.1723, tz: 'Asia/Kabul' };
export const ISTANBUL = { name: 'إسطنبول', country: 'TR', lat: 41.0138, lon: 28.9497, tz: 'Europe/Istanbul' };
export const APIA = { name: 'أبيا', country: 'WS', lat: -13.8333, lon: -171.7667, tz: 'Pacific/Apia' };
/** Around midsummer its Isha is after midnight. */
export const BRUSSELS = { name: 'بروكسل', country: 'BE', lat: 50.8505, lon: 4.3488, tz: 'Europe/Brussels' };

/** Stored prayer settings of someone who has chosen `city`. */
export const settingsIn = (city, changes = {}) => ({
  onboarded: true,
  locationMode: 'manual',
  city,
  position: null,
  method: null,
  madhab: null,
  offsets: { fajr: 0, sunrise: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
  alerts: [],
  ...changes,
});
