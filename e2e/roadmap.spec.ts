import { ability } from '@/scripts/learners/answers';
import { STORIES } from '@/scripts/learners/stories';
import { API, expect, test } from './support';

const ONE_PASSED = {
  daysAgo: 1,
  async play(learner) {
    await STORIES['checkpoint-ready'].play(learner);
    await learner.sit({ kind: 'checkpoint' });
  },
};

test('each kind of bad target gets its own message', async ({ app, page }) => {
  await app.signInAs();
  await page.goto('/target');
  for (const [typed, cause] of [
    ['', 'Enter your target score.'],
    ['6oo', 'whole number'],
    ['650,5', 'whole number'],
    ['995', 'from 10 to 990'],
    ['652', 'steps of 5'],
    ['300', 'greater than your current score of 300'],
  ]) {
    await app.saveTarget(typed);
    await expect(page.getByRole('alert')).toContainText(cause);
  }
});

test('changing the target keeps what is passed, and a double tap saves once', async ({
  app,
  page,
}) => {
  await app.signInAs(ONE_PASSED);
  const calls = app.recordCalls();
  await app.tap('Roadmap');
  await app.tap('Change target');
  await page.getByRole('radio', { name: '550' }).click();
  await app.button('Save').dblclick();
  await app.tap('Roadmap');
  await expect(app.button(/^Milestone/)).toContainText([
    /Passed395 → 420/,
    /Active420 → 445/,
    /Locked445 → 495/,
    /Locked495 → 545/,
    /Locked545 → 550/,
  ]);
  expect(calls.filter((op) => op === 'setTarget')).toHaveLength(1);
});

test('a target that cannot be saved says so, and keeps what was typed', async ({ app, page }) => {
  await app.signInAs();
  await page.goto('/target');
  await page.route(API, (route) => route.abort());
  await app.saveTarget('700');
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await expect(page.getByLabel('Target score')).toHaveValue('700');
});

test('a placement above the target offers a higher one', async ({ app }) => {
  await app.signInAs({
    daysAgo: 1,
    async play(learner) {
      await ONE_PASSED.play(learner);
      await learner.sit({ kind: 'placement' }, ability(0.9));
    },
  });
  await expect(app.text('Target reached')).toBeVisible();
  await expect(app.button(/Optional/).first()).toBeVisible();
  await app.tap('Set a higher target');
  await app.saveTarget('990');
  await expect(app.button(/^Milestone 2 of/)).toContainText('890 → 915');
});

test('addresses, reload and the back button work', async ({ app, page }) => {
  await app.signInAs();
  await app.tap('Roadmap');
  await app.tap(/^Milestone 2/);
  await expect(app.text('A preview.')).toBeVisible();
  await page.goBack();
  await expect(app.heading('Roadmap')).toBeVisible();
  await page.goForward();
  await page.reload();
  await expect(app.text('Milestone 2: 325 → 350')).toBeVisible();
  await app.tap('Back');
  await expect(app.heading('Home')).toBeVisible();

  for (const [address, heading] of [
    ['/roadmap/m99', 'Nothing here'],
    ['/parts/8', 'Nothing here'],
    ['/practice/none', 'This could not be loaded'],
    ['/checkpoint', 'Locked'],
    ['/no/such/page', 'Home'],
  ]) {
    await page.goto(address);
    await expect(app.heading(heading)).toBeVisible();
  }
});
