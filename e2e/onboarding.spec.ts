import { CAIRO, KABUL, MAKKAH } from '../test/places';
import { expect, saved, test } from './support/app';
import { openIn, press, returnToApp, timeOf } from './support/prayer';

async function allowLocation(context, { lat, lon }) {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: lat, longitude: lon });
}

test('acceptance 1: with location granted in Makkah, Home shows the times and a countdown', async ({
  page,
  context,
}) => {
  await allowLocation(context, { lat: 21.42, lon: 39.83 });
  await page.clock.install({ time: new Date('2026-10-16T16:00+03:00') });
  await page.goto('/');
  await expect(page.getByText(/يحتاج التطبيق إلى موقعك/)).toBeVisible();
  await press(page, 'استخدم موقعي');
  await expect(page.getByText('أم القرى (السعودية)')).toBeVisible();
  await press(page, 'ابدأ');

  await expect(page).toHaveURL('/');
  const published = {
    fajr: '٥:٠١ ص',
    sunrise: '٦:١٦ ص',
    dhuhr: '١٢:٠٧ م',
    asr: '٣:٢٧ م',
    maghrib: '٥:٥٦ م',
    isha: '٧:٢٦ م',
  };
  for (const [name, clock] of Object.entries(published)) await expect(timeOf(page, name)).toContainText(clock);
  await expect(page.getByText('٥ جمادى الأولى ١٤٤٨ هـ')).toBeVisible();
  await expect(page.getByTestId('next-prayer')).toContainText('المغرب');
  await page.clock.pauseAt(new Date('2026-10-16T16:51+03:00'));
  await expect(page.getByRole('timer')).toHaveText('٠١:٠٥:٠٠');
  await page.clock.runFor(1000);
  await expect(page.getByRole('timer')).toHaveText('٠١:٠٤:٥٩');
});

test('acceptance 2: with location denied, choosing a city fills in the times', async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.clock.install({ time: new Date('2027-06-21T12:00+03:00') });
  await page.goto('/');
  await press(page, 'استخدم موقعي');
  await expect(page.getByText(/لم يُسمح للتطبيق/)).toBeVisible();
  await page.getByRole('textbox').fill('zzqq');
  await expect(page.getByText('لا توجد مدينة بهذا الاسم')).toBeVisible();
  await page.getByRole('textbox').fill('قاهره');
  await press(page, 'القاهرة مصر، Cairo');
  await expect(page.getByText('الهيئة المصرية العامة للمساحة')).toBeVisible();
  await press(page, 'ابدأ');
  await page.reload();
  await expect(page).toHaveURL('/');
  await expect(timeOf(page, 'fajr')).toContainText('٤:٠٨ ص');
});

test('the city and the method can be changed during onboarding', async ({ page }) => {
  await page.goto('/');
  await press(page, 'اختر مدينة');
  await press(page, /^الرياض/);
  await press(page, 'رجوع');
  await press(page, 'اختر مدينة');
  await press(page, /^جدة/);
  await press(page, /طريقة الحساب/);
  await page.getByRole('radio', { name: /^الكويت/ }).click();
  await press(page, 'ابدأ');
  await expect(page.getByTestId('next-prayer')).toBeVisible();
  expect(await saved(page, 'prayer')).toMatchObject({ method: 'kuwait', city: { name: 'جدة' } });
});

test('onboarding guards only Home, and can be put off', async ({ page }) => {
  await page.goto('/qibla');
  await expect(page.getByText('حدّد موقعك')).toBeVisible();
  await page.goto('/');
  await press(page, 'لاحقًا');
  await expect(page.getByTestId('resume')).toBeVisible();
  await page.reload();
  await press(page, 'تحديد الموقع');
  await page.getByRole('textbox').fill('Kabul');
  await press(page, /^كابول/);
  await expect(page.getByTestId('next-prayer')).toBeVisible();
});

test('launch loads neither Skia nor the cities, until a traveller has moved', async ({ page, context }) => {
  const heavy = [];
  page.on(
    'request',
    (request) => /cit(y|ies).*content|canvaskit|Skia/.test(request.url()) && heavy.push(request.url()),
  );
  await allowLocation(context, MAKKAH);
  await openIn(page, null, '/', { locationMode: 'gps', position: MAKKAH });
  await expect(page.getByTestId('next-prayer')).toBeVisible();
  await page.waitForLoadState('networkidle');
  expect(heavy).toEqual([]);

  await allowLocation(context, KABUL);
  await returnToApp(page);
  await expect(page.getByText(/المواقيت بتوقيت كابول/)).toBeVisible();
  expect(heavy).toHaveLength(1);
});

for (const [city, shown] of [
  [CAIRO, /فالحساب للمدينة التي اخترتها: القاهرة/],
  [null, 'حدّد موقعك'],
]) {
  test(`a revoked permission falls back to ${city ? 'the city' : 'asking for a location'}`, async ({ page }) => {
    await openIn(page, city, '/', { locationMode: 'gps', position: MAKKAH });
    await expect(page.getByText(shown)).toBeVisible();
    await expect(page.getByText(MAKKAH.name)).toHaveCount(0);
  });
}
