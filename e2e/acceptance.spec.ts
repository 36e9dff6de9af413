import { expiryOf } from '@/domain/access';
import { DAY } from '@/domain/calendar';
import { ability } from '@/scripts/learners/answers';
import { everyDay, STORIES } from '@/scripts/learners/stories';
import { expect, test } from './support';
import { catalog, content } from './support/course';

const topic = content('vocab', catalog.vocabTopics[0].id);

test('acceptance 01: a new account opens the placement intro', async ({ app }) => {
  await app.signUp();
  await expect(app.button('Start')).toBeVisible();
  await expect(app.button('Skip for now')).toBeVisible();
});

test('acceptance 02: a skipped placement gives an estimated roadmap', async ({ app, page }) => {
  await app.signUp();
  await app.tap('Skip for now');
  await app.saveTarget('500');
  await expect(app.heading('Home')).toBeVisible();
  await expect(app.text('300 is only estimated')).toBeVisible();
  await app.tap('Roadmap');
  await expect(app.button(/^Milestone/)).toContainText([
    '300 → 325',
    '325 → 350',
    '350 → 400',
    '400 → 450',
    '450 → 500',
  ]);
  await expect(app.text('300 is only estimated')).toBeVisible();
  await expect(page).toHaveURL('/roadmap');
});

test('acceptance 03: the placement submits itself at zero', async ({ app, page }) => {
  await page.clock.install();
  await app.signUp();
  await app.tap('Start');
  await expect(page.getByRole('timer')).toContainText(/20:00|19:5/);
  await app.answerAll(() => true, 21);
  await page.clock.fastForward('20:00');
  await expect(app.score).toHaveText(/^5[01][05]$/);
  await expect(app.section('Accuracy by part').getByRole('progressbar')).toHaveCount(7);
  await expect(app.text('9/9 · 100%')).toBeVisible();
  await expect(app.button(/19 questions were left blank.*Retake placement/)).toBeVisible();
});

test('acceptance 04: a target below the baseline is refused', async ({ app, page }) => {
  const learner = await app.signInAs({
    daysAgo: 0,
    play: (self) =>
      self.sit(
        { kind: 'placement' },
        ability((part) => (part <= 4 ? 0.55 : 0.7)),
      ),
  });
  expect(learner.state.summary.baseline.score).toBe(600);
  await app.saveTarget('550');
  await expect(page.getByRole('alert')).toHaveText(
    'The target must be greater than your current score of 600.',
  );
  await learner.reload();
  expect(learner.state.summary).toMatchObject({ target: null, milestones: [] });
});

test('acceptance 05: six words unlock the mid-topic quiz', async ({ app, page }) => {
  await app.signInAs();
  await page.goto(`/vocabulary/${topic.id}`);
  for (const { headword } of topic.words.slice(0, 6)) {
    await expect(app.button(/^Mid-topic quiz.*Locked/)).toBeDisabled();
    await app.tap(new RegExp(`^${headword}`));
    await expect(app.heading(headword)).toBeVisible();
    await app.tap('Back');
  }
  await expect(app.button(/^End quiz/)).toBeDisabled();
  await app.tap(/^Mid-topic quiz/);
  await expect(app.text('1/6')).toBeVisible();
});

test('acceptance 06: a family example plays, or says that it cannot', async ({ app, page }) => {
  const [first, second] = topic.words;
  await app.signInAs();
  await app.listen();
  await page.goto(`/vocabulary/${topic.id}/words/${first.id}`);
  await app.tap(`Play the example of ${first.family[0].form}`);
  await expect.poll(async () => (await app.sound())?.position).toBeGreaterThan(0.5);

  await app.setOffline(true);
  await app.tap('Next word');
  await app.tap(`Play the example of ${second.family[0].form}`);
  await expect(app.text('Audio unavailable')).toBeVisible();
  await expect(app.text(second.family[0].example.text)).toBeVisible();
});

test('acceptance 07: a theory quiz failed at 60% keeps the practice locked', async ({ app }) => {
  const [grammar] = catalog.grammarTopics;
  await app.signInAs();
  await app.tap('Grammar');
  await app.tap(new RegExp(grammar.title.en));
  await app.tap(new RegExp(grammar.subtopics[0].title.en));
  await expect(app.button(/^Theory quiz/)).toBeDisabled();
  await app.tap(/^Lesson/);
  await app.tap('Take the theory quiz');
  await app.finishRun((number) => number <= 3);
  await expect(app.score).toHaveText('60%');
  await expect(app.button(/^Practice.*Locked/)).toBeDisabled();

  await app.tap('Retry');
  await app.finishRun((number) => number <= 4);
  await expect(app.button(/^Practice/)).toBeEnabled();
});

test('acceptance 08: a passed checkpoint activates the next milestone', async ({ app, page }) => {
  await app.signInAs(STORIES['checkpoint-ready']);
  await app.tap('Checkpoint test');
  await app.tap('Start');
  await app.answerAll();
  await app.submitTest();
  await expect(app.heading('Milestone passed!')).toBeVisible();
  await expect(page.getByTestId('confetti')).toBeAttached();
  await app.tap('See your roadmap');
  await expect(app.button(/^Milestone [123] /)).toContainText(['Passed', 'Active', 'Locked']);
});

test('acceptance 09: three study days earn 5 and then 7 points', async ({ app }) => {
  await app.signInAs({
    daysAgo: 2,
    async play(learner) {
      await learner.call('skipPlacement', null);
      await learner.setTarget(500);
      await everyDay(learner, 2, () => learner.spend(10));
      // All but two seconds of today's ten minutes; the rest is studied in the browser.
      learner.now = Date.now() - 600_000;
      await learner.spend(598 / 60);
    },
  });
  await expect(app.button('5 points')).toBeVisible();
  await expect(app.text('2-day streak')).toBeVisible();
  await app.tap('Continue');
  await app.finishRun();
  await app.page.waitForTimeout(2000);
  await app.tap('Done');
  await expect(app.text('+7 points for a 3-day streak!')).toBeVisible();
  await app.tap('12 points');
  await expect(app.text(/^[13]-day streak$|^\+\d+$/)).toHaveText([
    '3-day streak',
    '+7',
    '1-day streak',
    '+5',
  ]);
});

test('acceptance 10: renewing adds the period and 8 idle days', async ({ app }) => {
  const learner = await app.signInAs({
    daysAgo: 9,
    async play(self) {
      await self.call('skipPlacement', null);
      await self.setTarget(500);
      await self.renew('access-30');
    },
  });
  const expiry = expiryOf(learner.state.summary);
  await app.openTab('Account');
  await expect(app.section('Idle days')).toContainText(/8 days.*Pending/);
  await app.tap('Renew');
  await app.tap('Buy 1 month');
  await expect(app.heading('38 days of access added')).toBeVisible();
  await app.tap('Continue');
  await expect(app.section('Idle days')).toContainText(/8 days.*Applied/);
  await learner.reload();
  expect(expiryOf(learner.state.summary)).toBe(expiry + 38 * DAY);
});

test('acceptance 11: offline answers reach another device', async ({ app, anotherDevice }) => {
  const { email } = await app.signInAs();
  await app.tap('Continue');
  await app.questions.waitFor();
  await app.setOffline(true);
  await app.finishRun((number) => number <= 7);
  await expect(app.button('Offline, 10 answers waiting to sync')).toBeVisible();
  await app.setOffline(false);
  await expect(app.button('Synced')).toBeVisible();

  const other = await anotherDevice();
  await other.signIn(email);
  await other.tap('Parts');
  await other.tap(/^Part 5.*7 of 10 right/);
  await expect(other.button(/^Set 1 /)).toContainText('Best: 70%');
});
