import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { TEST_STACK, TEST_WEB_BUILD } from '@/scripts/stack/stack';
import { API, expect, MEDIA, test } from './support';
import { catalog, content, questions } from './support/course';

const topic = content('vocab', catalog.vocabTopics[1].id);

/** A page cannot load with no network at all, so this cuts off all but the app's own files. */
const cutOffServers = (page) =>
  page.route(
    ({ port, pathname }) => Number(port) !== TEST_STACK.ports.app || pathname.startsWith('/media/'),
    (route) => route.abort(),
  );

const partFiveAnswers = async (learner) => {
  await learner.reload();
  return learner.state.summary.recent[5];
};

test('Home opens with one call, and without waiting for it', async ({ app, page }) => {
  await app.signInAs();
  const calls = app.recordCalls();
  await page.route(API, () => {});
  await page.reload();
  await expect(app.button(/^Milestone 1 of 5/)).toBeVisible();
  await expect(app.button('Not synced')).toBeVisible();
  expect(calls).toEqual(['home']);
});

test('a downloaded plan works from a cold start with no server', async ({ app, page }) => {
  await app.signInAs();
  await app.tap(/^Milestone 1/);
  await app.tap('Download for offline study');
  await expect(app.text('This plan is on your device')).toBeVisible();

  await cutOffServers(page);
  await app.listen();
  await page.goto('/');
  await app.tap(/^Milestone 1/);
  await app.tap(/^Part 2/);
  await app.tap('Start');
  await app.clipUnderWay();
  await app.tap('Back');
  await app.tap(new RegExp(`^${topic.title.en}`));
  const word = topic.words.at(-1);
  await app.tap(new RegExp(`^${word.headword}`));
  await app.tap(`Play ${word.headword}`);
  await expect(page.getByRole('img', { name: `Picture for ${word.headword}` })).toHaveJSProperty(
    'naturalWidth',
    640,
  );
  await expect(app.button(`Play ${word.headword}`)).toBeVisible();
  await expect(app.text('Audio unavailable')).toBeHidden();

  await page.goto(`/subtopics/${catalog.grammarTopics[0].subtopics[1].id}/lesson`);
  await expect(app.button('Take the theory quiz')).toBeVisible();
  await page.goto('/practice/p4-09');
  await expect(app.text('The server could not be reached.')).toBeVisible();
});

test('a server that hangs gives a progress state, then a message by 15 s', async ({
  app,
  page,
}) => {
  await page.clock.install();
  const learner = await app.signInAs();
  await app.tap('Continue');
  await app.answerAll(() => true, 3);
  await page.route(API, () => {});
  await app.tap('Back');
  await app.tap('Roadmap');
  await app.tap('Change target');
  await app.saveTarget('700');
  await expect(app.button('Save')).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(15_000);
  await expect(page.getByRole('alert')).toContainText('took too long', { timeout: 3000 });

  await page.unroute(API);
  await app.tap('Back');
  await app.tap('Back');
  await expect(app.button('Not synced, 3 answers waiting to sync')).toBeVisible();
  await page.clock.runFor(45_000);
  await expect.poll(() => partFiveAnswers(learner)).toBe('111');
});

test('one bad event is set aside, the other four sync, and the learner is told', async ({
  app,
  page,
}) => {
  const learner = await app.signInAs();
  await app.tap('Continue');
  const ids = await app.answerAll(() => true, 5);
  await page.route(API, (route) =>
    route.continue({ postData: route.request().postData().replace(ids[1], 'gone') }),
  );
  await app.tap('Back');
  await expect(app.text('could not accept 1 answer')).toBeVisible();
  await expect(app.button('Synced')).toBeVisible();
  expect(await partFiveAnswers(learner)).toBe('1111');
});

test('on a shared phone, a queue waits for its own learner', async ({ app, page }) => {
  const first = await app.signInAs();
  await app.tap('Continue');
  await app.answerAll(() => true, 5);
  await page.route(
    API,
    (route) => route.request().postData().includes(first.uid) || route.continue(),
  );
  await app.tap('Back');
  await app.openTab('Account');
  await app.tap('Sign out');
  await expect(app.text('5 answers have not synced. They stay on this device')).toBeVisible();
  await app.confirm('Sign out');

  const calls = app.recordCalls();
  const second = await app.signInAs();
  await expect(app.button(/^Milestone 1.*0% done/)).toBeVisible();
  await app.tap('Parts');
  await expect(app.button(/^Part 5/)).toContainText('No answers yet');
  await app.tap('Back');
  await app.signOut();
  expect(calls).toEqual(['home']);
  expect(await partFiveAnswers(second)).toBe('');

  await page.route(API, (route) => route.continue());
  await app.signIn(first.email);
  expect(await partFiveAnswers(first)).toBe('11111');
});

for (const [fault, answer] of Object.entries({
  missing: (route) => route.fulfill({ status: 404 }),
  'answered with HTML': (route) => route.fulfill({ contentType: 'text/html', body: '<p>Hello' }),
  'cut short': async (route) =>
    route.fulfill({
      contentType: 'audio/mp4',
      body: (await (await route.fetch()).body()).subarray(0, 300),
    }),
  'never answered': (route) => route.request().frame().page().clock.fastForward(15_000),
})) {
  test(`a practice clip that is ${fault} shows its text, and is not kept`, async ({
    app,
    page,
  }) => {
    await page.clock.install();
    await app.signInAs();
    await page.route(`**/${content('set', 'p4-01').groups[0].audio}`, answer);
    await page.goto('/practice/p4-01');
    await app.tap('Start');
    await expect(app.text('Audio unavailable')).toBeVisible();
    await expect(app.section('Transcript')).toBeVisible();
    await page.route(MEDIA, (route) => route.continue());
    await app.tap('Try again');
    await app.clipUnderWay();
  });
}

test("the app's bundle holds no question, and so no key", () => {
  const folder = join(TEST_WEB_BUILD, '_expo/static/js/web');
  const bundle = readdirSync(folder)
    .map((name) => readFileSync(join(folder, name), 'utf8'))
    .join();
  const inBundle = ({ id, explanation }) =>
    bundle.includes(id) || bundle.includes(explanation.en.slice(-40));
  expect(bundle).toContain('Skip for now');
  expect([...questions.values()].filter(inBundle)).toEqual([]);
});
