import { existsSync } from 'node:fs';
import { expect } from './app';
import { seriousViolations, sidewaysOverflow } from './audit';

export const HAS_HADITH = existsSync('assets/content/hadith_catalogue.content');

export const press = (page, name) => page.getByRole('button', { name }).first().click();
export const heading = (page, name) => page.getByRole('heading', { name }).first();

export async function copied(page) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await press(page, 'نسخ');
  await expect(page.getByText('تم النسخ')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Nothing serious for a screen reader, and nothing wider than the window. */
export async function expectUsable(page) {
  expect(await seriousViolations(page)).toEqual([]);
  expect(await sidewaysOverflow(page)).toEqual([]);
}
