import { CAIRO } from '../test/places';
import { expect, test } from './support/app';
import { openIn, turnTo } from './support/prayer';

// In Cairo, magnetic north is just under 5° east of true north.
const DECLINATION = 5;
const GREEN = 'rgb(31, 102, 64)';

test('acceptance 12: turning the phone, the indicator is green within 5° of the bearing', async ({ page }) => {
  await openIn(page, CAIRO, '/qibla');
  await expect(page.getByText('١٣٦٫١°')).toBeVisible();
  const status = page.getByTestId('qibla-status');

  for (const [heading, text] of [
    [130, 'استدر إلى اليمين'],
    [132, 'أنت متجه إلى القبلة'],
    [140, 'أنت متجه إلى القبلة'],
    [142, 'استدر إلى اليسار'],
  ]) {
    await turnTo(page, heading - DECLINATION);
    await expect(status).toContainText(text);
    const colour = await status.evaluate((pill) => getComputedStyle(pill).backgroundColor);
    expect(colour === GREEN).toBe(Math.abs(heading - 136.1) <= 5);
  }
  await expect(page.getByText('اتجاهك الآن ١٤٢°')).toBeVisible();
  await expect(page.getByTestId('qibla-dial').locator('canvas')).toBeVisible();
});

test('without a compass, the bearing from north stands alone', async ({ page }) => {
  await openIn(page, CAIRO, '/qibla');
  await expect(page.getByText(/لا تتوفر بوصلة/)).toBeVisible();
  await expect(page.getByText('١٣٦٫١°')).toBeVisible();
  await expect(page.getByTestId('qibla-dial')).toHaveCount(0);
});
