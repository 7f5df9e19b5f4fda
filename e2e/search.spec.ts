import AxeBuilder from '@axe-core/playwright';
import { expect, saved, seed, test } from './support/app';

const field = (page) => page.getByTestId('quran-search');
const hits = (page) => page.getByTestId(/^hit-/);
const back = (page) => page.getByRole('button', { name: 'رجوع' }).click();

async function searchFor(page, typed) {
  await page.goto('/quran');
  await field(page).fill(typed);
}

test('acceptance 5: a word without diacritics lists the ayat that have it with them', async ({ page }) => {
  await searchFor(page, 'الصمد');
  await expect(hits(page)).toHaveCount(1);
  const hit = page.getByTestId('hit-112-2');
  await expect(hit).toContainText('الإخلاص، الآية ٢');
  await expect(hit).toContainText('صفحة ٦٠٤');
  await expect(hit.locator('span')).toHaveText([/^ٱلص\p{M}+م\p{M}د\p{M}$/u]);
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
});

test('a hit opens with its words marked, and back returns to the same place in the results', async ({ page }) => {
  await searchFor(page, 'إبراهيم');
  await hits(page).first().hover();
  const hit = page.getByTestId('hit-3-67');
  await expect(async () => {
    await page.mouse.wheel(0, 150);
    await expect(hit).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
  await hit.hover();
  const before = await hit.boundingBox();

  await hit.click();
  await expect(page).toHaveURL(/\/quran\/3\?ayah=67&words=2$/);
  await expect(page.getByTestId('marked-word')).toBeInViewport();
  await back(page);
  await expect(field(page)).toHaveValue('إبراهيم');
  await expect.poll(() => hit.boundingBox()).toEqual(before);
  expect(await saved(page, 'recentSearches')).toEqual(['إبراهيم']);
});

test('hits past the cap are reached by narrowing to a surah', async ({ page }) => {
  await searchFor(page, 'الله');
  await expect(page.getByTestId('search-total')).toHaveText(/^أول ٢٠٠ من ١٧[٠-٩]{2} /);
  await page.getByTestId('search-narrow').click();
  await page.getByRole('radio', { name: /^يوسف/ }).click();
  await expect(page.getByTestId('hit-12-23')).toBeVisible();
  await field(page).fill('الصمد');
  await expect(page.getByTestId('hit-112-2')).toBeVisible();
});

test('the field takes names and references, and says why it finds nothing', async ({ page }) => {
  await searchFor(page, 'آية الكرسي');
  await expect(page.getByTestId('hit-2-255')).toBeVisible();
  for (const [typed, shown] of [
    ['هاذا البلد', 'نتائج تقريبية: بإملاء قريب'],
    ['ب', 'اكتب حرفين على الأقل'],
    ['noor', 'اكتب بالحروف العربية'],
    ['تلفزيون', 'لا توجد نتائج'],
    ['البقرة ٣٠٠', 'في سورة البقرة ٢٨٦ آية.'],
    ['ب'.repeat(2001), 'النص أطول من أن يُبحث عنه'],
  ]) {
    await field(page).fill(typed);
    await expect(page.getByText(shown)).toBeVisible();
  }
  await field(page).fill('سورة كهف');
  await page.getByTestId('place-surah-18').click();
  await expect(page).toHaveURL(/\/quran\/18/);
});

test('search data and recent searches wait for the field, and the searches can be cleared', async ({ page }) => {
  const requests = [];
  page.on('request', (request) => request.url().includes('quran_search') && requests.push(request));
  await seed(page, { recentSearches: ['الصمد'] });
  await page.goto('/quran', { waitUntil: 'networkidle' });
  expect(requests).toEqual([]);

  const recent = page.getByRole('button', { name: 'الصمد', exact: true });
  await field(page).focus();
  await field(page).blur();
  await recent.click();
  await expect(page.getByTestId('hit-112-2')).toBeVisible();
  await page.getByRole('button', { name: 'امسح النص' }).click();
  await page.getByRole('button', { name: 'امسح سجل البحث' }).click();
  await expect(recent).toBeHidden();
  await expect.poll(() => saved(page, 'recentSearches')).toEqual([]);
});
