import type { DhikrPart } from '@/lib/adhkar/chapters';
import type { Collection, HadithAddress } from '@/lib/hadith/collections';
import type { AyahId } from '@/lib/quran/structure';

export const SECTIONS = ['names', 'prophets', 'history', 'sunnahs', 'prayer', 'wudu'] as const;
export const BOOKS = [
  'nur-al-yaqin',
  'tarikh-al-khulafa',
  'salatin-bani-uthman',
  'futuh-al-buldan',
  'al-nawadir-al-sultaniyya',
  'al-mujib',
  'al-fakhri',
  'al-bayan-al-mughrib',
  'mukhtasar-abi-al-fida',
  'al-ibar',
  'al-ihata',
  'rihlat-ibn-battuta',
  'mawrid-al-latafa',
  'al-rawd-al-mitar',
  'husn-al-muhadara',
  'azhar-al-riyad',
  'al-tamaddun-al-islami',
  'tarikh-misr-al-hadith',
  'al-dawla-al-aliyya',
  'nahr-al-dhahab',
  'misr-min-al-fath-al-uthmani',
  'ghazawat-al-arab',
  'taliqat-arslan',
  'ghabir-al-andalus',
  'duha-al-islam',
  'yawm-al-islam',
  'tarikh-makka',
  'hisn-al-muslim',
  'ikhtilaf-al-aimma',
  'al-qawanin-al-fiqhiyya',
  'nur-al-idah',
  'mukhtasar-khalil',
  'minhaj-al-talibin',
  'zad-al-mustaqni',
] as const;

export type Section = (typeof SECTIONS)[number];

/** Where a fact comes from. A hadith has an address only in a build that has the hadith. */
export type Source =
  | { kind: 'ayah'; first: AyahId; last: AyahId }
  | { kind: 'hadith'; collection: Collection; number: string; address?: HadithAddress }
  | { kind: 'book'; book: (typeof BOOKS)[number] }
  | { kind: 'section'; section: Section };

export type Block =
  | { kind: 'paragraph' | 'heading' | 'item'; text: string }
  | Extract<Source, { kind: 'ayah' }>
  | { kind: 'dhikr'; parts: DhikrPart[] }
  | { kind: 'sources'; sources: Source[] };

export interface Article {
  title: string;
  subtitle?: string;
  blocks: Block[];
}

/** A prophet, an era, a category or a part of a guide. Its own blocks introduce its articles. */
export interface Group extends Article {
  slug: string;
  articles: Article[];
}

export const sectionFile = (section: Section) => `learn_${section}`;
