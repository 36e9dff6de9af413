import { once } from 'node:events';
import { createServer } from 'node:http';
import { TEST_STACK, urlOf } from '@/scripts/stack/stack';
import { API, expect, newEmail, test } from './support';

test('the form names each fault beside its field, and keeps what was typed', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await app.fillCredentials('lan@example', '1234567');
  await app.tap('Sign in');
  await expect(page.getByRole('alert')).toContainText([
    'name@example.com',
    'at least 8 characters',
  ]);

  const email = newEmail();
  await app.fillCredentials(email);
  await app.tap('Sign in');
  await expect(page.getByRole('alert')).toContainText('The e-mail or password is wrong.');
  await app.setOffline(true);
  await app.tap('Sign in');
  await expect(page.getByRole('alert')).toContainText('You are offline.');
  await expect(page.getByLabel('E-mail')).toHaveValue(email);
});

test('a session persists, and an e-mail matches whatever its case and spaces', async ({
  app,
  page,
}) => {
  const email = await app.signUp();
  await app.tap('Skip for now');
  await expect(app.heading('Target')).toBeVisible();
  await page.reload();
  await app.saveTarget('450');
  await app.signOut();

  await app.tap('Create account');
  await app.fillCredentials(email);
  await app.tap('Create account');
  await expect(page.getByRole('alert')).toContainText('already has an account');
  await app.tap('Sign in');
  await app.signIn(` ${email.toUpperCase()} `);
  await expect(app.heading('Home')).toBeVisible();
});

test('a forgotten password gets a reset link', async ({ app, request }) => {
  const { email } = await app.signInAs();
  await app.signOut();
  await app.tap('Forgot password?');
  await app.page.getByLabel('E-mail').fill(email);
  await app.tap('Send reset link');
  await expect(app.text('a reset link is on its way')).toBeVisible();
  const sent = await request.get(
    `${urlOf(TEST_STACK, 'auth')}/emulator/v1/projects/${TEST_STACK.projectId}/oobCodes`,
  );
  expect((await sent.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

test('a learner who fails to load is not taken for a new one', async ({ app, anotherDevice }) => {
  const { email } = await app.signInAs();
  const other = await anotherDevice();
  await other.page.route(API, (route) => route.abort());
  await other.page.goto('/');
  await other.fillCredentials(email);
  await other.tap('Sign in');
  await expect(other.text('The server could not be reached.')).toBeVisible();
  await other.page.unroute(API);
  await other.tap('Try again');
  await expect(other.heading('Home')).toBeVisible();
});

test.describe('on a Vietnamese phone', () => {
  test.use({ locale: 'vi-VN' });

  test('the app speaks Vietnamese until told otherwise', async ({ app, page }) => {
    await page.goto('/');
    await expect(app.button('Đăng nhập')).toBeVisible();
    await app.tap('English');
    await page.reload();
    await expect(app.button('Sign in')).toBeVisible();
  });
});

test('with no client id, the Google button signs in a test account and says so', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await expect(app.text('signs in a test Google account')).toBeVisible();
  await app.tap('Continue with Google');
  await expect(app.heading('Placement test')).toBeVisible();
});

/** Gives the build a client id, and sends it to a mock OAuth server in place of Google. */
async function mockGoogle(context, answer) {
  const server = createServer((request, response) => {
    const asked = Object.fromEntries(new URL(request.url, 'http://mock').searchParams);
    const reply = new URLSearchParams({ state: asked.state, ...answer(asked) });
    response.writeHead(302, { location: `${asked.redirect_uri}#${reply}` }).end();
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  await context.route('**/*.js', async (route) => {
    const body = (await (await route.fetch()).text())
      .replace('https://accounts.google.com/o/oauth2', `http://127.0.0.1:${server.address().port}`)
      .replace(/=void 0,(\w+)=\w+\?'test':'off'/, "='mock-client',$1='real'");
    await route.fulfill({ body, contentType: 'text/javascript' });
  });
}

test('Google sign-in goes through OAuth, and says when it is cancelled or fails', async ({
  app,
  page,
  context,
}) => {
  const email = newEmail();
  const id_token = JSON.stringify({ sub: email, email, email_verified: true });
  const replies = [
    { error: 'access_denied' },
    { id_token, state: 'of-another-request' },
    { id_token },
  ];
  const requests = [];
  await mockGoogle(context, (asked) => replies[requests.push(asked) - 1]);
  await page.goto('/');

  await app.tap('Continue with Google');
  await expect(page.getByRole('alert')).toContainText('Google sign-in was cancelled.');
  await app.tap('Continue with Google');
  await expect(page.getByRole('alert')).toContainText('Google sign-in failed.');
  await app.tap('Continue with Google');
  await app.tap('Skip for now');
  await app.saveTarget('500');
  await app.openTab('Account');
  await expect(app.text(email)).toBeVisible();
  expect(requests[2]).toMatchObject({
    client_id: 'mock-client',
    response_type: 'id_token',
    scope: 'openid email',
  });
});
