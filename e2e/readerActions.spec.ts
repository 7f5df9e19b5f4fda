import { expect, saved, test } from './support/app';
import { ayah, button, closeSheet, inAnyFont, open, openSheet, seedSettings, source } from './support/reader';

const sheet = (page) => page.getByRole('dialog');
const tafsir = (page) => sheet(page).getByTestId('tafsir');
const clipboard = (page) => () => page.evaluate(() => navigator.clipboard.readText());

async function sheetOf(page, surah, number) {
  await open(page, surah, number);
  await openSheet(page, surah, number);
}

/** Gives the browser a share sheet, and returns a reader of what it was last handed. */
async function shareSheet(page) {
  await page.addInitScript(() => (navigator.share = async ({ text }) => void (window.shared = text)));
  return () => page.evaluate(() => window.shared);
}

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

for (const [view, changes] of Object.entries({
  'flowing text': {},
  'the printed page': { printedPage: true },
  'ayah by ayah': { showTranslation: true },
})) {
  test(`in ${view}, a long press on any line marks the whole ayah, which can be bookmarked and unmarked`, async ({
    page,
  }) => {
    await seedSettings(page, changes);
    await open(page, 2, 255);
    const lines = page.getByTestId('ayah-2-255');
    const lineCount = await lines.count();
    await lines.nth(2).click({ delay: 900 });
    await expect(sheet(page)).toHaveAccessibleName('سورة البقرة، الآية ٢٥٥');
    await expect(page.getByTestId('selected-ayah')).toHaveCount(lineCount);

    await button(page, 'ضع علامة').click();
    await closeSheet(page);
    await expect(page.getByTestId('selected-ayah')).toHaveCount(0);
    await expect(lines.getByTestId('bookmarked-ayah')).toHaveCount(1);
    expect(await saved(page, 'bookmarks')).toMatchObject([{ surah: 2, ayah: 255 }]);

    await openSheet(page, 2, 255);
    await button(page, 'أزل العلامة').click();
    await expect(page.getByTestId('bookmarked-ayah')).toHaveCount(0);
    await expect.poll(() => saved(page, 'bookmarks')).toEqual([]);
  });
}

test('copying 58:11 keeps every letter and mark', async ({ page }) => {
  await sheetOf(page, 58, 11);
  await button(page, 'نسخ الآية').click();
  await expect.poll(clipboard(page)).toBe(`﴿${inAnyFont(source.text(58, 11))}﴾ [المجادلة: ١١]`);
});

test('an ayah and its tafsir go to the share sheet with their reference', async ({ page }) => {
  const shared = await shareSheet(page);
  await sheetOf(page, 18, 10);
  await button(page, 'مشاركة نص').click();
  await expect.poll(shared).toBe(`﴿${inAnyFont(source.text(18, 10))}﴾ [الكهف: ١٠]`);

  const credited = `${source.muyassar(18, 10)}\n[التفسير الميسر، الكهف: ١٠]`;
  await button(page, 'مشاركة التفسير').click();
  await expect.poll(shared).toBe(credited);
  await button(page, 'نسخ التفسير').click();
  await expect.poll(clipboard(page)).toBe(credited);
});

test('the tafsir steps to the next and previous ayah, across a surah’s end', async ({ page }) => {
  await sheetOf(page, 1, 7);
  await expect(tafsir(page)).toHaveText(source.muyassar(1, 7));
  await button(page, 'الآية التالية').click();
  await expect(sheet(page)).toHaveAccessibleName('سورة البقرة، الآية ١');
  await expect(tafsir(page)).toHaveText(source.muyassar(2, 1));
  await button(page, 'الآية السابقة').click();
  await button(page, 'الآية السابقة').click();
  await expect(tafsir(page)).toHaveText(source.muyassar(1, 6));
  await closeSheet(page);
  await expect(ayah(page, 1, 7)).toBeInViewport();
});

test('there is no step before the first ayah or after the last', async ({ page }) => {
  await sheetOf(page, 1, 1);
  await expect(button(page, 'الآية السابقة')).toBeDisabled();
  await sheetOf(page, 114, 6);
  await expect(button(page, 'الآية التالية')).toBeDisabled();
});

test('a broken entry gives way to al-Jalalayn, named as such', async ({ page }) => {
  await sheetOf(page, 14, 2);
  await expect(sheet(page).getByRole('heading', { name: 'تفسير الجلالين' })).toBeVisible();
  await expect(tafsir(page)).toHaveText(source.jalalayn(14, 2));
});

test('an entry that several ayat share names their range, and is drawn once among them', async ({ page }) => {
  expect(new Set([5, 6].map((number) => source.muyassar(94, number))).size).toBe(1);
  await seedSettings(page, { showTafsir: true });
  await open(page, 94, 5);
  await expect(page.getByTestId('tafsir').filter({ hasText: source.muyassar(94, 5) })).toHaveCount(1);
  await openSheet(page, 94, 5);
  await expect(sheet(page).getByRole('heading', { name: 'التفسير الميسر، الآيتان ٥ و٦' })).toBeVisible();
});
