import AxeBuilder from '@axe-core/playwright';
import { existsSync } from 'node:fs';
import { expect } from './app';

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
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth - window.innerWidth)).toBe(0);
}
