import fc from 'fast-check';
import { at, find, mushaf, ranked, referenceOf, standardWords } from '@test/quranSearch';
import { quotation } from '@/lib/quran/quotation';
import { surahByNumber } from '@/lib/quran/structure';
import { wordsOf } from '@/lib/quran/words';
import { hitsBySurah, hitsToShow } from './search';

const ayatWhere = (holds) => standardWords.flatMap((words, id) => (holds(words) ? [referenceOf(id)] : []));
const ayatWith = (word) => ayatWhere((words) => words.includes(word));

describe('ranks', () => {
  test('whole words come before words with letters attached, each in mushaf order', () => {
    const whole = ayatWith('يوسف');
    const attached = ayatWhere((words) => !words.includes('يوسف') && words.join(' ').includes('يوسف'));
    expect(Object.entries(ranked('يوسف'))).toEqual(Object.entries({ whole, attached }));
  });

  test('a phrase may have letters attached at either end', () => {
    const { whole, attached } = ranked('الحمد لله');
    expect(whole).toContain('1:2');
    expect(attached).toEqual(['6:45', '37:182']);
  });

  test('looser spellings come last', () => {
    const ranks = ranked('كتب');
    expect(Object.keys(ranks)).toEqual(['whole', 'attached', 'loose']);
    expect(ranks.whole).toEqual(ayatWith('كتب'));
    expect(ranks.loose).toContain('2:2');
  });

  test('a small alif tells كتاب from كتب', () => {
    expect(ranked('كِتَٰب').whole).toEqual(ayatWith('كتاب'));
  });

  test('the open ت and ة find each other', () => {
    expect(ranked('امرأة العزيز')).toEqual({ loose: ['12:30', '12:51'] });
    expect(ranked('ليلت القدر')).toEqual({ loose: ['97:1', '97:2', '97:3'] });
  });

  test('a word of the Quran is not taken for a slip', () => {
    expect(ranked('النور').loose).toBeUndefined();
  });

  test('words are looked for in any order only when the phrase is nowhere', () => {
    const both = ayatWhere((words) => ['هاروت', 'سليمان'].every((word) => words.includes(word)));
    expect(ranked('هاروت سليمان')).toEqual({ anyOrder: both });
    expect(ranked('موسى وهارون').anyOrder).toBeUndefined();
    expect(Object.keys(ranked('موسى فرعون'))).toEqual(['loose', 'anyOrder']);
  });

  test('a phrase may run across ayat', () => {
    expect(ranked('لم يلد ولم يولد ولم يكن')).toEqual({ acrossAyat: ['112:3', '112:4'] });
  });
});

test('the basmala above a surah is no part of its first ayah', () => {
  expect(ranked('بسم الله الرحمن الرحيم')).toEqual({ whole: ['1:1', '27:30'] });
  expect(ranked('بسم الله الرحمن الرحيم إنا أعطيناك الكوثر')).toEqual({ whole: ['108:1'] });
});

test('shared text is found without its introduction, numbers and citation', () => {
  expect(ranked('قال تعالى: {إن مع العسر يسرا} [الشرح: 6]').whole).toEqual(['94:6']);
  expect(ranked(quotation(mushaf, at('103:1'), at('103:3')))).toEqual({ acrossAyat: ['103:1', '103:2', '103:3'] });
});

test('all of 2:282 finds it and marks every word', () => {
  const id = at('2:282');
  for (const typed of [mushaf[id], standardWords[id].join(' ')]) {
    expect(hitsToShow(find(typed))).toEqual([{ id, rank: 'whole', words: [...wordsOf(mushaf[id]).keys()], focus: 0 }]);
  }
});

test.each(['تلفزيون', '[ء-ي]+ ظظ', '^.+$', '\\'])('«%s» finds nothing', (typed) => {
  expect(find(typed).ayat).toEqual([]);
});

test('200 hits are shown, and the rest can be reached by surah', () => {
  const results = find('ال');
  expect(hitsToShow(results).map(({ id }) => id)).toEqual(results.ayat.slice(0, 200));
  const reached = hitsBySurah(results).flatMap(({ surah }) => hitsToShow(results, surah).map(({ id }) => id));
  expect(new Set(reached)).toEqual(new Set(results.ayat));
  expect(hitsBySurah(find('الكهف'))).toEqual([{ surah: surahByNumber(18), count: ayatWith('الكهف').length }]);
});

test('no input throws, repeats an ayah or marks a word that is not there', () => {
  const unit = fc.constantFrom(...'اويءأئلمنهتب  ٢5:()﴿﴾\u0670\u0654ـ', 'سورة ', 'الله');
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit })), (typed) => {
      const results = find(typed);
      expect(new Set(results.ayat).size).toBe(results.ayat.length);
      return hitsToShow(results).every(
        ({ id, rank, words, focus }) =>
          rank === 'reference' || (words.includes(focus) && words.at(-1) < wordsOf(mushaf[id]).length),
      );
    }),
    { numRuns: 600 },
  );
});
