export function PrayerServices() {
  return null;
}
