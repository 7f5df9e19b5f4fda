import { expect, test } from './support/app';
import { copied, expectUsable, HAS_HADITH, heading, press } from './support/learning';

const hits = (page) => page.getByTestId('hadith-hit');
const type = (page, text) => page.getByRole('textbox').fill(text);

test('the hadith screen lists the collections, or says that this build lacks them', async ({ page }) => {
  await page.goto('/learn');
  await press(page, 'الحديث الشريف');
  await expect(page.getByText(HAS_HADITH ? 'سنن ابن ماجه' : 'كتب الحديث غير مضمّنة في هذه النسخة')).toBeVisible();
});

test.describe('with the hadith', () => {
  test.skip(!HAS_HADITH, 'This build has no hadith.');

  test('a book loads alone, and shows numbers and grades', async ({ page }) => {
    const loaded = [];
    page.on('request', (request) => loaded.push(...(request.url().match(/hadith_(book|index)_\w+/g) ?? [])));
    await page.goto('/hadith');
    await press(page, 'سنن أبي داود');
    await press(page, 'كتاب الطهارة');
    await expect(heading(page, 'سنن أبي داود ١')).toBeVisible();
    expect(await copied(page)).toContain('[سنن أبي داود ١]\nالحكم: حسن صحيح (الألباني)');
    expect(loaded).toEqual(['hadith_book_abudawud_1']);
  });

  test('a search without vowels marks its words, also in the opened hadith', async ({ page }) => {
    const markedWords = page.locator('span[style*="background-color"]:visible').first();
    await page.goto('/hadith');
    await type(page, 'قال');
    await expect(page.getByText('أول ٢٠٠ نتيجة')).toBeVisible();
    await type(page, 'الاعمال بالنيات');
    await expect(hits(page).filter({ hasText: 'سنن أبي داود ٢٢٠١' })).toContainText('الحكم: صحيح');
    await expectUsable(page);

    await hits(page).filter({ hasText: 'صحيح البخاري ١' }).click();
    await expect(heading(page, 'صحيح البخاري ١')).toBeVisible();
    expect((await markedWords.innerText()).replace(/\p{M}/gu, '')).toBe('الأعمال بالنيات،');
    await press(page, 'رجوع');
    await expect(page.getByRole('textbox')).toHaveValue('الاعمال بالنيات');
  });

  test('one collection is searched by number, and a miss says what to try', async ({ page }) => {
    await page.goto('/hadith/tirmidhi');
    await type(page, '٣٥٠٧');
    await expect(hits(page)).toHaveText([/جامع الترمذي ٣٥٠٧.*لم يذكر المصدر حكمًا/]);
    await type(page, 'حاسوب');
    await expect(page.getByText('لا توجد نتائج')).toBeVisible();
  });

  test.describe('when a file fails to load', () => {
    test.use({ expectedErrors: /Failed to load resource/ });

    test('the search can be tried again', async ({ page }) => {
      await page.route(/hadith_index/, (route) => route.abort(), { times: 1 });
      await page.goto('/hadith/forty');
      await type(page, 'لا تغضب');
      await press(page, 'أعد المحاولة');
      await expect(hits(page).first()).toContainText('الأربعون النووية ١٦');
    });
  });
});
