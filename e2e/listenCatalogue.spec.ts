import AxeBuilder from '@axe-core/playwright';
import { saved, seed } from './support/app';
import { button, expect, miniPlayer, openPlayer, openSection, playAyah, playSurah, test } from './support/listening';

const search = (page, typed) => page.getByRole('textbox').fill(typed);

test('reciters are found without hamzas, spaces or vowels, and by riwaya', async ({ page }) => {
  await page.goto('/listen');
  await search(page, 'عبدالباسط ورش');
  await expect(page.getByTestId(/^reciter-/)).toHaveText([/عبد الباسط عبد الصمد.*ورش عن نافع/]);
  await search(page, 'ابراهيم الاخضر');
  await expect(page.getByTestId(/^reciter-/)).toHaveText([/إبراهيم الأخضر/]);
  await search(page, 'ظظظ');
  await expect(page.getByText('لا توجد نتائج')).toBeVisible();
});

test('favourites and the preferred reciter outlive a restart', async ({ page, host, audio }) => {
  await page.goto('/listen/reciter/husary');
  await button(page, 'اجعله قارئي المفضّل').click();
  await page.getByRole('button', { name: /أضف محمود خليل الحصري/ }).click();
  await button(page, 'أضف سورة البقرة إلى المفضلة').click();
  await button(page, 'رجوع').click();
  await openSection(page, 'الإذاعة والبث');
  await button(page, 'أضف قناة القرآن الكريم إلى المفضلة').click();
  await expect.poll(async () => (await saved(page, 'listening')).favourites).toHaveLength(3);

  await page.reload();
  await expect(page.getByTestId('reciter-husary')).toContainText('قارئك المفضّل');
  await openSection(page, 'المفضلة');
  await expect(page.getByRole('button', { name: /^أزل/ })).toHaveCount(3);
  await page.getByTestId('listen-surah-2').click();
  await audio.expectPlaying();
  expect(host.requested[0]).toBe('https://server13.mp3quran.net/husr/002.mp3');

  for (let left = 3; left > 0; left--) await page.getByRole('button', { name: /^أزل/ }).first().click();
  await expect(page.getByText('لا شيء في المفضلة بعد')).toBeVisible();
});

test('a preferred reciter with no single ayat is stood in for, by name', async ({ page, host }) => {
  await seed(page, { listening: { preferredReciterId: 'qazabri', favourites: [] } });
  await playAyah(page, 18, 10);
  await expect(page.getByTestId('notice')).toContainText('بصوت مشاري العفاسي');
  await expect.poll(() => host.requested).toContain('https://everyayah.com/data/Alafasy_128kbps/018010.mp3');
});

test('a live channel fills the screen and takes the place of the radio', async ({ page, audio }) => {
  await page.goto('/listen');
  await openSection(page, 'الإذاعة والبث');
  await page.getByTestId('station-mixed').click();
  await audio.expectPlaying();

  await page.getByTestId('station-quran-tv').click();
  const video = page.locator('video');
  await expect.poll(() => video.evaluate(({ currentTime }) => currentTime)).toBeGreaterThan(0);
  expect(await audio.sounding()).toEqual([]);
  await expect(miniPlayer(page)).toHaveCount(0);
  const { width, height } = await video.boundingBox();
  expect([width, height > 760]).toEqual([390, true]);

  const element = await video.elementHandle();
  await button(page, 'إغلاق').click();
  await expect(video).toHaveCount(0);
  expect(await element.evaluate(({ paused }) => paused)).toBe(true);
});

test('acceptance 9: offline, stations are disabled with a note and the Quran still opens', async ({ page, host }) => {
  // A phone has its content on board. So that loopback can play that part, only the device's report is changed.
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false, configurable: true }));
  await page.goto('/listen');
  await openSection(page, 'الإذاعة والبث');
  await expect(page.getByRole('note')).toContainText('اتصال بالإنترنت');
  for (const station of ['quran-tv', 'sunnah-tv', 'mixed']) {
    await expect(page.getByTestId(`station-${station}`)).toBeDisabled();
    await expect(page.getByTestId(`station-${station}`)).toContainText('يحتاج إلى اتصال');
  }
  await page.goto('/quran/18?ayah=10');
  await expect(page.getByTestId('ayah-18-10').first()).toBeInViewport();
  expect(host.requested).toEqual([]);
});

test('surahs are disabled when the connection goes, and enabled when it returns', async ({ page, context }) => {
  await page.goto('/listen/reciter/alafasy');
  const surah = page.getByTestId('listen-surah-1');
  await expect(surah).toBeEnabled();
  await context.setOffline(true);
  await expect(surah).toBeDisabled();
  await context.setOffline(false);
  await expect(surah).toBeEnabled();
});

test('the first screen loads no catalogue and asks no host', async ({ page, host }) => {
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await page.goto('/quran', { waitUntil: 'networkidle' });
  expect(requests.filter((url) => /listening|timings|phrases/.test(url))).toEqual([]);
  expect(host.requested).toEqual([]);
});

for (const address of ['/listen/reciter/nobody', '/listen/live/mixed', '/words/115', '/words/1?ayah=8', '/words/x']) {
  test(`${address} is not found`, async ({ page }) => {
    await page.goto(address);
    await expect(page.getByText('هذه الصفحة غير موجودة')).toBeVisible();
  });
}

test('the listening screens are accessible, and fit a small phone with large text', async ({ page, audio }) => {
  async function check() {
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
    for (const control of await page.getByRole('button').all()) {
      const { x, width, height } = await control.boundingBox();
      expect([x >= 0, x + width <= 320, Math.min(width, height) >= 44]).toEqual([true, true, true]);
    }
  }
  await page.setViewportSize({ width: 320, height: 568 });
  await seed(page, { settings: { interfaceScale: 1.3 } });

  await page.goto('/listen');
  await page.getByTestId('reciter-alafasy').waitFor();
  await check();
  await playSurah(page, 18, 'abdulbasit');
  await audio.expectPlaying();
  await check();
  await openPlayer(page);
  await check();
  await playAyah(page, 2, 2);
  await page.getByTestId('recited-word').waitFor();
  await check();
});
