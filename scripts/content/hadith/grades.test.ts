import { gradesOf, isSound } from './grades';

test('a grade is given in Arabic with its author', () => {
  expect(gradesOf("Grade : Da'if (Darussalam)")).toEqual([{ verdict: 'ضعيف', by: 'دار السلام' }]);
  expect(gradesOf('Grade : Sahih (Al-Albani) Hasan (Darussalam)')).toEqual([
    { verdict: 'صحيح', by: 'الألباني' },
    { verdict: 'حسن', by: 'دار السلام' },
  ]);
});

test.each(['Grade : Excellent (Darussalam)', 'Grade : Sahih (Someone)', 'Grade : Sahih'])('%s fails', (field) => {
  expect(() => gradesOf(field)).toThrow('Unknown hadith grade');
});

test.each([
  ['Grade : Hasan (Al-Albani) حسن (الألباني) حكم :', true],
  ['Grade : Sahih (Al-Albani) ضعيف (الألباني) حكم :', false],
  ["Grade : 1: Hasan 2: Da'if (Al-Albani) 1: حسن 2: ضعيف (الألباني) حكم :", false],
  ["Grade : Maudu' (Darussalam)", false],
  ['Sahih al-Bukhari 9', false],
  ['', false],
])('«%s» is sound: %s', (field, sound) => {
  expect(isSound(gradesOf(field))).toBe(sound);
});
