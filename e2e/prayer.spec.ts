import { CAIRO, KABUL, MAKKAH } from '../test/places';
import { expect, test } from './support/app';
import { fakeNotifications, openIn, press, timeOf } from './support/prayer';

// Makkah's published Asr on this day is 15:27.
const OCTOBER_NOON = { moment: '2026-10-16T12:00+03:00' };

const shownTitles = (page) => page.evaluate(() => window.shown.map(({ title }) => title));

test('acceptance 3: an enabled Asr alert fires on its minute, and a disabled one does not', async ({ page }) => {
  await fakeNotifications(page, 'granted');
  await openIn(page, MAKKAH, '/prayer', OCTOBER_NOON);
  const bell = page.getByRole('switch', { name: 'تنبيه العصر' });
  await bell.click();
  await expect(page.getByText(/ما دامت هذه الصفحة مفتوحة/)).toBeVisible();

  await page.clock.pauseAt(new Date('2026-10-16T15:26+03:00'));
  await page.clock.runFor(59_000);
  expect(await shownTitles(page)).toEqual([]);
  await page.clock.runFor(1000);
  expect(await shownTitles(page)).toEqual(['صلاة العصر']);

  await page.clock.resume();
  await bell.click();
  await expect(bell).not.toBeChecked();
  await page.clock.pauseAt(new Date('2026-10-17T15:25+03:00'));
  await page.clock.runFor(300_000);
  expect(await shownTitles(page)).toHaveLength(1);
});

test('tapping an alert opens the prayer times, and one slept through is dropped', async ({ page }) => {
  await fakeNotifications(page, 'granted');
  await openIn(page, MAKKAH, '/prayer/alerts', { ...OCTOBER_NOON, alerts: ['dhuhr', 'asr'] });
  await press(page, 'اسمح بالإشعارات');
  await expect(page.getByText(/حتى تسمح بالإشعارات/)).toBeHidden();
  await page.clock.pauseAt(new Date('2026-10-16T15:28+03:00'));
  await page.clock.resume();
  expect(await shownTitles(page)).toEqual(['صلاة العصر']);
  await page.evaluate(() => window.shown[0].onclick());
  await expect(page).toHaveURL('/prayer');
});

test('a refused permission shows the notice', async ({ page }) => {
  await fakeNotifications(page, 'denied');
  await openIn(page, MAKKAH, '/prayer');
  await page.getByRole('switch', { name: 'تنبيه الفجر' }).click();
  await expect(page.getByText(/لم يُسمح بالإشعارات/)).toBeVisible();
});

test('the strip opens on today and reaches 30 days either way', async ({ page }) => {
  await openIn(page, MAKKAH, '/prayer');
  const days = page.getByRole('radio');
  await expect(days).toHaveCount(61);
  await expect(days.nth(30)).toBeInViewport();
  await expect(page.getByText(/الجهة الرسمية/)).toBeVisible();

  await page.getByRole('radio', { name: 'الاثنين ٢٢ فبراير' }).click();
  await expect(timeOf(page, 'isha')).toContainText('٨:٢٢ م');
  await days.first().click();
  await expect(page.getByText(/السبت ٩ يناير ٢٠٢٧/)).toBeVisible();
  await days.last().click();
  await expect(page.getByText(/الأربعاء ١٠ مارس ٢٠٢٧/)).toBeVisible();
  await press(page, 'عودة إلى اليوم');
  await expect(days.nth(30)).toBeInViewport();
});

test('an offset stops at 30 minutes, moves its time and is kept', async ({ page }) => {
  const offsets = { fajr: 0, sunrise: 0, dhuhr: 0, asr: 0, maghrib: 29, isha: 0 };
  await openIn(page, MAKKAH, '/prayer', { offsets });
  await press(page, /تعديل المواقيت/);
  await press(page, 'زيادة دقائق المغرب');
  await expect(page.getByRole('button', { name: 'زيادة دقائق المغرب' })).toBeDisabled();
  await press(page, 'إغلاق');
  await expect(page).toHaveURL('/prayer');
  await page.reload();
  await expect(timeOf(page, 'maghrib')).toContainText('٦:٤٥ م');
  await expect(timeOf(page, 'isha')).toContainText('٨:١٥ م');
});

test('a change of madhab or city shows at once', async ({ page }) => {
  await openIn(page, MAKKAH, '/prayer/settings', OCTOBER_NOON);
  await expect(page.getByTestId('offset-asr')).toContainText('٣:٢٧ م');
  await page.getByRole('radio', { name: 'الحنفي' }).click();
  await expect(page.getByTestId('offset-asr')).toContainText('٤:');
  await press(page, /^الموقع/);
  await page.getByRole('textbox').fill('cairo');
  await press(page, new RegExp(`^${CAIRO.name} مصر`));
  await expect(page.getByText('الهيئة المصرية العامة للمساحة')).toBeVisible();
});

test.describe('with the phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test("Kabul's times are those of Kabul's day, on Kabul's clocks", async ({ page }) => {
    await openIn(page, KABUL, '/prayer', { moment: '2026-01-14T22:00-05:00' });
    await expect(page.getByText(/الخميس ١٥ يناير ٢٠٢٦/)).toBeVisible();
    await expect(timeOf(page, 'dhuhr')).toContainText('١٢:٠٣ م');
  });
});
