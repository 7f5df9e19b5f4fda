import { readCitedTexts } from '../sources/written';
import { checkBank } from './bank';
import { writtenQuestions } from './writtenQuestions';

const texts = readCitedTexts();
const SOUND = 'easy | ما شهر الصيام؟ | رمضان | شعبان | رجب | شوال | ayah 2:185 | شهر رمضان';

const build = (...lines) => checkBank(writtenQuestions('fiqh', { path: 'fiqh.txt', text: lines.join('\n') }, texts));

test('accepts a sound question', () => {
  expect(() => build(SOUND)).not.toThrow();
});

test.each([
  ['a repeated option', [SOUND.replace('رجب', 'رَمَضَان')], 'repeated option'],
  ['a duplicate question', [SOUND, SOUND.replace('easy', 'hard').replace('؟', '')], 'duplicate question'],
  ['a bad reference', [SOUND.replace('2:185', '2:186')], 'lacks its key'],
  ['an empty option', [SOUND.replace('رجب', '')], 'is empty'],
  ['three options', [SOUND.replace('| رجب', '')], 'has 8 cells'],
  ['an unknown level', [SOUND.replace('easy', 'simple')], 'fiqh.txt:1'],
])('rejects %s', (_, lines, reason) => {
  expect(() => build(...lines)).toThrow(reason);
});
