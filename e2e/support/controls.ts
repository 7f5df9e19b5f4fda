/** Runs in the page: the controls that a finger could reach now, each with a point on it. */
function reachable() {
  const ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'slider', 'link'];
  const selector = [...ROLES.map((role) => `[role=${role}]`), 'input', '[data-testid^=ayah-]'].join();
  return [...document.querySelectorAll(selector)].flatMap((element) => {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    const x = (Math.max(left, 0) + Math.min(right, innerWidth)) / 2;
    const y = (Math.max(top, 0) + Math.min(bottom, innerHeight)) / 2;
    if (right === left || bottom < 0 || top > innerHeight) return [];
    if (document.elementFromPoint(x, y)?.closest(selector) !== element) return [];
    const role = element.getAttribute('role') ?? (element.matches('input') ? 'field' : 'ayah');
    const name = element.getAttribute('aria-label') ?? element.textContent;
    return [{ role, name: name.slice(0, 60), x, y }];
  });
}

/** The controls on screen, once it has any. With `patient`, loading gets a moment to finish first. */
export async function controlsOn(page, patient) {
  const giveUpAt = Date.now() + 30_000;
  const patientUntil = Date.now() + (patient ? 1000 : 0);
  while (Date.now() < giveUpAt) {
    const { controls, loading, crashed } = await page.evaluate(`({
      controls: (${reachable})(),
      loading: [...document.querySelectorAll('[aria-label="جارٍ التحميل"]')].some((each) => each.checkVisibility()),
      crashed: document.body.textContent.includes('حدث خطأ غير متوقع'),
    })`);
    if (crashed) throw new Error('The crash screen is shown');
    if (controls.length > 0 && !(loading && Date.now() < patientUntil)) return controls;
    await page.waitForTimeout(20);
  }
  throw new Error('The screen has nothing to tap');
}
