import { expiryOf } from '@/domain/access';
import { DAY } from '@/domain/calendar';
import { adminOf } from '@/scripts/learners/seed';
import { STORIES } from '@/scripts/learners/stories';
import { TEST_STACK } from '@/scripts/stack/stack';
import { API, expect, test } from './support';

test('an expired learner meets the gate, renews and studies again', async ({ app }) => {
  await app.signInAs(STORIES.expired);
  await app.openTab('Strategies');
  await app.section('Part 1: Photographs').getByRole('button').first().click();
  await expect(app.text('Sample article, written by an AI model')).toBeVisible();
  await app.tap('Back');
  await app.openTab('Test bank');
  await expect(app.heading('Access expired')).toBeVisible();
  await app.openTab('Account');
  await app.tap('Retake placement');
  await expect(app.button('Start')).toBeVisible();
  await app.tap('Back');

  await app.openTab('Home');
  await app.tap('Continue');
  await expect(app.heading('Access expired')).toBeVisible();
  await app.tap('Renew');
  await expect(app.text('450,000 VND')).toBeVisible();
  await app.tap('Buy 6 months');
  await expect(app.heading('188 days of access added')).toBeVisible();
  await app.tap('Continue');
  await app.answer(app.questions);
  await expect(app.text(/^Correct$/)).toBeVisible();
});

test('a cancelled or failed purchase changes nothing', async ({ app, page }) => {
  const learner = await app.signInAs();
  const { access } = learner.state.summary;
  await page.goto('/renew');
  for (const [outcome, message] of [
    ['Cancel', 'was cancelled'],
    ['Fail', 'purchase failed'],
  ]) {
    await page.getByRole('radio', { name: outcome }).click();
    await app.tap('Buy 1 month');
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await app.tap('Restore purchases');
  await expect(page.getByRole('alert')).toContainText('no purchases to restore');
  await learner.reload();
  expect(learner.state.summary.access).toEqual(access);
});

test('a purchase that was never verified counts at the next launch, once, for its buyer alone', async ({
  app,
  page,
}) => {
  const buyer = await app.signInAs();
  const expiry = expiryOf(buyer.state.summary);
  await page.goto('/renew');
  await page.route(API, (route) => route.abort());
  await app.tap('Buy 1 month');
  await expect(page.getByRole('alert')).toContainText('Your purchase is saved');
  await page.unroute(API);
  await page.reload();
  await expect(app.text('30 days of access added')).toBeVisible();
  await app.tap('Restore purchases');
  await app.tap('Continue');
  await buyer.reload();
  expect(expiryOf(buyer.state.summary)).toBe(expiry + 30 * DAY);

  await app.signOut();
  await app.signInAs();
  await page.goto('/renew');
  await app.tap('Restore purchases');
  await expect(page.getByRole('alert')).toContainText('belongs to another account');
});

test('points buy whole days, even when expired, and the rest is kept', async ({ app }) => {
  await app.signInAs(STORIES.expired);
  await app.tap('56 points');
  await app.tap('Use points');
  await expect(app.heading('Add 2 days of access?')).toBeVisible();
  await expect(app.text('This costs 50 points, and leaves you 6.')).toBeVisible();
  await app.confirm('Use points');
  await expect(app.text('19 more points')).toBeVisible();
  await expect(app.text('-50')).toBeVisible();
  await app.tap('Back');
  await app.tap('Continue');
  await expect(app.questions).toBeVisible();
});

test('the chosen language follows the learner to another device', async ({
  app,
  page,
  anotherDevice,
}) => {
  const { email } = await app.signInAs();
  await app.openTab('Account');
  const saved = page.waitForResponse(/settings\/preferences/);
  await page.getByRole('radio', { name: 'Tiếng Việt' }).click();
  await expect(app.heading('Tài khoản')).toBeVisible();
  await saved;
  const other = await anotherDevice();
  await other.page.goto('/');
  await other.fillCredentials(email);
  await other.tap('Sign in');
  await expect(other.heading('Trang chủ')).toBeVisible();
});

test('deleting the account leaves nothing on the server or the device', async ({ app, page }) => {
  const { uid } = await app.signInAs(STORIES['weak-reading']);
  await app.openTab('Account');
  await expect(app.text('TOEIC is a registered trademark of ETS')).toBeVisible();
  await app.tap('Delete account');
  await app.confirm('Delete account');
  await expect(app.heading('Welcome')).toBeVisible();

  const { auth, firestore } = adminOf(TEST_STACK);
  expect((await auth.getUsers([{ uid }])).users).toEqual([]);
  expect(await firestore.doc(`learners/${uid}`).listCollections()).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(uid);
});
