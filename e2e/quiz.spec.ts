import { readFileSync } from 'node:fs';
import { expect, saved, test } from './support/app';
import { expectUsable, heading, press } from './support/learning';

const NUMBERS = ['٠', '١', '٢', '٣', '٤', '٥', '٦', '٧', '٨', '٩', '١٠'];
const RESULTS = 'log/quiz/2027-01';

test.beforeEach(({ page }) => page.clock.setFixedTime('2027-01-06T09:00:00Z'));

/** Answers `count` questions, each with the option that `choose` picks. */
async function answer(page, count, choose = () => 0) {
  for (let at = 0; at < count; at++) {
    await expect(page.getByText(`السؤال ${NUMBERS[at + 1]} من ١٠`)).toBeVisible();
    const options = page.getByTestId('option');
    await expect(options).toHaveCount(4);
    const asked = await page.getByTestId('question').textContent();
    await options.nth(choose(asked, await options.allTextContents(), at)).click();
    await press(page, at < 9 ? /^التالي$/ : 'اعرض النتيجة');
  }
}

test('acceptance 8: a finished easy quiz shows its score and every right answer, and is saved', async ({ page }) => {
  const bank = JSON.parse(readFileSync('assets/content/quiz_fiqh_easy.content', 'utf8'));
  const rightAnswers = [];
  await page.goto('/quiz');
  await page.getByRole('radio', { name: 'الفقه' }).click();
  await page.getByRole('radio', { name: 'سهل' }).click();
  await press(page, 'ابدأ المسابقة');
  await expect(page.getByRole('button', { name: 'التالي' })).toBeDisabled();

  await answer(page, 10, (asked, options, at) => {
    const question = bank.find(({ prompt, passage }) => prompt + (passage?.text ?? '') === asked);
    rightAnswers.push(question.options[question.correctIndex]);
    return options.findIndex((option) => (option === rightAnswers[at]) === at < 7);
  });

  await expect(page.getByTestId('score')).toHaveText('٧ من ١٠');
  await expect(page.getByTestId('right-answer')).toHaveText(rightAnswers);
  await expect(page.getByText('إجابتك')).toHaveCount(3);
  await expectUsable(page);
  expect(await saved(page, RESULTS)).toEqual({
    '2027-01-06': [expect.objectContaining({ subject: 'fiqh', level: 'easy', score: 7, total: 10 })],
  });

  await page.goto('/quiz');
  await expect(page.getByText('٧ من ١٠')).toBeVisible();
});

test('a quiz that is left at its last question is not saved', async ({ page }) => {
  await page.goto('/quiz/history/hard');
  await answer(page, 9);
  await press(page, 'رجوع');
  await expect(heading(page, 'المسابقة')).toBeVisible();
  expect(await saved(page, RESULTS)).toBeUndefined();
});

test('the shortest surah gives ten questions, and a review that opens the reader', async ({ page }) => {
  await page.goto('/learn');
  await press(page, 'اختبار الحفظ');
  await page.getByRole('textbox').fill('الكوثر');
  await press(page, 'سورة الكوثر');
  await expect(page.getByTestId('option').first()).toHaveCSS('font-family', /Quran/);
  await answer(page, 10);
  await expect(page.getByTestId('review')).toHaveCount(10);
  await page.getByRole('link', { name: 'الكوثر: ٢' }).first().click();
  await expect(page).toHaveURL('/quran/108?ayah=2');
  await page.goBack();
  await expect(page.getByTestId('score')).toBeVisible();
});

test('the whole Quran can be tested by naming surahs, and then again', async ({ page }) => {
  await page.goto('/memorise');
  await page.getByRole('radio', { name: 'اسم السورة' }).click();
  await press(page, 'ابدأ الاختبار');
  await answer(page, 10);
  await expect(page.getByText('في أي سورة وردت هذه الآية؟')).toHaveCount(10);
  await press(page, 'أسئلة جديدة');
  await answer(page, 1);
});
