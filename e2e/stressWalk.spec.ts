import { writeFile } from 'node:fs/promises';
import { seed } from './support/app';
import { controlsOn } from './support/controls';
import { expect, test } from './support/listening';
import { lossesBetween } from './support/losses';
import { dataAsRead, dataIn, entriesOf, RICH_DATA, storedTexts, TODAY } from './support/savedData';
import { createWalker } from './support/walker';

const FIRST_SEED = Number(process.env.STRESS_SEED ?? 1);
const STEPS_A_WALK = 500;

const tapping = (name) => (page) => page.getByRole('button', { name }).first().click();
const holdAyah = (page) => page.getByTestId('ayah-2-255').first().click({ delay: 900, force: true });

/** A walk sets out from each of its starts in turn, so that no area is left to chance. */
const WALKS = {
  'the reader': [
    ['/quran'],
    ['/quran/2?ayah=255', holdAyah],
    ['/quran/18?ayah=10', tapping('خيارات القراءة')],
    ['/quran/page/604'],
    ['/quran/1', tapping('انتقل إلى')],
    ['/sheet/ayah-image?surah=2&ayah=282'],
  ],
  'prayer and settings': [
    ['/'],
    ['/onboarding'],
    ['/prayer'],
    ['/prayer/settings'],
    ['/qibla'],
    ['/settings'],
    ['/about'],
  ],
  'dhikr and listening': [
    ['/adhkar'],
    ['/adhkar/26'],
    ['/tasbih'],
    ['/listen'],
    ['/listen/reciter/husary'],
    ['/listen/live/quran-tv'],
    ['/words/18?ayah=10'],
  ],
  'learning and statistics': [
    ['/more'],
    ['/stats'],
    ['/learn'],
    ['/hadith'],
    ['/quiz'],
    ['/quiz/seerah/easy'],
    ['/memorise'],
  ],
};

test.use({ expectedErrors: /Failed to load resource/, geolocation: { latitude: 59.33, longitude: 18.07 } });

test.beforeEach(async ({ page, context }) => {
  // Close enough to midnight for a walk to cross it.
  await page.clock.install({ time: new Date(`${TODAY}T23:57+03:00`) });
  await seed(page, entriesOf(RICH_DATA));
  await context.grantPermissions(['geolocation']);
  await page.addInitScript(() => (window.open = () => null));
  const notABackup = { name: 'notes.json', mimeType: 'application/json', buffer: Buffer.from('{}') };
  // The walk may have left the screen by then.
  page.on('filechooser', (chooser) => chooser.setFiles(notABackup).catch(() => undefined));
});

Object.entries(WALKS).forEach(([area, starts], at) => {
  test(`${STEPS_A_WALK} random steps from ${area} crash nothing and lose nothing`, async ({ page }, testInfo) => {
    test.setTimeout(600_000);
    const walker = createWalker(page, FIRST_SEED + at);
    const trail = [];
    let before = RICH_DATA;

    try {
      for (let step = 0, started = 0; step < STEPS_A_WALK; step++) {
        const setsOut = step >= (started * STEPS_A_WALK) / starts.length;
        if (setsOut) {
          const [address, enter] = starts[started++];
          await walker.open(address);
          await enter?.(page);
        }
        const from = page.url();
        const { kind, tapped } = await walker.step(setsOut ? 'tap' : undefined);
        trail.push(`${step} ${from} ${kind} ${tapped ?? ''}`);
        await controlsOn(page, false);

        const after = dataIn(await storedTexts(page));
        expect(lossesBetween(before, after, tapped), trail.at(-1)).toEqual([]);
        before = after;
      }
    } finally {
      await writeFile(testInfo.outputPath('steps.txt'), trail.join('\n'));
    }

    await walker.open('/about');
    // The app drops what fails its schemas, so the two agree only if every entry is still sound.
    expect(await dataAsRead(page)).toEqual(dataIn(await storedTexts(page)));
    expect(Object.keys(await storedTexts(page)).filter((key) => key.includes('damaged'))).toEqual([]);
    expect(before).not.toEqual(RICH_DATA);
  });
});
