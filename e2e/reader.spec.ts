import fc from 'fast-check';
import { expect, saved, test } from './support/app';
import {
  ayah,
  button,
  closeSheet,
  drawnSize,
  lastPlace,
  open,
  openSheet,
  refs,
  scrollTo,
  seedSettings,
  SETTINGS,
} from './support/reader';

test('acceptance 4: Resume opens the ayah that was being read', async ({ page }) => {
  await open(page, 18, 6);
  await scrollTo(page, 18, 10);
  await page.goto('/quran');
  await expect(page.getByTestId('resume')).toContainText('سورة الكهف، الآية ١٠');
  await page.getByTestId('resume').click();
  await expect(ayah(page, 18, 10)).toBeInViewport();
});

for (const round of [1, 2, 3, 4]) {
  test(`25 random ayat at random sizes open in view (${round} of 4)`, async ({ page }) => {
    test.slow();
    const cases = fc.sample(fc.noBias(fc.tuple(fc.constantFrom(...refs), fc.integer({ min: 18, max: 40 }))), {
      seed: round,
      numRuns: 25,
    });
    await page.goto('/quran');
    for (const [[surah, number], quranFontPt] of cases) {
      await page.evaluate((data) => localStorage.setItem('0/settings', JSON.stringify({ v: 1, data })), {
        ...SETTINGS,
        quranFontPt,
      });
      await open(page, surah, number);
      expect(await drawnSize(page, surah, number)).toBe(quranFontPt);
    }
  });
}

for (const [surah, number] of [
  [2, 282],
  [114, 6],
]) {
  test(`20 rounds of closing and resuming stay at ${surah}:${number}`, async ({ page }) => {
    await open(page, surah, number);
    for (let round = 0; round < 20; round++) {
      await button(page, 'رجوع').click();
      await page.getByTestId('resume').click();
      await expect(ayah(page, surah, number)).toBeInViewport();
    }
    expect(await lastPlace(page)).toBe(`${surah}:${number}:0`);
  });
}

test('killing the app after scrolling to 2:282 resumes there', async ({ page }) => {
  await open(page, 2, 280);
  await scrollTo(page, 2, 282);
  await page.goto('/quran');
  await page.getByTestId('resume').click();
  await expect(ayah(page, 2, 282)).toBeInViewport();
});

test('a reload keeps a place that was reached just before a sheet opened', async ({ page }) => {
  await open(page, 18, 10);
  await ayah(page, 18, 12).evaluate(async (run) => {
    const view = run.closest('[data-testid=reader-scroll]');
    view.scrollTop += run.getBoundingClientRect().top - view.getBoundingClientRect().top;
    await new Promise((scrolled) => view.addEventListener('scroll', scrolled));
    document.querySelector('[aria-label="خيارات القراءة"]').click();
  });
  await closeSheet(page);
  await expect(page).toHaveURL(/ayah=12&/);
  await page.reload();
  await expect(ayah(page, 18, 12)).toBeInViewport();
});

test.describe('when the text cannot be read', () => {
  test.use({ expectedErrors: /Failed to load resource/ });

  test('the reader says so, keeps a way back, and opens on a retry', async ({ page }) => {
    await page.route(/quran_text/, (route) => route.abort(), { times: 1 });
    await page.goto('/quran/18?ayah=10');
    await expect(page.getByText('تعذّر فتح هذا المحتوى')).toBeVisible();
    await expect(button(page, 'رجوع')).toBeVisible();
    await button(page, 'أعد المحاولة').click();
    await expect(ayah(page, 18, 10)).toBeInViewport();
  });

  test('the ayah sheet says so once, and one retry fills it', async ({ page }) => {
    await page.route(/quran_text/, (route) => route.abort());
    await page.goto('/sheet/ayah?surah=18&ayah=10');
    await expect(page.getByText('تعذّر فتح هذا المحتوى')).toHaveCount(1);
    await page.unroute(/quran_text/);
    await button(page, 'أعد المحاولة').click();
    await expect(button(page, 'ضع علامة')).toBeVisible();
    await expect(page.getByText('تعذّر فتح هذا المحتوى')).toHaveCount(0);
  });
});

test('a look-up leaves the earlier reading one tap away', async ({ page }) => {
  await open(page, 18, 10);
  await open(page, 2, 255);
  await button(page, 'رجوع').click();
  await button(page, 'الكهف: ١٠').click();
  await expect(ayah(page, 18, 10)).toBeInViewport();
});

test('a bad address is explained and leaves the place alone', async ({ page }) => {
  await open(page, 18, 10);
  for (const address of ['/quran/115', '/quran/2?ayah=999', '/quran/page/605']) {
    await page.goto(address);
    await expect(page.getByText('هذا الموضع غير موجود في المصحف')).toBeVisible();
  }
  expect(await lastPlace(page)).toBe('18:10:0');
});

test('the slider and a new width keep the ayah in view, and the size is remembered', async ({ page }) => {
  await seedSettings(page, { quranFontPt: 18 });
  await open(page, 2, 282);
  await button(page, 'خيارات القراءة').click();
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect.poll(() => drawnSize(page, 2, 282)).toBe(40);
  await button(page, 'إغلاق').click();
  await page.setViewportSize({ width: 320, height: 640 });
  await expect(ayah(page, 2, 282)).toBeInViewport({ ratio: 0.9 });
  await expect
    .poll(() => page.getByTestId('reader-scroll').evaluate((view) => view.scrollWidth))
    .toBeLessThanOrEqual(320);
  expect((await saved(page, 'settings')).quranFontPt).toBe(40);
  expect(await lastPlace(page)).toBe('2:282:0');
});

test('reading carries on into the surahs on either side', async ({ page }) => {
  await open(page, 19, 1);
  for (let press = 0; press < 2; press++) await page.keyboard.press('PageUp');
  await expect(page.getByTestId('reader-header')).toContainText('سورة الكهف');
  for (let press = 0; press < 3; press++) await page.keyboard.press('PageDown');
  await expect(page.getByTestId('reader-header')).toContainText('سورة مريم');
});

test('a tap hides the controls, and the screen is kept awake', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.wakeLock.request = async () => {
      window.awake = true;
      return { release: async () => (window.awake = false) };
    };
  });
  await open(page, 18, 10);
  await ayah(page, 18, 10).click();
  await expect(button(page, 'رجوع')).toBeHidden();
  expect(await page.evaluate(() => window.awake)).toBe(true);
});

test('go to takes a surah and ayah, or a page', async ({ page }) => {
  await page.goto('/quran');
  await button(page, 'انتقل إلى').click();
  await page.getByLabel('اسم السورة أو رقمها').fill('الكهف');
  await page.getByLabel('رقم الآية').fill('١٠');
  await button(page, 'انتقل').click();
  await expect(ayah(page, 18, 10)).toBeInViewport();
  await button(page, 'انتقل إلى').click();
  await page.getByRole('radio', { name: 'صفحة' }).click();
  await page.getByLabel('رقم الصفحة').fill('50');
  await button(page, 'انتقل').click();
  await expect(ayah(page, 3, 1)).toBeInViewport();
});

test('a bookmark stays put, and opens in view at 40 pt after a restart', async ({ page }) => {
  await seedSettings(page, { quranFontPt: 40 });
  await open(page, 2, 255);
  await openSheet(page, 2, 255);
  await button(page, 'ضع علامة').click();
  await open(page, 36, 1);
  await page.goto('/quran');
  await page.getByRole('radio', { name: 'العلامات' }).click();
  expect(await saved(page, 'bookmarks')).toMatchObject([{ surah: 2, ayah: 255 }]);
  await page
    .getByText(/البقرة: ٢٥٥، صفحة ٤٢/)
    .last()
    .click();
  await expect(ayah(page, 2, 255)).toBeInViewport();
});
