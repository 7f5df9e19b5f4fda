import { expect, seed, test } from './support/app';
import { copied, expectUsable, HAS_HADITH, heading, press } from './support/learning';

test('a Name has its meaning and its ayah, and can be copied', async ({ page }) => {
  await page.goto('/learn');
  await press(page, 'أسماء الله الحسنى');
  await press(page, 'الذي عمّ إحسانه');
  await expect(page.getByText('٢ من ٩٩')).toBeVisible();
  expect(await copied(page)).toMatch(/سعة رحمة الله[\s\S]*﴾ \[الإسراء: ١١٠\]/);
});

test("a prophet's story reads on by chapter, and its ayat open in the reader", async ({ page }) => {
  await page.goto('/learn');
  await press(page, 'قصص الأنبياء');
  await press(page, 'آدم عليه السلام');
  await press(page, 'الخلق والتكريم');
  await press(page, 'التالي');
  await expect(page).toHaveURL('/learn/prophets/adam/2');
  await press(page, 'السابق');
  await page.getByRole('link', { name: 'البقرة: ٣٠', exact: true }).click();
  await expect(page).toHaveURL('/quran/2?ayah=30');
});

test('history has dated chapters, up to the Ottomans', async ({ page }) => {
  await page.goto('/learn');
  await press(page, 'السيرة والتاريخ');
  await press(page, 'الدولة العثمانية');
  await press(page, 'فتح القسطنطينية');
  await expect(heading(page, 'فتح القسطنطينية')).toBeVisible();
  expect(await copied(page)).toContain('١٤٥٣');
});

test('a sunnah cites its hadith, which opens if the build has it', async ({ page }) => {
  await page.goto('/learn');
  await press(page, 'سنن يومية');
  await press(page, 'الاستيقاظ');
  await press(page, 'حمد الله عند الاستيقاظ');
  await page.getByText('صحيح البخاري ٦٣١٢').click();
  await expect(heading(page, HAS_HADITH ? 'صحيح البخاري ٦٣١٢' : 'حمد الله عند الاستيقاظ')).toBeVisible();
});

for (const [guide, part, step, next] of [
  ['تعلّم الصلاة', 'صفة الصلاة', 'تكبيرة الإحرام', 'دعاء الاستفتاح'],
  ['تعلّم الوضوء', 'خطوات الوضوء', 'غسل الكفين', 'المضمضة'],
]) {
  test(`«${guide}» goes step by step, and back to its list`, async ({ page }) => {
    await page.goto('/learn');
    for (const name of [guide, part, step, 'التالي']) await press(page, name);
    await expect(heading(page, next)).toBeVisible();
    await press(page, 'رجوع');
    await expect(page).toHaveURL(/\/steps$/);
  });
}

test('launch and the hub load none of the learning content', async ({ page }) => {
  const requested = [];
  page.on('request', (request) => requested.push(request.url()));
  for (const route of ['/', '/learn']) await page.goto(route, { waitUntil: 'networkidle' });
  expect(requested.filter((url) => /\/(hadith|learn|quiz)_/.test(url))).toEqual([]);
});

test('addresses that name nothing say so', async ({ page }) => {
  const hadith = HAS_HADITH ? ['/hadith/malik', '/hadith/bukhari/98', '/hadith/forty/1/43'] : [];
  const others = ['/learn/x', '/learn/wudu/x', '/learn/wudu/steps/0', '/quiz/fiqh/x', '/memorise/115'];
  for (const route of [...hadith, ...others]) {
    await page.goto(route);
    await expect(page.getByText('هذه الصفحة غير موجودة')).toBeVisible();
  }
});

test('every learning screen is usable on a small phone with large text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await seed(page, { settings: { interfaceScale: 1.3 } });
  const hadith = HAS_HADITH ? ['/hadith/tirmidhi', '/hadith/tirmidhi/1', '/hadith/tirmidhi/1/1'] : [];
  const others = ['/learn', '/learn/names', '/learn/prophets/musa/1', '/hadith', '/quiz', '/memorise', '/memorise/2'];
  for (const route of [...hadith, ...others]) {
    await page.goto(route, { waitUntil: 'networkidle' });
    await expect(page.getByRole('progressbar', { name: 'جارٍ التحميل' })).toHaveCount(0);
    await expectUsable(page);
  }
});

test('the Quran is loaded for the note under the list of Names only on reaching it', async ({ page }) => {
  const requested = [];
  page.on('request', (request) => requested.push(request.url()));
  await page.goto('/learn/names', { waitUntil: 'networkidle' });
  await page.getByRole('button', { name: /^٢/ }).first().hover();
  expect(requested.filter((url) => url.includes('quran_'))).toEqual([]);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByTestId('quran-line').first()).toBeVisible({ timeout: 300 });
  }).toPass();
  await expect(page.getByRole('button', { name: 'نسخ' })).toBeVisible();
});
