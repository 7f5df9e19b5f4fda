import fc from 'fast-check';
import { excerptOf, joinRuns, markWords } from './matches';

const marked = (text, words) =>
  joinRuns(markWords(text, words)).flatMap(({ text, matched }) => (matched ? [text] : []));

test('a phrase is marked as whole words, and its words are not marked elsewhere', () => {
  expect(marked('لَا أَدْرِي، قَالَ: " لَا تَغْضَبْ "', ['لا', 'تغضب'])).toEqual(['لَا تَغْضَبْ']);
});

test('words that do not run together are each marked', () => {
  expect(marked('وَالصَّبْرُ عِنْدَ الصَّدْمَةِ', ['الصدمه', 'الصبر'])).toEqual(['وَالصَّبْرُ', 'الصَّدْمَةِ']);
});

test('marking never changes the text', () => {
  const word = fc.constantFrom('قَالَ', 'عَنْ', '"', '-', 'اللَّهِ،', 'ـ');
  fc.assert(
    fc.property(fc.array(word), fc.subarray(['قال', 'عن', 'الله']), (tokens, words) => {
      const runs = joinRuns(markWords(tokens.join(' '), words));
      expect(runs.map(({ text }) => text).join('')).toBe(tokens.join(' '));
    }),
  );
});

test('an excerpt holds the match, and shows where it was cut', () => {
  const filler = 'عن فلان '.repeat(40);
  const [before, match, after] = joinRuns(excerptOf(markWords(`${filler}الطهور ${filler}`, ['الطهور'])));
  expect([before.text[0], match.text, after.text.at(-1)]).toEqual(['…', 'الطهور', '…']);
});
