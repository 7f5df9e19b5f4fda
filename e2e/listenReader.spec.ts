import { button, expect, miniPlayer, openPlayer, test } from './support/listening';
import { seedSettings } from './support/reader';

const ayah = (page, key) => page.getByTestId(`ayah-${key.replace(':', '-')}`).first();

async function chooseInSheet(page, key, action) {
  const [surah, number] = key.split(':');
  await page.goto(`/quran/${surah}?ayah=${number}`);
  await ayah(page, key).click({ delay: 700, force: true });
  await button(page, action).click();
}

async function expectMarked(page, key) {
  await expect(ayah(page, key)).toBeInViewport();
  await expect(async () => {
    const band = await page.getByTestId('recited-ayah').first().boundingBox();
    const word = await ayah(page, key).boundingBox();
    const middle = word.y + word.height / 2;
    expect(middle > band.y && middle < band.y + band.height).toBe(true);
  }).toPass({ timeout: 15_000 });
}

/** Files are short until this one, which lasts long enough to be looked at. */
const restingAt = (file) => (address) => ({ seconds: address.endsWith(`${file}.mp3`) ? 90 : 0.6 });

test('play from here recites 55:1–13 after the basmala, each ayah once and in order', async ({ page, host, audio }) => {
  host.answer = restingAt('055013');
  await chooseInSheet(page, '55:1', 'استمع من هنا');
  const numbers = '١ ٢ ٣ ٤ ٥ ٦ ٧ ٨ ٩ ١٠ ١١ ١٢ ١٣'.split(' ');
  await audio.expectHeard(['الرحمن، البسملة', ...numbers.map((number) => `الرحمن، الآية ${number}`)]);
  await expectMarked(page, '55:13');

  await button(miniPlayer(page), 'إنهاء الاستماع').click();
  await expect(page.getByTestId('recited-ayah')).toHaveCount(0);
});

for (const [view, changes] of Object.entries({
  'flowing text': {},
  'the printed page': { printedPage: true },
  'ayah by ayah': { showTafsir: true },
})) {
  test(`in ${view}, the recited ayah is kept in view across pages`, async ({ page, host, audio }) => {
    await seedSettings(page, changes);
    host.answer = restingAt('018022');
    await chooseInSheet(page, '18:14', 'استمع من هنا');
    await expect.poll(audio.titles, { timeout: 60_000 }).toContain('الكهف، الآية ٢٢');
    await expectMarked(page, '18:22');
    await expect(ayah(page, '18:14')).not.toBeInViewport();
  });
}

test('a reader who scrolls away is not pulled back', async ({ page, host, audio }) => {
  host.answer = restingAt('018010');
  await chooseInSheet(page, '18:10', 'استمع من هنا');
  await audio.expectPlaying();
  await expectMarked(page, '18:10');
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 2500);
  await expect(ayah(page, '18:12')).not.toBeInViewport();

  await page.evaluate(() => (window.audioProbe.elements.find(({ paused }) => !paused).currentTime = 89.5));
  await audio.expectHeard(['الكهف، الآية ١٠', 'الكهف، الآية ١١', 'الكهف، الآية ١٢', 'الكهف، الآية ١٣']);
  await expect(page.getByTestId('recited-ayah').first()).not.toBeInViewport();
});

test('the player leads back to the recited ayah', async ({ page, audio }) => {
  await chooseInSheet(page, '18:10', 'استمع من هنا');
  await audio.expectPlaying();
  await openPlayer(page);
  await button(page, 'التالي').click();
  await button(page, 'افتح في المصحف').click();
  await expect(page.getByTestId('recited-ayah').filter({ visible: true }).first()).toBeInViewport();
  await expect(page).toHaveURL(/\/quran\/18\?ayah=11$/);
});

test('the sheet opens an ayah word by word', async ({ page }) => {
  await chooseInSheet(page, '18:10', 'كلمة بكلمة');
  await expect(page).toHaveURL(/\/words\/18\?ayah=10$/);
  await expect(page.getByTestId('word')).toHaveCount(16);
});
