import { button, expect, miniPlayer, openPlayer, playAyah, playSurah, test } from './support/listening';

const SHORT = { seconds: 0.6 };
const repeat = (page, name) => page.getByRole('radio', { name, exact: true }).click();

/** Starts on a long file, so that the repeat mode is set before anything ends. */
async function repeatFromAyah(page, host, [surah, ayah], mode) {
  await playAyah(page, surah, ayah);
  await openPlayer(page);
  await expect.poll(() => host.requested.length).toBe(2);
  host.answer = () => SHORT;
  await repeat(page, mode);
}

async function seekTo(page, share) {
  const slider = page.getByRole('slider', { name: 'موضع التلاوة' });
  await expect(slider).toBeEnabled();
  const { width, height } = await slider.boundingBox();
  // It runs from right to left, and stops half a thumb short of each end.
  await slider.click({ position: { x: 10 + (width - 20) * (1 - share), y: height / 2 } });
}

test('a surah plays, pauses and resumes, with its titles given to the lock screen', async ({ page, host, audio }) => {
  await playSurah(page, 18);
  await audio.expectPlaying();
  expect(host.requested[0]).toBe('https://server8.mp3quran.net/afs/018.mp3');
  expect(await page.evaluate(() => navigator.mediaSession.metadata.artist)).toBe('مشاري العفاسي');
  expect(await audio.titles()).toEqual(['سورة الكهف']);

  await button(miniPlayer(page), 'إيقاف مؤقت').click();
  expect(await audio.sounding()).toEqual([]);
  await button(miniPlayer(page), 'تشغيل').click();
  await audio.expectPlaying();

  await button(miniPlayer(page), 'إنهاء الاستماع').click();
  await expect(miniPlayer(page)).toHaveCount(0);
  expect(await audio.sounding()).toEqual([]);
});

test('the mini player stays on every screen, under its content', async ({ page, audio }) => {
  await playSurah(page, 18);
  await button(page, 'رجوع').click();
  for (const tab of ['القرآن', 'الأذكار', 'المزيد', 'الاستماع']) {
    await page.getByRole('tab', { name: tab }).click();
    const bar = await miniPlayer(page).boundingBox();
    const content = await page.getByRole('main').last().boundingBox();
    expect(content.y + content.height).toBeLessThanOrEqual(bar.y);
  }
  await audio.expectPlaying();
  await openPlayer(page);
  await expect(miniPlayer(page)).toHaveCount(0);
});

test('seeking, next and previous', async ({ page, audio }) => {
  await playSurah(page, 18);
  await openPlayer(page);
  await audio.expectPlaying();
  await button(page, 'إيقاف مؤقت').click();
  await seekTo(page, 0.75);
  await expect(page.getByTestId('elapsed')).toHaveText('٠:٤٥');
  await button(page, 'تشغيل').click();
  await audio.expectPlaying(45);

  await button(page, 'التالي').click();
  await audio.expectHeard(['سورة الكهف', 'سورة مريم']);
  await button(page, 'السابق').click();
  await audio.expectHeard(['سورة الكهف', 'سورة مريم', 'سورة الكهف']);
  await audio.expectPlaying();
});

test('surahs follow one another, and the last one ends the recitation', async ({ page, host, audio }) => {
  host.answer = () => SHORT;
  await playSurah(page, 113);
  await audio.expectHeard(['سورة الفلق', 'سورة الناس']);
  await button(miniPlayer(page), 'تشغيل').click();
  await audio.expectHeard(['سورة الفلق', 'سورة الناس', 'سورة الناس']);
});

test('ayat advance into the next surah through its basmala', async ({ page, host, audio }) => {
  host.answer = () => SHORT;
  await playAyah(page, 112, 4);
  await audio.expectHeard(['الإخلاص، الآية ٤', 'الفلق، البسملة', 'الفلق، الآية ١', 'الفلق، الآية ٢']);
  const files = [...new Set(host.requested)].slice(0, 4).map((address) => address.slice(-10));
  expect(files).toEqual(['112004.mp3', '001001.mp3', '113001.mp3', '113002.mp3']);
});

test('the next ayah is fetched ahead, and plays with no further request', async ({ page, host, audio }) => {
  const next = 'https://everyayah.com/data/Alafasy_128kbps/055002.mp3';
  const fetched = page.waitForEvent('requestfinished', (request) => request.redirectedFrom()?.url() === next);
  await playAyah(page, 55, 1);
  await openPlayer(page);
  await button(page, 'التالي').click();
  await fetched;
  await audio.expectPlaying(1);
  await button(page, 'التالي').click();
  await expect.poll(audio.titles).toContain('الرحمن، الآية ٢');
  expect(host.requested.filter((address) => address === next)).toHaveLength(1);
});

test('a surah plays ayah by ayah to its end while the page is hidden and its timers are stopped', async ({
  page,
  host,
  audio,
}) => {
  host.answer = () => SHORT;
  await page.goto('/words/108?ayah=1');
  await page.getByTestId('word').first().waitFor();
  // As on a locked Android phone.
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
    window.setInterval = () => 0;
  });
  await button(page, 'استمع إلى الآية').click();
  await audio.expectHeard([
    'الكوثر، البسملة',
    'الكوثر، الآية ١',
    'الكوثر، الآية ٢',
    'الكوثر، الآية ٣',
    'الكافرون، البسملة',
  ]);
});

test('repeating the ayah', async ({ page, host, audio }) => {
  await repeatFromAyah(page, host, [108, 2], 'الآية');
  await seekTo(page, 0.99);
  await audio.expectHeard(Array(3).fill('الكوثر، الآية ٢'));
  await repeat(page, 'بلا تكرار');
  await expect.poll(audio.titles).toContain('الكوثر، الآية ٣');
});

test('repeating the surah, ayah by ayah', async ({ page, host, audio }) => {
  await repeatFromAyah(page, host, [108, 3], 'السورة');
  await seekTo(page, 0.99);
  await audio.expectHeard(['الكوثر، الآية ٣', 'الكوثر، البسملة']);
});

test('a surah in one file repeats whole, and can be switched to single ayat', async ({ page, host, audio }) => {
  await playSurah(page, 108);
  await openPlayer(page);
  await audio.expectPlaying();
  await repeat(page, 'السورة');
  await seekTo(page, 0.99);
  await audio.expectHeard(['سورة الكوثر', 'سورة الكوثر']);

  await button(page, 'استمع آية بآية').click();
  await expect(page.getByRole('radio', { name: 'الآية', exact: true })).toBeVisible();
  await expect.poll(() => host.requested).toContain('https://everyayah.com/data/Alafasy_128kbps/001001.mp3');
});

test('a slow earlier choice never takes over', async ({ page, host, audio }) => {
  let answerLate;
  const late = new Promise((resolve) => (answerLate = resolve));
  await page.route(/001\.mp3$/, (route) => late.then(() => route.fallback()));
  await page.goto('/listen/reciter/alafasy');
  await page.getByTestId('listen-surah-1').click();
  await page.getByTestId('listen-surah-2').click();
  await audio.expectPlaying();
  answerLate();
  await audio.expectPlaying(2);
  expect(await audio.titles()).toEqual(['سورة البقرة']);
  expect(host.requested).toContain('https://server8.mp3quran.net/afs/002.mp3');
});

test('the player with nothing to play leads to the reciters', async ({ page }) => {
  await page.goto('/player');
  await button(page, 'إلى الاستماع').click();
  await expect(page.getByTestId('reciter-alafasy')).toBeVisible();
});
