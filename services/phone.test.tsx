import { createHash } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { openAuthSessionAsync } from 'expo-web-browser';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { expo } from '@/app.json';
import { bundledMedia } from '@/assets/media';
import { phone } from '@/testing/phone';
import { persistence } from './firebase/persistence';
import { askGoogleForIdToken } from './google';
import { GOOGLE_ENDPOINTS } from './google/prompt';
import { mediaStore } from './media';
import { network } from './network';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('./settings', () => ({ ...jest.requireActual('./settings'), googleClientId: 'phone' }));

const json = (body, status = 200) =>
  new Response(JSON.stringify(body), { status, headers: { 'content-type': 'application/json' } });

describe('the media cache', () => {
  const folder = () => new Directory(Paths.cache, 'media');
  const stored = () =>
    folder()
      .list()
      .map(({ name }) => name);

  test('downloads a file once, and keeps it whole under its own name', async () => {
    const uris = await Promise.all(['talk.m4a', 'talk.m4a', 'desk.webp'].map(mediaStore.urlFor));
    expect(await mediaStore.urlFor('talk.m4a')).toBe(uris[0]);
    expect(new File(uris[0]).textSync()).toBe('talk.m4a');
    expect(stored().sort()).toEqual(['desk.webp', 'talk.m4a']);
    expect(fetch).toHaveBeenCalledTimes(2);
  });

  test('serves a bundled sample without the network', async () => {
    expect(await mediaStore.urlFor(Object.keys(bundledMedia)[0])).toMatch('file:///bundled/');
    expect(fetch).not.toHaveBeenCalled();
  });

  test('never serves a half-written file, and writes over it at the next try', async () => {
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
      write.call(this, bytes.slice(0, 2));
      throw new Error('No space left on device');
    });
    await expect(mediaStore.urlFor('talk.m4a')).rejects.toMatchObject({ reason: 'media' });
    expect(new File(await mediaStore.urlFor('talk.m4a')).textSync()).toBe('talk.m4a');
    expect(stored()).toEqual(['talk.m4a']);
  });

  test('fetches a file again after the system has cleared the folder', async () => {
    await mediaStore.urlFor('talk.m4a');
    folder().delete();
    expect(new File(await mediaStore.urlFor('talk.m4a')).exists).toBe(true);
  });

  test('forgets a file, whether or not it has it', async () => {
    await mediaStore.urlFor('talk.m4a');
    await mediaStore.forget('talk.m4a');
    await mediaStore.forget('talk.m4a');
    expect(stored()).toEqual([]);
  });
});

describe('the network', () => {
  test.each([
    ['none', false],
    ['cellular', true],
    ['unknown', true],
  ])('with the connection "%s" is online: %s, and no address is polled', async (type, online) => {
    const changes = [];
    phone.connect(online ? 'none' : 'wifi');
    const stop = network.subscribe((now) => changes.push(now));
    phone.connect(type);
    await jest.advanceTimersByTimeAsync(120_000);
    stop();
    expect([network.isOnline(), changes.at(-1)]).toEqual([online, online]);
    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('a sign-in', () => {
  /** The phone build of the real SDK, from a launch to a kill. */
  async function duringOneLaunch(work) {
    const app = initializeApp({ apiKey: 'demo-key' });
    const auth = initializeAuth(app, { persistence });
    connectAuthEmulator(auth, 'http://127.0.0.1:9099', { disableWarnings: true });
    await auth.authStateReady();
    const outcome = await work(auth);
    await deleteApp(app);
    return outcome;
  }

  const accountAtLaunch = () => duringOneLaunch((auth) => auth.currentUser?.uid);

  beforeEach(async () => {
    const user = { localId: 'lan', email: 'lan@example.com' };
    const tokens = { idToken: `e30.${btoa('{"iat":1,"exp":3601}')}.`, refreshToken: 'refresh' };
    fetch.mockImplementation(async (url) =>
      json(url.includes('accounts:lookup') ? { users: [user] } : { ...user, ...tokens }),
    );
    await duringOneLaunch((auth) => signInWithEmailAndPassword(auth, user.email, 'password'));
  });

  test('outlives the app, also when it is next opened offline', async () => {
    expect(await AsyncStorage.getAllKeys()).toEqual([expect.stringContaining('authUser')]);
    expect(await accountAtLaunch()).toBe('lan');
    fetch.mockRejectedValue(new TypeError('Network request failed'));
    expect(await accountAtLaunch()).toBe('lan');
  });

  test('leaves nothing on the phone after signing out', async () => {
    await duringOneLaunch((auth) => auth.signOut());
    expect(await accountAtLaunch()).toBeUndefined();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('Google sign-in', () => {
  let asked;
  let traded;

  const googleAnswers = (reply) =>
    openAuthSessionAsync.mockImplementation(async (url) => {
      asked = Object.fromEntries(new URL(url).searchParams);
      const query = new URLSearchParams({ state: asked.state, ...reply });
      return { type: 'success', url: `${asked.redirect_uri}?${query}` };
    });

  /** Checks what RFC 6749 and RFC 7636 ask of a token endpoint. */
  async function tokenEndpoint(url, { method, body }) {
    traded = Object.fromEntries(new URLSearchParams(body));
    const valid =
      `${method} ${url}` === `POST ${GOOGLE_ENDPOINTS.tokenEndpoint}` &&
      traded.grant_type === 'authorization_code' &&
      traded.code === '4/fresh' &&
      traded.client_id === asked.client_id &&
      traded.redirect_uri === asked.redirect_uri &&
      createHash('sha256').update(traded.code_verifier).digest('base64url') ===
        asked.code_challenge;
    return valid
      ? json({ access_token: 'access', id_token: 'who-lan-is' })
      : json({ error: 'invalid_grant' }, 400);
  }

  beforeEach(() => void fetch.mockImplementation(tokenEndpoint));

  test('trades a code for an ID token under PKCE, with no secret', async () => {
    googleAnswers({ code: '4/fresh' });
    expect(await askGoogleForIdToken()).toBe('who-lan-is');
    expect(asked).toMatchObject({
      client_id: 'phone',
      response_type: 'code',
      code_challenge_method: 'S256',
      scope: 'openid email',
    });
    expect(traded).not.toHaveProperty('client_secret');
  });

  test("returns by the app's own scheme, which Google wants to be the app's id", async () => {
    googleAnswers({ code: '4/fresh' });
    await askGoogleForIdToken();
    for (const id of [expo.scheme, expo.ios.bundleIdentifier, expo.android.package])
      expect(asked.redirect_uri).toBe(`${id}:/oauthredirect`);
  });

  test.each(['cancel', 'dismiss'])('is cancelled when the browser reports "%s"', async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });
    await expect(askGoogleForIdToken()).rejects.toMatchObject({ reason: 'social-cancelled' });
  });

  test.each([
    ['is cancelled when the learner declines', { error: 'access_denied' }, 'social-cancelled'],
    ['fails when Google does', { error: 'server_error' }, 'social-failed'],
    ['fails on an answer to another request', { code: '4/fresh', state: 'x' }, 'social-failed'],
    ['fails when the code is refused', { code: '4/spent' }, 'social-failed'],
  ])('%s', async (_, reply, reason) => {
    googleAnswers(reply);
    await expect(askGoogleForIdToken()).rejects.toMatchObject({ reason });
  });
});
