import { BRUSSELS, MAKKAH } from '../test/places';
import { expect, saved, test } from './support/app';
import { openIn, press } from './support/prayer';

test('a tick changes the countdown and nothing else', async ({ page }) => {
  await openIn(page, MAKKAH, '/');
  await expect(page.getByRole('timer')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await page.clock.pauseAt(new Date('2027-02-08T12:10:05+03:00'));
  await expect(page.getByRole('timer')).toHaveText('٠٠:٢٤:٥٥');
  await page.evaluate(() => {
    window.changed = new Set();
    const note = ({ target }) => window.changed.add((target.closest ? target : target.parentElement).role);
    const everything = { subtree: true, childList: true, attributes: true, characterData: true };
    new MutationObserver((changes) => changes.forEach(note)).observe(document.body, everything);
  });
  await page.clock.runFor(5000);
  await expect(page.getByRole('timer')).toHaveText('٠٠:٢٤:٥٠');
  expect(await page.evaluate(() => [...window.changed])).toEqual(['timer']);
});

test("at Isha the card moves on to tomorrow's Fajr, and at midnight the day starts afresh", async ({ page }) => {
  await openIn(page, MAKKAH, '/', { moment: '2027-02-08T20:00+03:00' });
  const isha = page.getByRole('checkbox', { name: 'العشاء' });
  await isha.click();
  await expect(isha).toBeChecked();

  await page.clock.pauseAt(new Date('2027-02-08T20:15+03:00'));
  await expect(page.getByTestId('next-prayer')).toContainText(/غدًا.*الفجر/);

  await page.clock.pauseAt(new Date('2027-02-09T00:00+03:00'));
  await expect(page.getByText('٢ رمضان ١٤٤٨ هـ')).toBeVisible();
  await expect(page.getByTestId('next-prayer')).not.toContainText('غدًا');
  await expect(isha).not.toBeChecked();
  expect(await saved(page, 'log/prayers/2027-02')).toEqual({ '2027-02-08': ['isha'] });
});

test('an Isha after midnight is still the next prayer at 00:10', async ({ page }) => {
  await openIn(page, BRUSSELS, '/', { moment: '2027-05-26T00:10+02:00' });
  await expect(page.getByTestId('next-prayer')).toContainText('العشاء');
});

test('the shortcuts lead to their screens', async ({ page }) => {
  await openIn(page, MAKKAH, '/');
  const routes = {
    المواقيت: 'prayer',
    القبلة: 'qibla',
    المسبحة: 'tasbih',
    الأذكار: 'adhkar',
    الإحصاءات: 'stats',
    تعلّم: 'learn',
  };
  for (const [name, route] of Object.entries(routes)) {
    await press(page, name);
    await expect(page).toHaveURL(`/${route}`);
    await page.goBack();
  }
});

test("the day's progress leads to where it is made", async ({ page }) => {
  await openIn(page, MAKKAH, '/');
  await page.getByRole('link', { name: 'التسبيح، ٠ من ١٠٠' }).click();
  await page.getByTestId('tasbih-tap').click();
  await press(page, 'رجوع');
  await expect(page.getByRole('link', { name: 'التسبيح، ١ من ١٠٠' })).toBeVisible();
  await page.getByRole('link', { name: 'صفحات الورد' }).click();
  await expect(page).toHaveURL('/quran');
});
