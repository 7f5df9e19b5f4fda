import fc from 'fast-check';

const between = (min, max) => fc.integer({ min, max });
const moment = fc
  .date({ min: new Date('2026-06-01'), max: new Date('2027-06-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const byDate = (day) =>
  fc.dictionary(
    moment.map((at) => at.slice(0, 10)),
    day,
    { maxKeys: 4 },
  );
const anyText = fc.string({ unit: 'binary', minLength: 1 });
const prayers = fc.subarray(['fajr', 'dhuhr', 'asr', 'maghrib', 'isha']);
const ayah = { surah: between(1, 114), ayah: between(1, 3), updatedAt: moment };

/** Whatever a user may have made, as the sections of a backup. Fields that do not vary come from `base`. */
export function arbitraryUserData(base) {
  const varying = (section, fields) => fc.record(fields).map((changes) => ({ ...base[section], ...changes }));
  const [quizResult] = Object.values(base.quizResults).flat();
  return fc.record({
    settings: varying('settings', { quranFontPt: between(18, 40), showTafsir: fc.boolean() }),
    prayerSettings: varying('prayerSettings', { alerts: prayers }),
    readingPlaces: fc.array(fc.record({ ...ayah, word: fc.nat(3), pagesRead: fc.nat(604) })),
    bookmarks: fc.array(fc.record(ayah)),
    recentSearches: fc.array(anyText),
    listening: varying('listening', {
      preferredReciterId: anyText,
      favourites: fc.array(
        fc.record({ type: fc.constantFrom('surah', 'reciter', 'station'), refId: anyText, createdAt: moment }),
      ),
    }),
    goals: byDate(fc.record({ pages: between(1, 604), prayers: between(1, 5), tasbih: between(1, 100_000) })),
    tasbih: varying('tasbih', { target: between(1, 100_000), totalCount: fc.maxSafeNat() }),
    prayerLogs: byDate(prayers),
    readingLogs: byDate(fc.record({ pages: fc.uniqueArray(between(1, 604)), ayahsRead: fc.nat(6236) })),
    tasbihLogs: byDate(
      fc.record({ counts: fc.record({ tahmid: fc.nat() }), kept: fc.nat() }, { requiredKeys: ['counts'] }),
    ),
    adhkarLogs: byDate(fc.dictionary(between(1, 134).map(String), fc.array(fc.nat(100)))),
    quizResults: byDate(fc.array(moment.map((takenAt) => ({ ...quizResult, takenAt })))),
  });
}
