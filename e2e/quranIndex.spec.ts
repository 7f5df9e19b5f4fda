import { expect, saved, seed, test } from './support/app';
import { ayah, button, source } from './support/reader';

const BOOKMARKS = [
  { surah: 36, ayah: 1, updatedAt: '2027-01-03T10:00:00.000Z' },
  { surah: 2, ayah: 255, updatedAt: '2027-01-02T10:00:00.000Z' },
  { surah: 67, ayah: 1, updatedAt: '2027-01-01T10:00:00.000Z' },
];
const PLACES = [{ surah: 18, ayah: 10, word: 0, pagesRead: 3, updatedAt: '2027-01-05T10:00:00.000Z' }];

async function openSection(page, name) {
  await page.goto('/quran');
  await page.getByRole('radio', { name }).click();
}

test('a juz opens with one tap, and unfolds into its quarters', async ({ page }) => {
  await openSection(page, 'الأجزاء');
  await page.getByText('الجزء ٣', { exact: true }).click();
  await expect(ayah(page, 2, 253)).toBeInViewport();
  await button(page, 'رجوع').click();
  await button(page, 'أرباع الجزء ٢').click();
  await page.getByText('ربع الحزب ٣، البقرة: ١٥٨').click();
  await expect(ayah(page, 2, 158)).toBeInViewport();
});

test('saved places show their opening words and date, and a removal can be undone', async ({ page }) => {
  await seed(page, { bookmarks: BOOKMARKS, places: PLACES });
  await openSection(page, 'العلامات');
  const row = page.getByRole('button', { name: /البقرة: ٢٥٥، صفحة ٤٢، ٢ يناير ٢٠٢٧/ });
  await expect(row).toContainText(`${source.text(2, 255).split(' ').slice(0, 5).join(' ')} …`);

  for (const [key, name, before] of [
    ['bookmarks', 'البقرة: ٢٥٥', BOOKMARKS],
    ['places', 'الكهف: ١٠', PLACES],
  ]) {
    await button(page, `احذف ${name}`).click();
    await expect.poll(() => saved(page, key)).toHaveLength(before.length - 1);
    await button(page, 'تراجع').click();
    await expect.poll(() => saved(page, key)).toEqual(before);
  }
  await expect(row).toBeVisible();
});

test('the index comes back from a search, the reader or another tab as it was left', async ({ page }) => {
  await page.goto('/quran');
  await page.getByTestId('surah-3').hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByTestId('surah-33')).toBeInViewport();
  await page.getByTestId('quran-search').fill('الصمد');
  await expect(page.getByTestId('hit-112-2')).toBeVisible();
  await expect(page.getByTestId('surah-33')).toBeHidden();
  await page.getByTestId('quran-search').clear();
  await expect(page.getByTestId('surah-33')).toBeInViewport();

  await page.getByTestId('surah-33').click();
  await expect(ayah(page, 33, 1)).toBeInViewport();
  await expect(page.getByTestId('surah-33')).toBeHidden();
  await button(page, 'رجوع').click();
  await expect(page.getByTestId('surah-33')).toBeInViewport();

  await page.getByRole('tab', { name: 'المزيد' }).click();
  await expect(page.getByTestId('surah-33')).toBeHidden();
  await page.getByRole('tab', { name: 'القرآن' }).click();
  await expect(page.getByTestId('surah-33')).toBeInViewport();
});
