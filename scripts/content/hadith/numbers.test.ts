import { standardNumbers } from './numbers';

test.each([
  ['Sahih al-Bukhari 9 In-book reference : Book 2, Hadith 2', ['9']],
  ['Sunan Abi Dawud 907 b In-book reference : Book 2, Hadith 518', ['907b']],
  ['Sahih al-Bukhari 5709-5711 In-book reference : Book 76', ['5709', '5710', '5711']],
  ['Sahih Muslim 546b-d In-book reference : Book 5', ['546b', '546c', '546d']],
  ['Sahih Muslim 884b, c In-book reference : Book 8', ['884b', '884c']],
  ['Sahih Muslim 1697/1698a In-book reference : Book 29', ['1697', '1698a']],
  ['Sahih Muslim Introduction 8 In-book reference : Introduction, Narration 7', ['intro8']],
  ['Hadith 2, 40 Hadith an-Nawawi', ['2']],
  ["Sunan an-Nasa'i In-book reference : Book 6, Hadith 19", []],
])('%s', (reference, numbers) => {
  expect(standardNumbers(`Reference : ${reference}`)).toEqual(numbers);
});
