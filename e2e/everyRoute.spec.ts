import { readdirSync } from 'node:fs';
import { MAKKAH, settingsIn } from '../test/places';
import { seed } from './support/app';
import { latinDigits, seriousViolations, sidewaysOverflow } from './support/audit';
import { expect, test } from './support/listening';

/** Addresses for each route file. Without the hadith downloads, the hadith ones show the screen that says so. */
const EXAMPLES = {
  '(tabs)/adhkar': ['/adhkar'],
  '(tabs)/index': ['/'],
  '(tabs)/listen': ['/listen'],
  '(tabs)/more': ['/more'],
  '(tabs)/quran': ['/quran'],
  '+not-found': ['/nowhere'],
  about: ['/about'],
  'adhkar/[chapter]': ['/adhkar/26'],
  'adhkar/occasion/[place]': ['/adhkar/occasion/3'],
  'hadith/[...path]': ['/hadith/muslim', '/hadith/tirmidhi/1', '/hadith/tirmidhi/1/2'],
  'hadith/index': ['/hadith'],
  'learn/[...path]': ['/learn/names', '/learn/prophets/yusuf', '/learn/prayer/steps/3'],
  'learn/index': ['/learn'],
  'listen/live/[id]': ['/listen/live/quran-tv'],
  'listen/reciter/[id]': ['/listen/reciter/husary'],
  'memorise/[scope]': ['/memorise/18'],
  'memorise/index': ['/memorise'],
  onboarding: ['/onboarding'],
  player: ['/player'],
  'prayer/alerts': ['/prayer/alerts'],
  'prayer/index': ['/prayer'],
  'prayer/settings': ['/prayer/settings'],
  qibla: ['/qibla'],
  'quiz/[subject]/[level]': ['/quiz/seerah/easy'],
  'quiz/index': ['/quiz'],
  'quran/[surah]': ['/quran/18?ayah=10', '/quran/115'],
  'quran/page/[page]': ['/quran/page/294'],
  settings: ['/settings'],
  'sheet/ayah': ['/sheet/ayah?surah=2&ayah=255'],
  'sheet/ayah-image': ['/sheet/ayah-image?surah=2&ayah=255'],
  'sheet/go-to': ['/sheet/go-to'],
  'sheet/goal': ['/sheet/goal?kind=tasbih'],
  'sheet/location': ['/sheet/location'],
  'sheet/method': ['/sheet/method'],
  'sheet/offsets': ['/sheet/offsets'],
  'sheet/reading': ['/sheet/reading'],
  'sheet/tasbih-phrase': ['/sheet/tasbih-phrase'],
  'sheet/tasbih-target': ['/sheet/tasbih-target'],
  stats: ['/stats'],
  tasbih: ['/tasbih'],
  'words/[surah]': ['/words/18?ayah=10'],
};

const LARGEST_FONT = {
  theme: 'system',
  backgroundId: 'parchment',
  interfaceScale: 1.3,
  quranFontPt: 26,
  printedPage: false,
  showTafsir: false,
  showTranslation: false,
  haptics: true,
};

// Without a log, the statistics draw no chart.
const TODAY = new Date().toLocaleDateString('en-CA', { timeZone: MAKKAH.tz });
const A_LOGGED_DAY = { [`log/tasbih/${TODAY.slice(0, 7)}`]: { [TODAY]: { counts: { tasbih: 4321 } } } };

test.use({ viewport: { width: 320, height: 640 } });

test('every route file has an example', () => {
  const routes = readdirSync('src/app', { recursive: true })
    .filter((file) => /\.tsx?$/.test(file) && !file.endsWith('_layout.tsx'))
    .map((file) => file.replaceAll('\\', '/').replace(/\.tsx?$/, ''));
  const covered = Object.keys(EXAMPLES).filter((route) => EXAMPLES[route].length > 0);
  expect(new Set(covered)).toEqual(new Set(routes));
});

for (const [route, addresses] of Object.entries(EXAMPLES)) {
  for (const address of addresses) {
    test(`${address} fits 320 px at the largest font, is accessible, Arabic and private`, async ({ page, baseURL }) => {
      const outside = [];
      page.on('request', (request) => {
        if (/^(http|ws)/.test(request.url()) && !request.url().startsWith(`${baseURL}/`)) outside.push(request.url());
      });
      await seed(page, { prayer: settingsIn(MAKKAH), settings: LARGEST_FONT, ...A_LOGGED_DAY });
      await page.goto(address);
      await expect(page.getByRole('heading').first()).toBeVisible();
      await expect(page.getByLabel('جارٍ التحميل')).toHaveCount(0);
      await page.waitForLoadState('networkidle');

      await expect(page.getByText('هذه الصفحة غير موجودة')).toHaveCount(route === '+not-found' ? 1 : 0);
      await expect(page.getByText(/تعذّر فتح|حدث خطأ غير متوقع/)).toHaveCount(0);
      // A live channel plays as it opens, and may ask for its stream.
      const stream = route === 'listen/live/[id]' ? /\.(m3u8|m4s|mp4|ts)$/ : /$^/;
      expect.soft(outside.filter((url) => !stream.test(url))).toEqual([]);
      expect.soft(await latinDigits(page)).toEqual([]);
      expect.soft(await sidewaysOverflow(page)).toEqual([]);
      expect.soft(await seriousViolations(page)).toEqual([]);
    });
  }
}

test('the audits notice a Latin digit, and text beyond the window, its card or its line', async ({ page }) => {
  await page.setContent(`<body dir="rtl" id="root" style="overflow: hidden">
    <p>٣ آيات</p>
    <p>3 آيات</p>
    <button aria-label="الآية 7"></button>
    <p style="width: 400px; text-align: left">خارج</p>
    <div style="width: 20px; overflow: hidden"><p>مقصوص</p></div>
    <p style="width: 20px; overflow-wrap: break-word">مكسورة</p>`);
  expect(await latinDigits(page)).toEqual(['3 آيات', 'الآية 7']);
  expect(await sidewaysOverflow(page)).toEqual(['cut off: خارج', 'cut off: مقصوص', 'broken: مكسورة']);
});
