import { API, expect, MEDIA, test } from './support';

const secondsLeft = async (page) => {
  const [, minutes, seconds] = (await page.getByRole('timer').innerText()).match(/(\d+):(\d+)/);
  return minutes * 60 + Number(seconds);
};

async function startPlacement(app) {
  const learner = await app.signInAs({ daysAgo: 0, play: async () => {} });
  await app.tap('Start');
  await app.questions.waitFor();
  return learner;
}

test('a test killed at question 12 comes back with its answers, place and time', async ({
  app,
  page,
  context,
  watch,
}) => {
  await page.clock.install();
  await startPlacement(app);
  await app.tap('Flag for later');
  await app.answerAll(() => true, 11);
  await app.tap('Next');
  await app.clipUnderWay();
  await page.clock.fastForward('05:00');
  await expect(page.getByRole('timer')).toContainText('14:');
  const before = await secondsLeft(page);
  await page.close();

  const again = watch(await context.newPage());
  await again.page.goto('/');
  await again.tap('Resume');
  await expect(again.text('12/40')).toBeVisible();
  expect(before - (await secondsLeft(again.page))).toBeLessThan(10);
  expect(await secondsLeft(again.page)).toBeLessThanOrEqual(before);
  await again.tap('All questions');
  await expect(again.button('Question 1, Flagged')).toBeVisible();
  await expect(again.button(/, Answered$/)).toHaveCount(10);
});

test('in the background the clock stops and the questions are hidden', async ({ app, page }) => {
  await page.clock.install();
  await startPlacement(app);
  await app.setInBackground(true);
  await expect(app.heading('Paused')).toBeVisible();
  await expect(app.questions).toBeHidden();
  await page.clock.fastForward('30:00');
  await app.setInBackground(false);
  await app.tap('Resume');
  await expect(page.getByRole('timer')).toContainText(/20:00|19:/);
});

test('leaving asks first, and after 24 hours the attempt starts again', async ({ app, page }) => {
  await page.clock.install();
  await startPlacement(app);
  await page.goBack();
  await app.confirm('Keep going');
  await expect(page).toHaveURL(/attempts/);
  await app.tap('Back');
  await app.confirm('Leave for now');
  await expect(app.button('Resume')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await app.setOffline(true);
  await page.clock.fastForward('25:00:00');
  await expect(app.text('unfinished for over 24 hours')).toBeVisible();
  await expect(app.button('Start')).toBeVisible();
});

test('time that runs out offline is scored once on reconnecting', async ({ app, page }) => {
  await page.clock.install();
  const learner = await startPlacement(app);
  await app.setOffline(true);
  await app.answerAll(() => true, 21);
  await page.clock.fastForward('20:00');
  await expect(app.heading('Your test is saved')).toBeVisible();
  await app.setOffline(false);
  await expect(app.text('19 questions were left blank')).toBeVisible();
  await learner.reload();
  expect(learner.state.questions.tests).toHaveLength(1);
});

test('a test does not start offline, nor without all its media', async ({ app, page }) => {
  await app.signUp();
  await page.route(MEDIA, (route) =>
    route.fulfill({ contentType: 'text/html', body: 'Sign in to the hotspot' }),
  );
  await app.tap('Start');
  await expect(page.getByRole('alert')).toContainText('could not be loaded');
  await app.setOffline(true);
  await app.tap('Start');
  await expect(page.getByRole('alert')).toContainText('You are offline.');
  await app.setOffline(false);
  await page.unroute(MEDIA);
  await app.tap('Start');
  await app.clipUnderWay();
});

test('a clip that fails mid-test pauses the clock until it plays', async ({ app, page }) => {
  await page.clock.install();
  await page.route('**/*.m4a', (route) =>
    route.fulfill({ contentType: 'audio/mp4', body: 'not sound' }),
  );
  await startPlacement(app);
  await expect(app.text('Audio unavailable')).toBeVisible();
  await page.clock.fastForward('30:00');
  await expect(page.getByRole('radio')).toHaveText(['A', 'B', 'C', 'D']);
  await page.unroute('**/*.m4a');
  await app.tap('Try again');
  await app.clipUnderWay();
  await expect(page.getByRole('timer')).toContainText('19:');
});

test('two tabs on one test give one result with the answers of both, though a reply is lost', async ({
  app,
  page,
  context,
  watch,
}) => {
  const learner = await startPlacement(app);
  const tab = watch(await context.newPage());
  await tab.page.goto(page.url());
  await tab.tap('Next');
  await tab.answer(tab.questions);
  await app.answer(app.questions);

  await page.route(API, async (route) => {
    const response = await route.fetch();
    await (route.request().postData().includes('submitTest')
      ? route.abort()
      : route.fulfill({ response }));
  });
  await app.tap('All questions');
  await app.confirm('Submit');
  await page.getByRole('dialog').getByRole('button', { name: 'Submit' }).dblclick();
  await expect(app.heading('Your test is saved')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  // The app may have retried by itself already, so the button cannot be counted on.
  await page.reload();
  await expect(app.score).toBeVisible();
  await tab.submitTest();
  for (const each of [app, tab]) await expect(each.text('2/2 · 100%')).toBeVisible();
  await learner.reload();
  expect(learner.state.questions.tests).toHaveLength(1);
});

test('a full test has two sections, a best score and a review', async ({ app, page }) => {
  test.setTimeout(300_000);
  await app.signInAs();
  await app.openTab('Test bank');
  await app.tap(/^Test 1/);
  await app.tap('Start');
  await expect(page.getByRole('timer')).toContainText(/45:00|44:/);
  expect(await app.answerAll((number) => number !== 33)).toHaveLength(100);
  await app.tap('Go to Reading');
  await app.confirm('Go to Reading');
  await expect(page.getByRole('timer')).toContainText(/75:00|74:/);
  await expect(app.button('Previous')).toBeDisabled();
  await app.answerAll((number) => number !== 100);
  await app.submitTest();
  await expect(app.score).toHaveText('980');

  await app.tap('Review answers');
  await expect(app.text('1/200')).toBeVisible();
  await page.getByRole('switch', { name: 'Wrong only' }).click();
  await expect(app.questions).toContainText(/Question 33.*Incorrect/);
  await expect(page.getByRole('radio', { name: /correct answer/, checked: false })).toBeVisible();
  await expect(app.section('Transcript').getByTestId('evidence').first()).toBeVisible();
  await app.tap('Play');
  await expect(app.button('Pause')).toBeVisible();
  await app.tap('Next');
  await expect(app.questions).toContainText('Question 200');
  await app.tap('Done');
  await app.tap('Back');
  await expect(app.button(/^Test 1/)).toContainText('Best: 980');
});

test('one part of a test is marked by right answers alone', async ({ app, page }) => {
  await app.signInAs();
  await page.goto('/tests/full-2');
  await page.getByRole('radio', { name: 'Part 1' }).click();
  await app.tap('Start');
  await app.answerAll((number) => number > 2);
  await app.submitTest();
  await expect(app.score).toHaveText('4/6');
  await expect(app.text('Estimated score')).toBeHidden();
});
