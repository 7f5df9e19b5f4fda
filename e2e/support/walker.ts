import { seededRandom } from '../../scripts/content/quiz/bank';
import { controlsOn } from './controls';

const TYPED = [
  'الصبر',
  'الرحمن الرحيم',
  'القاهرة',
  'الكهف ١٠',
  '2:255',
  '٣٣',
  '604',
  '0',
  '-1',
  ' ',
  '(*[\\',
  'a😀',
  'ا'.repeat(300),
];
const LEAVES = /^(رجوع|إغلاق)$/;

/** Takes seeded random steps. The seed fixes the choices; what is on screen for each also depends on timing. */
export function createWalker(page, seed) {
  const random = seededRandom(seed);
  const oneOf = (items) => items[Math.floor(random() * items.length)];
  const tapped = new Set();
  let offline = false;

  function weighted(items, weightOf) {
    let left = random() * items.reduce((sum, item) => sum + weightOf(item), 0);
    return items.find((item) => (left -= weightOf(item)) < 0);
  }

  async function setOffline(wanted) {
    if (offline !== wanted) await page.context().setOffline(wanted);
    offline = wanted;
  }

  /** A browser cannot fetch the app itself while offline. */
  async function launch(navigate) {
    await setOffline(false);
    await navigate();
  }

  // New controls come first and the ways out last, so that a walk goes deep.
  function appeal({ role, name }, controls) {
    if (role === 'tab' || LEAVES.test(name)) return 0.25;
    if (role === 'ayah') return 4 / controls.filter((each) => each.role === role).length;
    return tapped.has(name) ? 1 : 3;
  }

  async function hold(x, y) {
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.clock.runFor(700);
    await page.mouse.up();
  }

  async function tap() {
    if (random() < 0.2) {
      await page.mouse.move(195, 500);
      await page.mouse.wheel(0, oneOf([-4000, -600, 400, 700, 5000]));
      await page.waitForTimeout(50);
    }
    // Long enough for a page to count as read.
    if (random() < 0.05) await page.clock.fastForward(11_000);

    const controls = await controlsOn(page, random() < 0.8);
    const { role, name, x, y } = weighted(controls, (control) => appeal(control, controls));
    tapped.add(name);
    if (role === 'ayah' && random() < 0.6) await hold(x, y);
    else await page.mouse.click(x, y, { clickCount: random() < 0.1 ? 2 : 1 });
    if (role !== 'field') return `${role} ${name}`;

    const text = oneOf(TYPED);
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.insertText(text);
    if (random() < 0.3) await page.keyboard.press('Enter');
    return `${role} ${name} ← ${text.slice(0, 20)}`;
  }

  async function back() {
    const previous = await page.evaluate(() => navigation.entries()[navigation.currentEntry.index - 1]?.sameDocument);
    if (previous === undefined) await page.keyboard.press('Escape');
    else if (previous) await page.goBack();
    else await launch(() => page.goBack());
  }

  const STEPS = [
    { kind: 'tap', share: () => 86, take: tap },
    { kind: 'back', share: () => 9, take: back },
    { kind: 'reload', share: () => 2, take: () => launch(() => page.reload()).then(() => undefined) },
    { kind: 'offline', share: () => (offline ? 15 : 3), take: () => setOffline(!offline) },
  ];

  return {
    open: (address) => launch(() => page.goto(address)),
    /** Takes a step of this kind, or of any. `tapped` describes the control if it was a tap. */
    async step(wanted) {
      const { kind, take } = STEPS.find((each) => each.kind === wanted) ?? weighted(STEPS, ({ share }) => share());
      return { kind, tapped: await take() };
    },
  };
}
