import { expect, test } from './support';

/** Follows the main button from the plan to the score of one piece of work. */
async function doNextWork(app) {
  const leadsOn = app.button(
    /^(Start|Continue|Next word|Mid-topic quiz|End quiz|Take the theory quiz)$/,
  );
  while (!(await app.questions.first().isVisible())) {
    await leadsOn.click();
    await leadsOn.or(app.questions).first().waitFor();
  }
  await app.finishRun();
  await app.tap('Done');
  if (await app.heading('Vocabulary').isVisible()) await app.tap('Back');
  await expect(app.heading('Milestone plan')).toBeVisible();
}

async function finishPlan(app) {
  await expect(app.button(/^Checkpoint test/)).toBeDisabled();
  while (await app.button('Continue').isVisible()) await doNextWork(app);
  await expect(app.text('100% done')).toBeVisible();
  await app.tap('Take the checkpoint');
  await app.tap('Start');
}

test('a new learner goes from sign-up to the second milestone', async ({ app }) => {
  test.setTimeout(420_000);
  await app.signUp();
  await app.tap('Start');
  expect(await app.answerAll((number) => number % 2 === 0)).toHaveLength(40);
  await app.submitTest();
  await expect(app.score).toHaveText('450');
  await app.tap('Continue');
  await app.saveTarget(' 600 ');

  await app.tap(/^Milestone 1 of 4 450 → 475/);
  await finishPlan(app);
  const failed = await app.answerAll((number) => number % 4 === 0);
  await app.submitTest();
  await expect(app.heading(/short of 475/)).toBeVisible();
  await expect(app.section('Weak parts').getByText(/^Part \d/)).toHaveCount(2);
  await expect(app.button('Review answers')).toBeHidden();

  await app.tap('Go to the extra sets');
  await expect(app.section('Extra sets').getByRole('button')).toHaveCount(2);
  await expect(app.section('Vocabulary topics')).toContainText('Done');
  await finishPlan(app);
  const passed = await app.answerAll();
  expect(passed.filter((id) => !failed.includes(id))).toHaveLength(60);
  await app.submitTest();

  await app.tap('See your roadmap');
  await app.tap('Back');
  await expect(app.button(/^Milestone 2 of 4 475 → 500.*0% done/)).toBeVisible();
});
