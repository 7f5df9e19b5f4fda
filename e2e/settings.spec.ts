import { AxeBuilder } from '@axe-core/playwright';
import { expect, saved, seed, test } from './support/app';

test('every setting is saved', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'داكن' }).click();
  await page.getByRole('radio', { name: 'زيتوني' }).click();
  await page.getByRole('button', { name: 'زيادة حجم خط الواجهة' }).click();
  await page.getByRole('button', { name: 'زيادة حجم خط القرآن' }).click();
  for (const name of ['التفسير', 'الترجمة', 'الاهتزاز']) await page.getByRole('switch', { name }).click();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toHaveCSS('font-size', '23px');
  expect(await saved(page, 'settings')).toMatchObject({
    theme: 'dark',
    backgroundId: 'olive',
    quranFontPt: 27,
    showTafsir: true,
    showTranslation: true,
    haptics: false,
  });
});

test('About gives the privacy note, says what is model-written and links to Tanzil', async ({ page }) => {
  await page.goto('/more');
  await page.getByRole('button', { name: 'حول التطبيق' }).click();
  await expect(page.getByText('ولا يجمع التطبيق أي بيانات')).toBeVisible();
  await expect(page.getByText('ولم يراجعها عالم شرعي')).toBeVisible();
  await expect(page.getByRole('link', { name: 'tanzil.net' })).toBeVisible();
});

test('More and Settings lead to every other screen', async ({ page }) => {
  for (const [from, name, path] of [
    ['/more', 'مواقيت الصلاة', '/prayer'],
    ['/more', 'القبلة', '/qibla'],
    ['/more', 'المسبحة', '/tasbih'],
    ['/more', 'الإحصاءات', '/stats'],
    ['/more', 'تعلّم دينك', '/learn'],
    ['/more', 'المسابقة', '/quiz'],
    ['/more', 'اختبار الحفظ', '/memorise'],
    ['/more', 'الإعدادات', '/settings'],
    ['/settings', 'الموقع وطريقة الحساب', '/prayer/settings'],
    ['/settings', 'تنبيهات الصلاة', '/prayer/alerts'],
  ]) {
    await page.goto(from);
    await page.getByRole('button', { name }).click();
    await expect(page).toHaveURL(path);
  }
});

for (const theme of ['light', 'dark']) {
  test(`the screens are accessible in the ${theme} theme, at 320 px with the largest text`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await seed(page, { settings: { theme, interfaceScale: 1.3 } });
    const sheets = ['/sheet/goal?kind=pages', '/sheet/tasbih-phrase'];
    for (const path of ['/adhkar', '/adhkar/26', '/tasbih', '/stats', '/more', '/settings', '/about', ...sheets]) {
      await page.goto(path, { waitUntil: 'networkidle' });
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(
        violations.filter(({ impact }) => ['serious', 'critical'].includes(impact)),
        path,
      ).toEqual([]);
    }
  });
}
