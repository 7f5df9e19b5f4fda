import type { Grade } from '@/lib/hadith/collections';

const AUTHORS: Record<string, string> = { 'Al-Albani': 'الألباني', Darussalam: 'دار السلام' };

/** Each verdict, and the ways in which the source spells it. */
const SPELLINGS: Record<string, string[]> = {
  صحيح: ['Sahih', 'Sahih,', 'Sahih, Sahih', 'Sah, Sahih', "Sahih. [Abu 'Eisa said:] This Hadith is Hasan Sahih."],
  'صحيح الإسناد': ['Sahih in chain'],
  'صحيح لغيره': ['Sahih li ghairih'],
  'صحيح متواتر': ['Sahih Mutawatir'],
  'صحيح مرفوع': ["Sahih Marfu'"],
  'صحيح موقوف': ['Sahih Mauquf'],
  'صحيح مقطوع': ["Sahih Maqtu'"],
  'صحيح موقوفًا ومرفوعًا': ["Sahih Mauquf Marfu'", "Sahih Mauquf and Marfu'"],
  'صحيح دون قوله: من الإناء الواحد': ['Sahih except for "one vessel ..."'],
  حسن: ['Hasan', 'Hasan,'],
  'حسن صحيح': ['Hasan Sahih'],
  'حسن صحيح عند الترمذي': ['Abu Eisa (at-Tirmidhi) said: This Hadith is Hasan Sahih.'],
  'حسن الإسناد': ['Hasan in chain'],
  'حسن لغيره': ['Hasan li ghairih'],
  'حسن موقوف': ['Hasan Mauquf'],
  'حسن مقطوع': ["Hasan Maqtu'"],
  ضعيف: ["Da'if", "Da'if,", 'Daif', 'Da`if (Weak)'],
  'ضعيف الإسناد': ["Da'if in chain"],
  'ضعيف جدًا': ["Da'if Jiddan"],
  'ضعيف جدًا مقطوع': ["Da'if Jiddan Maqtu'"],
  'ضعيف مرسل': ["Da'if mursal"],
  'ضعيف مرفوعًا': ["Da'if Marfu'"],
  'ضعيف موقوف': ["Da'if Mauquf"],
  'ضعيف مقطوع': ["Da'if Maqtu'"],
  'ضعيف مقطوع منكر': ["Da'if Maqtu' Munkar"],
  'ضعيف منكر': ["Da'if Munkar"],
  'ضعيف منكر، والصحيح: تسعة عشر': ["Da'if Munkar, and the Sahih version is 19 days as in a previous hadith."],
  موضوع: ['Maudu’', "Maudu'", "Mawdu'", 'Maudu (fabricated)', "Mawdu' (Fabricated)"],
  'الرواية الأولى ضعيفة، والثانية صحيحة': ["1: Da'if 2: Sahih"],
  'الرواية الأولى حسنة، والثانية ضعيفة': ["1: Hasan 2: Da'if"],
  'الرواية الأولى حسنة، والثانية صحيحة، والثالثة لم يقف عليها': [
    '1: Hasan 2: Sahih 3: The authenticator did not find a chain',
  ],
  'الرواية الأولى صحيحة، والثانية صحيحة بما قبلها، والثالثة صحيحة موقوفة، والرابعة إسنادها ضعيف': [
    "1: Sahih 2: 3: Sahih Mauquf 4: The chain is da'if",
  ],
};

const VERDICTS = new Map(
  Object.entries(SPELLINGS).flatMap(([verdict, spellings]) => spellings.map((spelling) => [spelling, verdict])),
);

const PREFIX = 'Grade : ';

/** A row's grades in Arabic. The field holds other text where there is no grade. An unknown grade throws. */
export function gradesOf(field: string): Grade[] | undefined {
  if (!field.startsWith('Grade')) return undefined;
  // Verdicts and their authors alternate. What is left is Abu Dawud's own Arabic copy of the verdict.
  const parts = field.slice(PREFIX.length).split(/ \((Al-Albani|Darussalam)\) ?/);
  const [, arabicCopy] = /^(صحيح|حسن|ضعيف) \(/.exec(parts.pop() ?? '') ?? [];

  const grades: Grade[] = [];
  do {
    const [spelling = '', author = ''] = parts.splice(0, 2);
    const verdict = VERDICTS.get(spelling);
    const by = AUTHORS[author];
    if (!verdict || !by) throw new Error(`Unknown hadith grade: ${field}`);
    const contradicted = arabicCopy !== undefined && arabicCopy !== verdict;
    grades.push({ verdict: contradicted ? `${verdict} أو ${arabicCopy}، اختلف نقله في المصدر` : verdict, by });
  } while (parts.length > 0);
  return grades;
}

export const isSound = (grades: Grade[] | undefined): boolean =>
  grades?.every(({ verdict }) => /^(صحيح|حسن)/.test(verdict) && !verdict.includes('ضعيف')) ?? false;
