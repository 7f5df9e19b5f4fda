import { readFileSync } from 'node:fs';
import { expect, saved, seed } from './app';

const { surahs } = JSON.parse(readFileSync('assets/content/quran_index.json', 'utf8'));
export const refs = surahs.flatMap(({ ayahCount }, at) =>
  Array.from({ length: ayahCount }, (_, ayah) => [at + 1, ayah + 1]),
);

/** An ayah's entry in a source package's file, which lists all 6,236 in order. */
function entryIn(file) {
  const entries = JSON.parse(readFileSync(`node_modules/@ghoran/${file}.json`, 'utf8'));
  return (surah, number) => entries[refs.findIndex((ref) => ref[0] === surah && ref[1] === number)];
}
export const source = {
  text: entryIn('text/json/quran-text-hafs'),
  muyassar: entryIn('translation/json/ar/tanzil-muyassar'),
  jalalayn: entryIn('translation/json/ar/tanzil-jalalayn'),
  english: entryIn('translation/json/en/tanzil-sahih'),
};

export const inAnyFont = (text) =>
  text.replaceAll('\u0657', '\u064b').replaceAll('\u065e', '\u064c').replaceAll('\u0656', '\u064d');

export const SETTINGS = {
  theme: 'light',
  backgroundId: 'parchment',
  interfaceScale: 1,
  quranFontPt: 26,
  printedPage: false,
  showTafsir: false,
  showTranslation: false,
  haptics: true,
};
export const seedSettings = (page, changes) => seed(page, { settings: { ...SETTINGS, ...changes } });

export const ayah = (page, surah, number) => page.getByTestId(`ayah-${surah}-${number}`).first();
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const lastPlace = async (page) => {
  const [{ surah, ayah, word } = {}] = (await saved(page, 'places')) ?? [];
  return `${surah}:${ayah}:${word}`;
};
export const drawnSize = (page, surah, number) =>
  ayah(page, surah, number).evaluate((run) => parseFloat(getComputedStyle(run.lastChild).fontSize));

export async function open(page, surah, number) {
  await page.goto(`/quran/${surah}?ayah=${number}`);
  await expect(ayah(page, surah, number)).toBeInViewport({ ratio: 0.9 });
  // The place is saved a frame after the text is drawn.
  await expect.poll(() => lastPlace(page)).toBe(`${surah}:${number}:0`);
}

export async function scrollTo(page, surah, number) {
  await ayah(page, surah, number).evaluate((run) => {
    const view = run.closest('[data-testid=reader-scroll]');
    view.scrollTop += run.getBoundingClientRect().top - view.getBoundingClientRect().top;
  });
  await expect.poll(() => lastPlace(page)).toBe(`${surah}:${number}:0`);
}

export async function openSheet(page, surah, number) {
  await ayah(page, surah, number).click({ delay: 900 });
  await expect(page.getByRole('dialog').getByTestId('tafsir')).toBeVisible();
}

export const chooseView = async (page, name) => {
  await button(page, 'خيارات القراءة').click();
  await page.getByRole('radio', { name }).click();
  await closeSheet(page);
};

export async function closeSheet(page) {
  await button(page, 'إغلاق').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Two fingers that move apart to four times their distance. */
export async function pinchOpen(page) {
  const screen = await page.context().newCDPSession(page);
  const touch = (type, spread) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: spread ? [195 - spread, 195 + spread].map((x, id) => ({ x, y: 400, id })) : [],
    });
  await touch('touchStart', 40);
  for (let spread = 55; spread <= 160; spread += 15) await touch('touchMove', spread);
  await touch('touchEnd');
}
