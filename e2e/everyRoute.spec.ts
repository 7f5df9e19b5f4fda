import AxeBuilder from '@axe-core/playwright';
import { MAKKAH, settingsIn } from '../test/places';
import { expect, seed, test } from './support/app';

const ROUTES = `/ /quran /quran/18?ayah=10 /quran/page/294 /quran/115 /sheet/ayah?surah=2&ayah=255
  /sheet/ayah-image?surah=2&ayah=255 /sheet/reading /sheet/go-to /words/18?ayah=10 /adhkar /tasbih /listen /player /more
  /prayer /prayer/settings /prayer/alerts /qibla /stats /learn /hadith /quiz /memorise /settings /about /nowhere`.split(
  /\s+/,
);

for (const route of ROUTES) {
  test(`${route} is accessible, has Arabic digits and asks nothing of another origin`, async ({ page, baseURL }) => {
    const requests = [];
    page.on('request', (request) => requests.push(request.url()));
    await seed(page, { prayer: settingsIn(MAKKAH) });
    await page.goto(route);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByLabel('جارٍ التحميل')).toHaveCount(0);
    await page.waitForLoadState('networkidle');

    expect(requests.filter((url) => /^(http|ws)/.test(url) && !url.startsWith(baseURL))).toEqual([]);
    // About quotes licence names.
    if (route !== '/about') expect(await page.locator('#root').innerText()).not.toMatch(/[0-9]/);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  });
}
