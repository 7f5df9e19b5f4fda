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
