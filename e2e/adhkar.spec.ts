import { expect, test } from './support/app';

const cards = (page) => page.getByTestId('dhikr');
const counter = (page, place) => page.getByTestId('dhikr-count').nth(place);

test('acceptance 6: three taps finish a dhikr and bring the next, and the next day it shows 0', async ({ page }) => {
  await page.addInitScript(() => {
    window.vibrations = [];
    navigator.vibrate = (pattern) => window.vibrations.push(String(pattern)) > 0;
  });
  await page.clock.install({ time: '2027-01-06T06:00:00+03:00' });
  await page.goto('/adhkar');
  await page.getByRole('button', { name: 'أذكار الصباح' }).click();

  await expect(cards(page).nth(2)).toContainText('الفلق');
  await expect(counter(page, 3)).not.toBeInViewport();
  for (const shown of ['١ من ٣', '٢ من ٣', '٣ من ٣']) {
    await counter(page, 2).click();
    await expect(counter(page, 2)).toContainText(shown);
  }
  await expect(cards(page).nth(3)).toHaveAttribute('aria-current', 'true');
  await expect(cards(page).nth(3)).toBeInViewport({ ratio: 1 });
  await expect(counter(page, 2)).toBeInViewport();
  const [step, , success] = await page.evaluate(() => window.vibrations);
  expect(success).toBeDefined();
  expect(success).not.toBe(step);

  await counter(page, 2).click();
  await page.reload();
  await expect(counter(page, 2)).toContainText('٣ من ٣');
  await page.clock.fastForward('24:00:00');
  await expect(counter(page, 2)).toHaveText('٠ من ٣');
});

test('the adhkar after prayer count 33 three times, and can be started again', async ({ page }) => {
  await page.goto('/adhkar/26');
  await expect(page.getByTestId('dhikr-count').filter({ hasText: 'من ٣٣' })).toHaveCount(3);
  await counter(page, 0).click();
  await page.getByRole('button', { name: 'ابدأ العدّ من جديد' }).click();
  await expect(counter(page, 0)).toHaveText('٠ من ٣');
  await page.getByRole('button', { name: 'تراجع' }).click();
  await expect(counter(page, 0)).toHaveText('١ من ٣');
});

test('a supplication is found by occasion, and marked once said', async ({ page }) => {
  await page.goto('/adhkar');
  await page.getByRole('button', { name: 'السفر' }).click();
  await page.getByRole('button', { name: 'دعاء الركوب' }).click();
  await counter(page, 0).click();
  await page.getByRole('button', { name: 'رجوع', exact: true }).click();
  await expect(page.getByRole('button', { name: 'دعاء الركوب' })).toContainText('تمّت اليوم');
});

test('a search opens its dhikr, which is copied with its source', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/adhkar');
  await page.getByRole('textbox').fill('zzz');
  await expect(page.getByText('لا توجد نتائج')).toBeVisible();
  await page.getByRole('textbox').fill('باسمك اللهم اموت');
  await page.getByTestId('adhkar-hit').first().click();

  await expect(cards(page).nth(6)).toBeInViewport({ ratio: 1 });
  await cards(page).nth(6).getByRole('button', { name: 'نسخ' }).click();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied.replace(/\p{M}/gu, '')).toMatch(/^باسمك اللهم أموت وأحيا\.\n[^]*المصدر: البخاري ٦٣٢٤/);
});

test('an address that names no chapter, dhikr, occasion or goal says so', async ({ page }) => {
  for (const path of ['/adhkar/135', '/adhkar/1?dhikr=x', '/adhkar/occasion/99', '/sheet/goal?kind=sleep']) {
    await page.goto(path);
    await expect(page.getByText('هذه الصفحة غير موجودة')).toBeVisible();
  }
});

test.describe('when the adhkar cannot be read', () => {
  test.use({ expectedErrors: /Failed to load resource/ });

  test('a chapter keeps its way back, and can be tried again', async ({ page }) => {
    await page.route(/adhkar.*\.content/, (route) => route.abort(), { times: 1 });
    await page.goto('/adhkar/26');
    await expect(page.getByText('تعذّر فتح هذا المحتوى')).toBeVisible();
    await expect(page.getByRole('button', { name: 'رجوع' })).toBeVisible();
    await page.getByRole('button', { name: 'أعد المحاولة' }).click();
    await expect(counter(page, 0)).toHaveText('٠ من ٣');
  });
});
