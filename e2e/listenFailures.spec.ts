import {
  button,
  expect,
  FAILED_REQUEST,
  miniPlayer,
  openPlayer,
  openSection,
  playAyah,
  playSurah,
  test,
} from './support/listening';

test.use({ expectedErrors: FAILED_REQUEST });

const failure = (page) => page.getByRole('alert').filter({ hasText: 'لا يوجد اتصال' });
const WORKING = () => ({ seconds: 60 });

async function playMorningAdhkar(page) {
  await page.goto('/listen');
  await openSection(page, 'الإذاعة والبث');
  await page.getByRole('textbox').fill('الصباح');
  await page.getByTestId('station-morning').click();
}

test('a 404 says there is no connection, and retry plays', async ({ page, host, audio }) => {
  host.answer = () => 'missing';
  await playSurah(page, 18);
  await expect(failure(page)).toBeVisible();
  host.answer = WORKING;
  await button(miniPlayer(page), 'أعد المحاولة').click();
  await audio.expectPlaying();
  await expect(failure(page)).toHaveCount(0);
});

test('an ayah that fails when fetched ahead is not skipped, and retry fetches it anew', async ({
  page,
  host,
  audio,
}) => {
  host.answer = (address) => (address.endsWith('055003.mp3') ? 'missing' : { seconds: 2 });
  await playAyah(page, 55, 2);
  await expect(failure(page)).toBeVisible();
  host.answer = WORKING;
  await button(miniPlayer(page), 'أعد المحاولة').click();
  await audio.expectHeard(['الرحمن، الآية ٢', 'الرحمن، الآية ٣']);
});

test('a hung stream is stopped after fifteen seconds, and retry plays', async ({ page, host, audio }) => {
  host.answer = () => 'hung';
  await page.clock.install();
  await page.goto('/listen/reciter/alafasy');
  const surah = page.getByTestId('listen-surah-1');
  await surah.hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await surah.dispatchEvent('click');
  await expect.poll(() => host.requested).toHaveLength(1);

  await page.clock.fastForward(14_000);
  await expect(miniPlayer(page)).toContainText('جارٍ التحميل');
  await page.clock.fastForward(1000);
  await expect(failure(page)).toBeVisible();
  expect(await audio.sounding()).toEqual([]);

  host.answer = WORKING;
  await page.clock.resume();
  await button(miniPlayer(page), 'أعد المحاولة').click();
  await audio.expectPlaying();
});

test('after a drop in mid-play, retry carries on from the same place', async ({ page, host, audio }) => {
  host.answer = () => ({ seconds: 60, dropsAt: 8 });
  await playSurah(page, 18);
  await openPlayer(page);
  await audio.expectPlaying(2);
  await expect(failure(page)).toBeVisible({ timeout: 45_000 });
  const elapsed = await page.getByTestId('elapsed').textContent();
  const seconds = '٠١٢٣٤٥٦٧٨'.indexOf(elapsed.at(-1));
  expect(seconds).toBeGreaterThanOrEqual(2);

  host.answer = WORKING;
  await button(page, 'أعد المحاولة').click();
  await audio.expectPlaying(seconds);
  expect(await audio.soughtTo()).toEqual([seconds]);
});

test('a station falls back on its second host', async ({ page, host, audio }) => {
  host.answer = (address) => (address.startsWith('https://backup.') ? 'missing' : WORKING());
  await playMorningAdhkar(page);
  await audio.expectHeard(['أذكار الصباح']);
  expect(host.requested.at(-1)).toBe('https://qurango.net/radio/athkar_sabah');
});

test('a broadcast that ends is a failure', async ({ page, host }) => {
  host.answer = () => ({ seconds: 0.6 });
  await playMorningAdhkar(page);
  await expect(failure(page)).toBeVisible();
});

test('a channel that fails on both hosts can be retried', async ({ page, host }) => {
  host.answer = () => 'missing';
  await page.goto('/listen/live/sunnah-tv');
  await expect(page.getByText('لا يوجد اتصال')).toBeVisible();
  expect(new Set(host.requested.map((address) => new URL(address).host)).size).toBe(2);
  host.answer = WORKING;
  await button(page, 'أعد المحاولة').click();
  await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0);
});

test('a hung channel is stopped', async ({ page, host }) => {
  host.answer = () => 'hung';
  await page.clock.install();
  await page.goto('/listen/live/quran-tv');
  await expect.poll(() => host.requested).toHaveLength(1);
  await page.clock.fastForward(15_000);
  await expect(page.getByText('لا يوجد اتصال')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});
