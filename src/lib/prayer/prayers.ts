export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;

export type Prayer = (typeof PRAYERS)[number];

/** The lines of a day's timetable: the prayers and sunrise. */
export const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;

export type TimeName = (typeof TIME_NAMES)[number];

export function byTimeName<T>(valueOf: (name: TimeName) => T): Record<TimeName, T> {
  return Object.fromEntries(TIME_NAMES.map((name) => [name, valueOf(name)])) as Record<TimeName, T>;
}

export const NO_OFFSETS = byTimeName(() => 0);

export const shiftedTimes = (offsets: Record<TimeName, number>) => TIME_NAMES.filter((name) => offsets[name] !== 0);
