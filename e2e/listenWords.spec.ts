import { existsSync } from 'node:fs';
import { seed } from './support/app';
import { button, expect, playAyah, test } from './support/listening';

const transport = (page, name) => button(page.getByTestId('transport'), name);

/** Notes each word that is highlighted, by its gloss, with the audio's position at that moment. */
async function recordHighlights(page) {
  await page.addInitScript(() => {
    window.highlights = [];
    new MutationObserver(() => {
      const gloss = document
        .querySelector('[data-testid=recited-word]')
        ?.lastChild.textContent.replaceAll('\u200e', '');
      const position = window.audioProbe.elements.find(({ paused }) => !paused)?.currentTime;
      if (gloss && gloss !== window.highlights.at(-1)?.gloss) window.highlights.push({ gloss, position });
    }).observe(document, { subtree: true, attributes: true, childList: true });
  });
  return () => page.evaluate(() => window.highlights);
}

test('an ayah is shown as words, with meanings, glosses and its tafsir', async ({ page }) => {
  await page.goto('/words/2?ayah=2');
  await expect(page.getByTestId('word')).toHaveCount(7);
  const phrase = page.getByTestId('phrase').filter({ hasText: 'doubt' });
  await expect(phrase.getByTestId('word')).toHaveCount(2);
  await expect(phrase.getByTestId('meaning')).toHaveText('لا شك');
  await expect(page.getByTestId('tafsir')).toContainText('القرآن');
});

test('previous and next cross surahs, and stop at the ends of the Quran', async ({ page }) => {
  await page.goto('/words/1?ayah=7');
  await transport(page, 'التالي').click();
  await expect(page).toHaveURL(/\/words\/2\?ayah=1$/);
  await expect(page.getByTestId('word')).toHaveCount(1);
  await transport(page, 'السابق').click();
  await expect(page.getByRole('heading', { name: 'الفاتحة: ٧' })).toBeVisible();

  await page.goto('/words/1');
  await expect(transport(page, 'السابق')).toBeDisabled();
  await page.goto('/words/114?ayah=6');
  await expect(transport(page, 'التالي')).toBeDisabled();
});

test('the highlight follows the published timings, and pausing clears it', async ({ page, audio }) => {
  test.skip(!existsSync('assets/content/timings_alafasy_128kbps.content'), 'This build has no word timings.');
  const highlights = await recordHighlights(page);
  await playAyah(page, 1, 1);
  // Spread over this minute-long file, the last word would start after 40 seconds. Published, it starts at 2.46.
  await expect(page.getByTestId('recited-word')).toContainText('Merciful');
  const { position } = (await highlights()).at(-1);
  expect(position).toBeGreaterThanOrEqual(2.46);
  expect(position).toBeLessThan(30);
  await expect(page.getByText('تقريبي')).toHaveCount(0);

  await transport(page, 'إيقاف مؤقت').click();
  await expect(page.getByTestId('recited-word')).toHaveCount(0);
  expect(await audio.sounding()).toEqual([]);
});

test('without timings the highlight is spread over the ayah, and says so', async ({ page, host, audio }) => {
  host.answer = (address) => ({ seconds: address.endsWith('112002.mp3') ? 6 : 60 });
  await seed(page, { listening: { preferredReciterId: 'sudais', favourites: [] } });
  const highlights = await recordHighlights(page);
  await playAyah(page, 112, 2);
  await expect(page.getByRole('note')).toContainText('تقريبي');
  await audio.expectHeard(['الإخلاص، الآية ٢', 'الإخلاص، الآية ٣']);
  await expect(page).toHaveURL(/\/words\/112\?ayah=3$/);

  // الله has four of the ayah's nine letters.
  const [first, second] = await highlights();
  expect(first.gloss).toContain('Allah');
  expect(second.position).toBeGreaterThanOrEqual((6 * 4) / 9);
});

test('next takes a running recitation along', async ({ page, audio }) => {
  await playAyah(page, 18, 10);
  await audio.expectPlaying();
  await transport(page, 'التالي').click();
  await audio.expectHeard(['الكهف، الآية ١٠', 'الكهف، الآية ١١']);
  await expect(page.getByRole('heading', { name: 'الكهف: ١١' })).toBeVisible();
});

test('in a long ayah the recited word is kept in view', async ({ page, host }) => {
  host.answer = () => ({ seconds: 30 });
  await seed(page, { listening: { preferredReciterId: 'sudais', favourites: [] } });
  await playAyah(page, 2, 255);
  await expect(page.getByTestId('word').last()).not.toBeInViewport();
  await expect(page.getByTestId('recited-word').filter({ hasText: 'Seat' })).toBeInViewport({ timeout: 40_000 });
});

test('More opens word by word at the last reading position', async ({ page }) => {
  await page.goto('/quran/18?ayah=10');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('updatedAt');
  await page.goto('/more');
  await page.getByRole('button', { name: 'كلمة بكلمة' }).click();
  await expect(page).toHaveURL('/words/18?ayah=10');
});
