import { probeAudio } from '../../scripts/listening/audioProbe';
import { standInForStreamHosts } from '../../scripts/listening/streamHost';
import { test as base, expect } from './app';

export { expect };

/** Journeys with real audio: `host` serves it from loopback, and `audio` tells what the browser played. */
export const test = base.extend({
  host: [
    async ({ page }, use) => {
      const host = await standInForStreamHosts(page);
      await use(host);
      await page.close();
      host.close();
    },
    { auto: true },
  ],

  audio: async ({ page }, use) => {
    const probe = await probeAudio(page);
    const titles = async () => (await probe.heard()).map(({ title }) => title);
    await use({
      ...probe,
      titles,
      /** Waits until the first files heard are these, in this order. */
      expectHeard: (expected) =>
        expect.poll(async () => (await titles()).slice(0, expected.length), { timeout: 60_000 }).toEqual(expected),
      /** Waits until a single file is sounding, beyond this position. */
      expectPlaying: (beyond = 0) =>
        expect.poll(async () => (await probe.sounding()).map((position) => position > beyond)).toEqual([true]),
    });
  },
});

export const FAILED_REQUEST = /Failed to load resource/;

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const miniPlayer = (page) => page.getByTestId('mini-player');
export const openSection = (page, name) => page.getByRole('radio', { name }).click();

export async function openPlayer(page) {
  await miniPlayer(page).getByRole('button', { name: 'افتح المشغّل' }).click();
  await expect(page.getByTestId('now-playing')).toBeVisible();
}

export async function playSurah(page, surah, reciter = 'alafasy') {
  await page.goto(`/listen/reciter/${reciter}`);
  await page.getByRole('textbox', { name: 'ابحث عن سورة' }).fill(String(surah));
  await page.getByTestId(`listen-surah-${surah}`).click();
}

export async function playAyah(page, surah, ayah) {
  await page.goto(`/words/${surah}?ayah=${ayah}`);
  await button(page, 'استمع إلى الآية').click();
}
