import { readFileSync } from 'node:fs';
import { expect, test } from './support/app';
import { button, inAnyFont, open, openSheet, source } from './support/reader';

test.use({ deviceScaleFactor: 3 });

/** For each line, the share of its ink that two pictures of the card put in different columns. */
async function misplacedInk(card, pictures) {
  const frame = card.getBoundingClientRect();
  const images = await Promise.all(
    pictures.map((png) => createImageBitmap(new Blob([Uint8Array.from(atob(png), (byte) => byte.charCodeAt(0))]))),
  );
  function inkByColumn(image, line) {
    const scale = image.width / frame.width;
    const { top, height } = line.getBoundingClientRect();
    const canvas = new OffscreenCanvas(image.width, height * scale).getContext('2d');
    canvas.drawImage(image, 0, (frame.top - top) * scale);
    const { data } = canvas.getImageData(0, 0, image.width, height * scale);
    const columns = Array.from({ length: 80 }, () => 0);
    for (let pixel = 0; pixel < data.length / 4; pixel++)
      if (data[4 * pixel] < 100) columns[Math.floor(((pixel % image.width) / image.width) * columns.length)]++;
    return columns;
  }
  const sum = (numbers) => numbers.reduce((total, each) => total + each);
  return [...card.querySelectorAll('[data-testid=quran-line]')].map((line) => {
    const [one, other] = images.map((image) => inkByColumn(image, line));
    return sum(one.map((ink, column) => Math.abs(ink - other[column]))) / sum([...one, ...other]);
  });
}

// The longest ayah, one with a quarter sign, and one with a prostration's overline and sign.
for (const [surah, number] of [
  [2, 282],
  [2, 26],
  [7, 206],
]) {
  test(`${surah}:${number} downloads as the browser draws it, whole where the card must scroll`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 480 });
    await open(page, surah, number);
    await openSheet(page, surah, number);
    await button(page, 'مشاركة صورة').click();
    const card = page.getByTestId('share-card');
    await expect(card.getByRole('img')).toHaveAccessibleName(inAnyFont(source.text(surah, number)));
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'شارك الصورة').click()]);
    expect(download.suggestedFilename()).toBe(`ayah-${surah}-${number}.png`);

    await page.setViewportSize({ width: 320, height: 1800 });
    const pictures = [readFileSync(await download.path()), await card.screenshot()].map((png) =>
      png.toString('base64'),
    );
    const lines = await card.evaluate(misplacedInk, pictures);
    expect(lines.length).toBeGreaterThan(1);
    expect(Math.max(...lines)).toBeLessThan(0.05);
  });
}

test.describe('on a monitor', () => {
  test.use({ deviceScaleFactor: 1 });

  test('the image is as sharp as on a phone', async ({ page }) => {
    await page.goto('/sheet/ayah-image?surah=1&ayah=2');
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'شارك الصورة').click()]);
    const widthInPngHeader = readFileSync(await download.path()).readUInt32BE(16);
    expect(widthInPngHeader / (await page.getByTestId('share-card').boundingBox()).width).toBeCloseTo(3, 1);
  });
});
