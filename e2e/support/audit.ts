import AxeBuilder from '@axe-core/playwright';

export async function seriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Shown or spoken lines with a Latin digit. Isolated left-to-right runs, such as licence names, may have them. */
export async function latinDigits(page) {
  const lines = await page
    .locator('#root')
    .evaluate((root) => [
      ...root.innerText.split('\n'),
      ...['aria-label', 'aria-valuetext', 'placeholder', 'value'].flatMap((name) =>
        [...root.querySelectorAll(`[${name}]`)].map((element) => element.getAttribute(name)),
      ),
    ]);
  return lines.filter((line) => /[0-9]/.test(line.replace(/\u2066[^\u2069]*\u2069/g, '')));
}

/** What pans, is cut off at a side, or breaks inside an Arabic word. The app clips, so its width alone proves little. */
export function sidewaysOverflow(page) {
  return page.evaluate(() => {
    const faults = [];
    const ancestry = (element) => (element ? [element, ...ancestry(element.parentElement)] : []);
    const pans = (element) => /auto|scroll/.test(getComputedStyle(element).overflowX);
    const clips = (element) => getComputedStyle(element).overflowX !== 'visible';
    const shortens = (element) => getComputedStyle(element).textOverflow === 'ellipsis';

    function checkSides(element, box, name) {
      const around = ancestry(element);
      if (box.width === 0 || around.some((each) => pans(each) || shortens(each))) return;
      const frames = around.filter(clips).map((each) => each.getBoundingClientRect());
      const cut = ({ left, right }) => box.left < left - 1 || box.right > right + 1;
      if ([{ left: 0, right: innerWidth }, ...frames].some(cut)) faults.push(`cut off: ${name}`);
    }

    const range = new Range();
    const texts = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
    for (let text = texts.nextNode(); text; text = texts.nextNode()) {
      range.selectNodeContents(text);
      checkSides(text.parentElement, range.getBoundingClientRect(), text.data);
      for (const { 0: word, index } of text.data.matchAll(/[ء-٩ٱ]+/g)) {
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) faults.push(`broken: ${word}`);
      }
    }
    for (const control of document.querySelectorAll('button, input, canvas, [tabindex="0"]')) {
      checkSides(control.parentElement, control.getBoundingClientRect(), control.ariaLabel ?? control.innerText);
    }
    if (document.documentElement.scrollWidth > innerWidth && !clips(document.body)) faults.push('the page pans');
    return faults;
  });
}
