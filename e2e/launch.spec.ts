import { gzipSync } from 'node:zlib';
import { expect, seed, test } from './support/app';
import { entriesOf, RICH_DATA } from './support/savedData';

const MOST_GZIPPED_BYTES = 1_100_000;
const QURAN_TEXT = ['quran_font', 'quran_text', 'quran_widths'];

const entries = entriesOf({ ...RICH_DATA, settings: { ...RICH_DATA.settings, showTafsir: false } });

/** Each first screen, what shows that it is up, and the only content that it may load. */
const LAUNCHES = [
  ['Home', '/', entries, (page) => page.getByTestId('next-prayer'), []],
  ['onboarding', '/', {}, (page) => page.getByRole('heading').first(), []],
  ['the Quran index', '/quran', entries, (page) => page.getByTestId('surah-1'), []],
  ['the resumed ayah', '/quran/18?ayah=10', entries, (page) => page.getByTestId('ayah-18-10').first(), QURAN_TEXT],
];

for (const [name, address, stored, landmark, needed] of LAUNCHES) {
  test(`launch to ${name} loads one script and only the content that it shows`, async ({ page }) => {
    const paths = [];
    page.on('request', (request) => paths.push(new URL(request.url()).pathname));
    await seed(page, stored);
    await page.goto(address);
    await expect(landmark(page)).toBeVisible();
    await page.waitForLoadState('networkidle');

    const content = paths.flatMap((path) => /\/content\/(\w+)/.exec(path)?.[1] ?? []);
    expect(content.sort()).toEqual(needed);
    const fonts = paths.filter((path) => path.endsWith('.ttf'));
    expect(fonts).toEqual([...new Set(fonts)]);
    expect(paths.filter((path) => /\.(js|wasm)$/.test(path))).toEqual([expect.stringContaining('/entry-')]);
  });
}

test('the entry script is at most 1.1 MB gzipped, and holds no Skia, Quran, hadith or cities', async ({ request }) => {
  const page = await (await request.get('/')).text();
  const scripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(([, source]) => source);
  expect(scripts).toHaveLength(1);
  const bytes = await (await request.get(scripts[0])).body();
  expect(gzipSync(bytes).length).toBeLessThanOrEqual(MOST_GZIPPED_BYTES);

  const letters = bytes
    .toString()
    .replace(/\\u([\da-f]{4})/gi, (_, code) => String.fromCharCode(parseInt(code, 16)))
    .replace(/\p{Mn}/gu, '');
  // The first shows that Arabic can be found at all. Then a Skia class, and words of 55:64, a chain and a city's name.
  const marks = ['رفيق المسلم', 'JsiSkCanvas', 'مدهامتان', 'حدثنا', 'الإسكندرية'];
  expect(marks.filter((mark) => letters.includes(mark))).toEqual(['رفيق المسلم']);
});
