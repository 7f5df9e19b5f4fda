import { byTimeName, type TimeName } from './prayers';

export const MADHABS = ['shafi', 'hanafi'] as const;

export type Madhab = (typeof MADHABS)[number];

export interface Method {
  /** Degrees of the sun below the horizon. */
  fajr: number;
  /** Degrees, or a fixed wait after sunset. */
  isha: number | { minutes: number; inRamadan?: number };
  /** Degrees, where Maghrib is later than sunset. */
  maghrib?: number;
  /** Minutes that the authority's timetable adds. */
  margins?: Partial<Record<TimeName, number>>;
  /** The Moonsighting Committee bounds twilight by season and latitude. */
  seasonal?: true;
  /** Where its timetable does not take the nearest minute. */
  rounding?: Partial<Record<TimeName, 'ceil' | 'floor'>>;
  /** The countries where it is the default. */
  countries: string[];
}

const TABLE = {
  mwl: { fajr: 18, isha: 17, margins: { dhuhr: 1 }, countries: [] },
  ummAlQura: {
    fajr: 18.5,
    isha: { minutes: 90, inRamadan: 120 },
    rounding: { fajr: 'ceil', sunrise: 'floor', dhuhr: 'ceil', asr: 'ceil', isha: 'ceil' },
    countries: ['SA'],
  },
  egypt: { fajr: 19.5, isha: 17.5, countries: ['EG'] },
  uae: { fajr: 18.2, isha: 18.2, margins: { sunrise: -3, dhuhr: 3, asr: 1, maghrib: 3 }, countries: ['AE'] },
  kuwait: { fajr: 18, isha: 17.5, countries: ['KW'] },
  qatar: {
    fajr: 18,
    isha: { minutes: 90 },
    margins: { fajr: -1, maghrib: 2, isha: 2 },
    rounding: { isha: 'ceil' },
    countries: ['QA'],
  },
  bahrain: {
    fajr: 18,
    isha: 18,
    margins: { fajr: -1, sunrise: -1, dhuhr: 1, maghrib: 1, isha: -1 },
    countries: ['BH'],
  },
  oman: {
    fajr: 18,
    isha: 18,
    margins: { fajr: 1, sunrise: 1, dhuhr: 6, asr: 6, maghrib: 6, isha: 1 },
    countries: ['OM'],
  },
  jordan: { fajr: 18, isha: 18, margins: { sunrise: -6, asr: 1, maghrib: 6, isha: 1 }, countries: ['JO'] },
  palestine: { fajr: 18, isha: 18, countries: ['PS'] },
  syria: { fajr: 18.5, isha: 17.5, margins: { sunrise: -7, dhuhr: 5, asr: 3, maghrib: 7 }, countries: ['SY'] },
  iraq: { fajr: 18, isha: 17, margins: { sunrise: -1, dhuhr: 5, asr: 3, maghrib: 3 }, countries: ['IQ'] },
  morocco: { fajr: 19, isha: 17, margins: { sunrise: -3, dhuhr: 5, asr: 1, maghrib: 5 }, countries: ['MA'] },
  algeria: {
    fajr: 18,
    isha: 17,
    margins: { fajr: 1, sunrise: 1, dhuhr: 1, asr: 1, maghrib: 4, isha: 1 },
    countries: ['DZ'],
  },
  tunisia: { fajr: 18, isha: 18, margins: { dhuhr: 7, asr: 1, maghrib: 2 }, countries: ['TN'] },
  libya: { fajr: 19, isha: 18, margins: { fajr: 2, sunrise: -1, dhuhr: 3, maghrib: 3, isha: 1 }, countries: ['LY'] },
  sudan: { fajr: 18, isha: 18, margins: { fajr: -1, dhuhr: 3 }, countries: ['SD'] },
  turkey: { fajr: 18, isha: 17, margins: { sunrise: -7, dhuhr: 5, asr: 5, maghrib: 8, isha: 1 }, countries: ['TR'] },
  tehran: { fajr: 17.7, isha: 14, maghrib: 4.5, countries: ['IR'] },
  karachi: { fajr: 18, isha: 18, countries: ['PK', 'IN', 'AF'] },
  bangladesh: { fajr: 18, isha: 18, margins: { fajr: 1, dhuhr: 3, asr: 7, maghrib: 3, isha: 2 }, countries: ['BD'] },
  indonesia: {
    fajr: 20,
    isha: 18,
    margins: { fajr: 2, sunrise: -3, dhuhr: 4, asr: 3, maghrib: 3, isha: 2 },
    countries: ['ID'],
  },
  malaysia: {
    fajr: 18,
    isha: 18,
    margins: { fajr: 2, sunrise: -1, dhuhr: 3, asr: 2, maghrib: 1, isha: 1 },
    countries: ['MY'],
  },
  singapore: {
    fajr: 20,
    isha: 18,
    margins: { dhuhr: 1, maghrib: 1 },
    rounding: byTimeName(() => 'ceil' as const),
    countries: ['SG'],
  },
  moonsighting: {
    fajr: 18,
    isha: 18,
    margins: { dhuhr: 5, maghrib: 3 },
    seasonal: true,
    countries: ['GB', 'US', 'CA'],
  },
  isna: { fajr: 15, isha: 15, margins: { dhuhr: 1 }, countries: [] },
  russia: { fajr: 16, isha: 15, countries: ['RU'] },
  france18: { fajr: 18, isha: 17, countries: ['FR'] },
  france15: { fajr: 15, isha: 15, countries: [] },
  france12: { fajr: 12, isha: 12, countries: [] },
} satisfies Record<string, Method>;

export type MethodId = keyof typeof TABLE;

export const METHODS: Record<MethodId, Method> = TABLE;

export const METHOD_IDS = Object.keys(METHODS) as MethodId[];

const HANAFI_COUNTRIES = ['PK', 'IN', 'AF', 'BD'];

export const defaultMethod = (country: string): MethodId =>
  METHOD_IDS.find((id) => METHODS[id].countries.includes(country)) ?? 'mwl';

export const defaultMadhab = (country: string): Madhab => (HANAFI_COUNTRIES.includes(country) ? 'hanafi' : 'shafi');
