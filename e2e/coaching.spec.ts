import { liveEstimate } from '@/domain/accuracy';
import { isoDateOf } from '@/domain/calendar';
import { todayOf } from '@/domain/learner';
import { ability } from '@/scripts/learners/answers';
import { STORIES } from '@/scripts/learners/stories';
import { expect, test } from './support';

const planDoneAt = (placement, practice) => ({
  daysAgo: 1,
  async play(learner) {
    await learner.sit({ kind: 'placement' }, ability(placement));
    await learner.setTarget(900);
    await learner.finishPlan(ability(practice));
  },
});

for (const [story, weak, strong, parts] of [
  [
    'weak-listening',
    'listening',
    'reading',
    [
      /^Part 3.*2 of 6 right; 39 questions in the exam; your most room/,
      /^Part 4.*1 of 3 right; 30 q/,
    ],
  ],
  [
    'weak-reading',
    'reading',
    'listening',
    [
      /^Part 7.*2 of 5 right; 54 questions in the exam; your most room/,
      /^Part 5.*4 of 11 right; 30 q/,
    ],
  ],
]) {
  test(`a learner weak in ${weak} gets their own estimate, plan and reasons`, async ({
    app,
    page,
  }) => {
    const estimate = liveEstimate(await app.signInAs(STORIES[story]));
    expect(estimate[weak]).toBeLessThan(estimate[strong] - 100);
    const range = `80% range: ${estimate.low}–${estimate.high}`;
    await expect(app.text(range)).toBeVisible();
    await expect(app.text(`Listening ${estimate.listening}`)).toBeVisible();
    await app.tap('Roadmap');
    await expect(page).toHaveURL('/roadmap');
    await expect(app.text(range)).toBeVisible();
    await app.tap(/^Milestone 1/);
    const items = app.section('Exam parts').getByRole('button');
    await expect(items).toHaveCount(2);
    for (const [index, name] of parts.entries())
      await expect(items.nth(index)).toHaveAccessibleName(name);
  });
}

test('with too few answers there is no estimate, and the plan says so', async ({ app }) => {
  await app.signInAs();
  await expect(app.text('Too few answers to tell yet.')).toBeVisible();
  await app.tap(/^Milestone 1/);
  await expect(app.section('Exam parts').getByRole('button')).toContainText([
    /Part 5.*No answers/,
    /Part 7/,
    /Part 2/,
  ]);
});

test('a learner who is not ready gets advice and fresh work, but no lock', async ({ app }) => {
  await app.signInAs(planDoneAt(0.7, 0.2));
  await expect(app.button(/was too high.*Retake placement/)).toBeVisible();
  await expect(app.section("Today's tasks")).toContainText('Optional');
  await expect(app.section("Today's tasks")).not.toContainText('Checkpoint');
  await app.tap('Checkpoint test');
  await expect(app.text('Not ready yet')).toBeVisible();
  await expect(app.text('More of Part 7 and Part 3 would help most')).toBeVisible();
  await app.tap('Start');
  await app.submitTest();
  await expect(app.text('Your earlier answers bear this out')).toBeVisible();
});

test('a ready learner is dealt the checkpoint', async ({ app }) => {
  await app.signInAs(planDoneAt(0.4, 0.9));
  await expect(app.button(/could shorten your roadmap/)).toBeVisible();
  await app.tap('Continue');
  await expect(app.text('You look ready')).toBeVisible();
});

test("today's tasks stay put, tick off and offer the next", async ({ app }) => {
  await app.signInAs();
  const tasks = app.section("Today's tasks").getByRole('button', { name: /(\d min|Done)$/ });
  await expect(tasks).toContainText(['Part 5', 'Office Life', 'Lesson and theory quiz']);
  const count = await tasks.count();
  await tasks.first().click();
  await app.finishRun();
  await expect(app.text(/Your pace: \d+ s a question. The exam allows about 20 s/)).toBeVisible();
  await app.tap('Next task');
  await expect(app.text('0 of 12 words viewed')).toBeVisible();
  await app.tap('Back');
  await expect(tasks).toContainText([/Part 5.*Done/, /Office Life.*5 min/]);
  await expect(tasks).toHaveCount(count);
});

test('daily minutes and an exam date shape the day and the dates, on every device', async ({
  app,
  page,
  anotherDevice,
}) => {
  const learner = await app.signInAs();
  const tasks = app.section("Today's tasks").getByRole('button');
  const shortDay = await tasks.count();
  await app.tap('Roadmap');
  const lastDate = async () =>
    Date.parse((await app.text('Plan done by').last().innerText()).slice(13));
  const slowFinish = await lastDate();

  await app.tap(/^20 min a day/);
  await page.getByLabel('Choose a date').fill('2020-01-01');
  await expect(page.getByRole('alert')).toContainText('Choose a date from');
  await page.getByLabel('Choose a date').fill(isoDateOf(todayOf(learner) + 25));
  await expect(app.text(/needs \d\d min a day, which is more than your pace/)).toBeVisible();
  const saved = page.waitForResponse((response) => response.request().postData()?.includes('"60"'));
  await page.getByRole('radio', { name: '60 min' }).click();
  await app.tap('Done');
  await expect(app.text('your pace is enough')).toBeVisible();
  expect(await lastDate()).toBeLessThan(slowFinish);
  await app.tap('Back');
  await expect.poll(() => tasks.count()).toBeGreaterThan(shortDay);

  expect((await saved).ok()).toBe(true);
  const other = await anotherDevice();
  await other.signIn(learner.email);
  await expect(other.button('60 min a day')).toBeVisible();
});

test('after days away, word review is one short task', async ({ app }) => {
  await app.signInAs({ ...planDoneAt(0.5, 1), daysAgo: 4 });
  await app.tap(/^Word review 15 words/);
  expect(await app.finishRun()).toHaveLength(15);
  await app.tap('Done');
  await expect(app.button(/^Word review/)).toContainText('Done');
});

test('words are found in either language, with or without accents', async ({ app, page }) => {
  await app.signInAs();
  await app.tap('Vocabulary');
  await app.tap('Search words');
  for (const typed of [' DEADL', 'hạn chót', 'hạn chót'.normalize('NFD'), 'han chot']) {
    await page.getByRole('textbox').fill('zzz');
    await expect(app.heading('No word matches')).toBeVisible();
    await page.getByRole('textbox').fill(typed);
    await expect(app.button('deadline hạn chót')).toBeVisible();
  }
  await app.tap('deadline hạn chót');
  await expect(app.heading('Word family')).toBeVisible();
});

test('a wrong answer links to its lesson, and stays in the notebook until a later day', async ({
  app,
  page,
}) => {
  await app.signInAs();
  await page.goto('/practice/p5-01');
  await app.answer(app.questions, false);
  await app.tap(/^Lesson: /);
  await expect(app.button('Take the theory quiz')).toBeVisible();
  await page.goto('/mistakes');
  await app.tap(/Part 5.*1 wrong/);
  await app.finishRun();
  await app.tap('Done');
  await expect(app.button(/Part 5.*1 wrong/)).toBeVisible();
});

test("yesterday's mistakes leave the notebook once put right, and do not move the estimate", async ({
  app,
  page,
}) => {
  await app.signInAs(planDoneAt(0.5, 0.9));
  const estimate = await page.getByTestId('estimate').innerText();
  await app.tap(/^Fix your mistakes 4 questions/);
  await app.finishRun();
  await app.tap('Done');
  await expect(app.button(/^Fix your mistakes/)).toContainText('Done');
  await expect(page.getByTestId('estimate')).toHaveText(estimate);
  await page.goto('/mistakes');
  await expect(app.heading('No mistakes to fix')).toBeVisible();
});

test('after answering, a clip has replay, seek, speed and its transcript with the evidence', async ({
  app,
  page,
}) => {
  await app.signInAs();
  await app.listen();
  await page.goto('/practice/p3-01');
  await app.tap('Start');
  await app.clipUnderWay();
  await expect(page.getByRole('slider')).toBeHidden();
  await expect(app.section('Transcript')).toBeHidden();
  await app.answerAll(() => true, 3);
  await expect(app.section('Transcript').getByTestId('evidence').first()).toBeVisible();

  await app.tap('1×');
  await expect.poll(async () => (await app.sound()).speed).toBe(0.75);
  const slider = page.getByRole('slider');
  await slider.click({ position: { x: (await slider.boundingBox()).width * 0.8, y: 22 } });
  await expect
    .poll(async () => (await app.sound()).position, { timeout: 5000 })
    .toBeGreaterThan(20);
  await app.tap('Replay');
  await expect.poll(async () => (await app.sound()).position).toBeLessThan(10);
});

test('a set with replay switched on counts for the plan but not for the estimate', async ({
  app,
  page,
}) => {
  await app.signInAs();
  await app.tap(/^Milestone 1/);
  await app.tap(/^Part 2/);
  await page.getByRole('switch').click();
  await app.tap('Start');
  await expect(page.getByRole('slider')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText(['A', 'B', 'C']);
  await app.finishRun();
  await app.tap('Done');
  await expect(app.button(/^Part 2/)).toContainText('1/2');
  await page.goto('/parts');
  await expect(app.button(/^Part 2/)).toContainText('No answers yet');
});

test('a reading answer marks its evidence, and a reload keeps the place', async ({ app, page }) => {
  await app.signInAs();
  await page.goto('/practice/p7-01');
  await app.questions.waitFor();
  await expect(page.getByTestId('evidence')).toBeHidden();
  await app.answer(app.questions);
  await expect(page.getByTestId('evidence').first()).toBeInViewport();
  await page.reload();
  await expect(app.text('2/10')).toBeVisible();
});

test('Progress shows a month of study, and leads from a weak skill to practice', async ({
  app,
  page,
}) => {
  const { state } = await app.signInAs(STORIES['one-month']);
  await app.tap('Progress');
  const scores = state.questions.tests.map(({ total }) => total);
  expect(scores.length).toBeGreaterThan(1);
  await expect(
    page.getByRole('img', { name: `Test scores: ${scores.join(', ')}. Target: 750.` }),
  ).toBeVisible();
  await expect(app.section('Accuracy by part').getByRole('progressbar')).toHaveCount(7);

  const studyDays = page.getByRole('img', { name: /: \d\d min$/ });
  let counted = await studyDays.count();
  while (await app.button('Previous month').isEnabled()) {
    await app.tap('Previous month');
    counted += await studyDays.count();
  }
  expect(counted).toBe(30);
  await app.section('Weakest skills').getByRole('button', { name: /wrong/ }).first().click();
  await expect(page).toHaveURL(/practice|subtopics/);
});
