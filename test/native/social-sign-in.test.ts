import { createHash } from 'node:crypto';

import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';

import { redirectSystemPath } from '@/app/+native-intent';
import { appleSignIn } from '@/services/auth/apple-sign-in';
import { googleSignIn } from '@/services/auth/google-sign-in';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { executionEnvironment: 'bare', expoConfig: jest.requireActual('../../app.config') },
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm, text, options) =>
      crypto.hash('sha256', text, options?.encoding),
  };
});

const sha256 = (text, encoding) => createHash('sha256').update(text).digest(encoding);

function answerFromGoogle(query) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?state=${new URL(url).searchParams.get('state')}&${query}`,
  }));
}

test("Google's code comes back through the app's scheme, and is exchanged with its verifier", async () => {
  answerFromGoogle('code=the-code');
  const tokens = { id_token: 'id', access_token: 'access' };
  globalThis.fetch = jest.fn(async () => ({
    headers: new Map([['content-type', 'application/json']]),
    json: async () => tokens,
    text: async () => JSON.stringify(tokens),
  }));

  const { credential } = await googleSignIn('client').getCredential();
  expect(credential).toMatchObject({ providerId: 'google.com', idToken: 'id' });

  const [url, redirectUri] = openAuthSessionAsync.mock.lastCall;
  const exchange = new URLSearchParams(fetch.mock.lastCall[1].body);
  expect(redirectUri).toBe('studio.lintel.app:/oauthredirect');
  expect(exchange.get('code')).toBe('the-code');
  expect(sha256(exchange.get('code_verifier'), 'base64url')).toBe(
    new URL(url).searchParams.get('code_challenge'),
  );

  expect(redirectSystemPath({ path: `${redirectUri}?code=the-code` })).toBeNull();
  expect(redirectSystemPath({ path: 'lintel://s/hart/crm' })).toBe('lintel://s/hart/crm');
});

test("Apple gets the nonce's hash, and Firebase the nonce and the name", async () => {
  signInAsync.mockResolvedValue({
    identityToken: 'id',
    fullName: { givenName: 'Ada', familyName: null },
  });
  const { credential, name } = await appleSignIn.getCredential();

  expect({ ...credential, name }).toMatchObject({
    providerId: 'apple.com',
    idToken: 'id',
    name: 'Ada',
  });
  expect(signInAsync.mock.lastCall[0].nonce).toBe(sha256(credential.nonce, 'hex'));
});

test('backing out is no error, and a failure is one', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
  expect(await appleSignIn.getCredential()).toBeNull();
  answerFromGoogle('error=access_denied');
  expect(await googleSignIn('client').getCredential()).toBeNull();

  answerFromGoogle('error=server_error');
  await expect(googleSignIn('client').getCredential()).rejects.toThrow(
    'Google could not sign you in',
  );
});
