import { expect, saved, test } from './support/app';
import { button, open, seedSettings } from './support/reader';

const MORNING = new Date('2027-03-10T08:00:00+03:00');
const log = async (page) => (await saved(page, 'log/reading/2027-03')) ?? {};
const header = (page) => page.getByTestId('reader-header');

/** Presses a key until the header names the page, or a later one. */
async function pressUntil(page, key, number) {
  await expect(async () => {
    await page.keyboard.press(key);
    await expect(header(page)).toContainText(`صفحة ${number}`, { timeout: 200 });
  }).toPass({ intervals: [0] });
}

const setInForeground = (page, shown) =>
  page.evaluate(
    (state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    shown ? 'visible' : 'hidden',
  );

/** The app's date stands still until a journey moves it, so that a slow machine cannot make a page count. */
async function stopTime(page) {
  let now = MORNING.getTime();
  await page.clock.setFixedTime(now);
  return (seconds) => page.clock.setFixedTime((now += seconds * 1000));
}

for (const [view, changes] of Object.entries({
  'flowing text': {},
  'the printed page': { printedPage: true },
  'ayah by ayah': { showTranslation: true },
})) {
  test(`in ${view}, a page counts once, when it is left after ten seconds`, async ({ page }) => {
    const pass = await stopTime(page);
    await seedSettings(page, changes);
    await open(page, 18, 15);
    await pass(10);
    await expect(page.getByTestId('pages-today')).toHaveText('صفحات اليوم: ٠ من ٤');
    await pressUntil(page, 'PageDown', '٢٩٥');
    await expect(page.getByTestId('pages-today')).toHaveText('صفحات اليوم: ١ من ٤');

    await pass(9);
    await pressUntil(page, 'PageUp', '٢٩٤');
    await pass(60);
    await button(page, 'رجوع').click();
    await expect(page.getByTestId('resume')).toBeVisible();
    // Page 294 holds ayat 5 to 15.
    expect(await log(page)).toEqual({ '2027-03-10': { pages: [294], ayahsRead: 11 } });
  });
}

test('time in the background and pages flung past do not count', async ({ page }) => {
  const pass = await stopTime(page);
  await open(page, 18, 10);
  await setInForeground(page, false);
  await pass(600);
  await setInForeground(page, true);
  await pressUntil(page, 'PageDown', '٢٩٨');
  await pass(10);
  await button(page, 'رجوع').click();
  await expect.poll(async () => (await log(page))['2027-03-10']?.pages).toEqual([298]);
});

test('the same page counts again on the next local day', async ({ page }) => {
  const pass = await stopTime(page);
  await open(page, 18, 10);
  for (const day of ['2027-03-10', '2027-03-11']) {
    await pass(10);
    await setInForeground(page, false);
    await expect.poll(async () => (await log(page))[day]?.pages).toEqual([294]);
    await pass(16 * 3600);
    await setInForeground(page, true);
  }
});
