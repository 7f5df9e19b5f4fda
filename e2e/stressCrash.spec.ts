import { expect, seed, test } from './support/app';
import { dataIn, entriesOf, RICH_DATA, storedTexts } from './support/savedData';

const button = (page, name) => page.getByRole('button', { name });

test.use({ expectedErrors: /Broken on purpose/ });

// An element throws as it mounts if `window.broken` is its role or test id. At first that is any group of choices.
test.beforeEach(async ({ page }) => {
  await seed(page, entriesOf(RICH_DATA));
  await page.addInitScript(() => {
    window.broken = 'radiogroup';
    const { setAttribute } = Element.prototype;
    Element.prototype.setAttribute = function (name, value) {
      if (window.broken && value === window.broken) throw new Error('Broken on purpose');
      setAttribute.call(this, name, value);
    };
  });
});

async function expectApology(page) {
  await expect(page.getByRole('status')).toContainText('حدث خطأ غير متوقع');
  expect(dataIn(await storedTexts(page))).toEqual(RICH_DATA);
}

test('a crash is told in Arabic, costs no data, and can be tried again', async ({ page }) => {
  await page.goto('/prayer');
  await expectApology(page);
  await page.evaluate(() => (window.broken = undefined));
  await button(page, 'أعد المحاولة').click();
  await expect(page.getByTestId('time-fajr')).toBeVisible();
});

for (const [way, open] of Object.entries({
  'a link': (page) => page.goto('/prayer'),
  'a tap': (page) => page.goto('/').then(() => button(page, /المواقيت$/).click()),
})) {
  test(`a screen opened by ${way} that keeps crashing can be left for Home`, async ({ page }) => {
    await open(page);
    await expectApology(page);
    await button(page, 'إلى الرئيسية').click();
    await expect(page.getByTestId('next-prayer')).toBeVisible();
  });
}

test('a tab that crashes leaves the other tabs', async ({ page }) => {
  await page.goto('/listen');
  await expectApology(page);
  await expect(page.getByRole('tab')).toHaveCount(5);
  await button(page, 'إلى الرئيسية').click();
  await expect(page.getByTestId('next-prayer')).toBeVisible();
});

test('a crash outside every screen can be tried again too', async ({ page }) => {
  await page.goto('/sheet/ayah?surah=1&ayah=1');
  await page.context().grantPermissions(['clipboard-write']);
  await page.evaluate(() => (window.broken = 'notice'));
  await button(page, 'نسخ التفسير').click();
  await expectApology(page);
  await page.evaluate(() => (window.broken = undefined));
  await button(page, 'أعد المحاولة').click();
  await expect(page.getByRole('heading').first()).toBeVisible();
});
