import { expect, seed, test } from './support/app';

const reading = (count) => ({ pages: Array.from({ length: count }, (_, at) => at + 1), ayahsRead: count });
const described = (within, name) => within.getByRole('img', { name, exact: true });

// West of Greenwich, a date read as UTC would fall a day early.
test.use({ timezoneId: 'America/Los_Angeles' });

test.beforeEach(async ({ page }) => {
  await page.clock.setFixedTime('2027-01-02T12:00:00-08:00');
  await seed(page, {
    'log/prayers/2026-12': { '2026-12-31': ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] },
    'log/reading/2026-12': { '2026-12-31': reading(6) },
    'log/reading/2027-01': { '2027-01-01': reading(4), '2027-01-02': reading(5) },
  });
  await page.goto('/stats');
});

test('the charts, heatmap and streak show the logs, in text too', async ({ page }) => {
  const chart = page.getByTestId('chart-pages');
  await expect(chart.locator('canvas')).toBeVisible();
  await expect(described(chart, 'الجمعة ١ يناير، ٤ من ٤')).toBeVisible();
  await expect(page.getByTestId('chart-tasbih')).toContainText('لا تسبيح مسجّل');
  await page.getByRole('radio', { name: 'أسبوعي' }).click();
  await expect(described(chart, 'أسبوع ٢٦ ديسمبر، ١٠ من ٢٨')).toBeVisible();

  await expect(page.getByTestId('streak')).toContainText('٣ أيام');
  await expect(described(page, '١ يناير، تحقق هدف واحد')).toBeVisible();
  await page.getByRole('button', { name: 'الشهر السابق' }).click();
  await expect(described(page, '٣١ ديسمبر، تحقق هدفان')).toBeVisible();
});

test('a goal is refused outside its range, taken in either kind of digit, and leaves past days', async ({ page }) => {
  const goal = page.getByTestId('goal-pages');
  async function type(text) {
    await page.getByRole('textbox').fill(text);
    await page.getByRole('button', { name: 'حفظ' }).click();
  }

  await goal.getByRole('button').click();
  for (const refused of ['0', '٦٠٥', '2.5', '']) {
    await type(refused);
    await expect(page.getByRole('alert')).toHaveText('اكتب عددًا صحيحًا من ١ إلى ٦٠٤.');
    await expect(page.getByRole('textbox')).toHaveValue(refused);
  }
  await type('604');
  await expect(goal).toContainText('٦٠٤ صفحات');
  await goal.getByRole('button').click();
  await type('٢٠');
  await expect(goal).toContainText('٥ من ٢٠');

  await expect(described(page, '٢ يناير، لم يتحقق هدف')).toBeVisible();
  await expect(described(page, '١ يناير، تحقق هدف واحد')).toBeVisible();
  await expect(page.getByTestId('streak')).toContainText('يومان');
});

test('the streak and the weeks reach into months that launch did not read', async ({ page }) => {
  await page.evaluate((day) => {
    for (let ago = 1; ago <= 400; ago++) {
      const date = new Date(Date.UTC(2027, 0, 1 - ago)).toISOString().slice(0, 10);
      const key = `0/log/reading/${date.slice(0, 7)}`;
      const days = JSON.parse(localStorage.getItem(key))?.data;
      localStorage.setItem(key, JSON.stringify({ v: 1, data: { ...days, [date]: day } }));
    }
  }, reading(4));
  await page.reload();
  await expect(page.getByTestId('streak')).toContainText('٤٠٢');
  await page.getByRole('radio', { name: 'أسبوعي' }).click();
  await expect(described(page.getByTestId('chart-pages'), 'أسبوع ٥ ديسمبر، ٢٨ من ٢٨')).toBeVisible();
});
