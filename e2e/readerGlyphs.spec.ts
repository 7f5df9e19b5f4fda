import { expect, test } from './support/app';
import { open, seedSettings, source } from './support/reader';

// Ayat that other apps have drawn with blobs, boxes, split ornaments or clipped letters, and two whose ink overhangs most.
const HARD_AYAT = '1:2 2:5 2:10 2:72 2:127 2:219 11:41 12:11 17:7 21:88 26:227 41:44 7:206 53:62';

/** Each word's text, and where the browser puts its ink. */
function measureWords(words) {
  const canvas = document.createElement('canvas').getContext('2d');
  return words.map((word) => {
    const range = document.createRange();
    range.selectNodeContents(word);
    const drawn = range.getBoundingClientRect();
    const box = word.getBoundingClientRect();
    const { fontSize, fontFamily } = getComputedStyle(word);
    Object.assign(canvas, { font: `${fontSize} ${fontFamily}`, direction: 'rtl', textAlign: 'left' });
    const ink = canvas.measureText(word.textContent);
    const baseline = drawn.top + ink.fontBoundingBoxAscent;
    const digits = /[٠-٩]+$/.exec(word.textContent);
    if (digits) range.setStart(word.firstChild, digits.index);
    return {
      text: word.textContent,
      room: Math.min(
        drawn.left - ink.actualBoundingBoxLeft - Math.max(0, box.left),
        Math.min(innerWidth, box.right) - drawn.left - ink.actualBoundingBoxRight,
        baseline - ink.actualBoundingBoxAscent - box.top,
        box.bottom - baseline - ink.actualBoundingBoxDescent,
      ),
      wrapped: drawn.height > 2 * parseFloat(fontSize),
      ornaments: digits ? range.getBoundingClientRect().width / canvas.measureText('١').width : 0,
    };
  });
}

/** The fonts that the browser really took glyphs from. */
async function fontsDrawing(page, selector) {
  const session = await page.context().newCDPSession(page);
  await session.send('DOM.enable');
  await session.send('CSS.enable');
  const { root } = await session.send('DOM.getDocument');
  const { nodeIds } = await session.send('DOM.querySelectorAll', { nodeId: root.nodeId, selector });
  const used = await Promise.all(nodeIds.map((nodeId) => session.send('CSS.getPlatformFontsForNode', { nodeId })));
  await session.detach();
  return [...new Set(used.flatMap(({ fonts }) => fonts.map(({ familyName }) => familyName)))];
}

for (const [quranFontPt, width] of [
  [18, 390],
  [40, 320],
]) {
  test(`at ${quranFontPt} pt, hard ayat are drawn whole, in the Quran font alone, with nothing clipped`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height: 1800 });
    await seedSettings(page, { quranFontPt });
    for (const [surah, number] of HARD_AYAT.split(' ').map((ref) => ref.split(':').map(Number))) {
      await open(page, surah, number);
      const selector = `[data-testid=ayah-${surah}-${number}] > span`;
      const words = await page.locator(selector).evaluateAll(measureWords);

      const drawn = words.map(({ text }) => text).join(' ');
      expect(drawn.split(/\s/)).toEqual([...source.text(surah, number).split(/\s/), number.toLocaleString('ar-EG')]);
      expect(await fontsDrawing(page, selector)).toEqual([expect.stringMatching(/HAFS/i)]);
      expect(words.filter(({ room, wrapped }) => room < 0 || wrapped)).toEqual([]);
      expect(words.at(-1).ornaments).toBeCloseTo(1, 1);
    }
  });
}
