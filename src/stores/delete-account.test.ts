import { appleSignIn } from '@/services/auth/apple-sign-in';
import { showErrorToast, showToast } from '@/services/feedback/toast';
import { deleteAccount } from '@/stores/delete-account';
import { call } from '@/stores/server-calls';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: {},
  signInAsync: async () => ({ identityToken: 'identity', authorizationCode: 'the-code' }),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  randomUUID: () => 'nonce',
  digestStringAsync: async () => 'hash',
}));
jest.mock('firebase/auth', () => ({
  ...jest.requireActual('firebase/auth'),
  reauthenticateWithCredential: async () => {},
}));
jest.mock('@/services/firebase/client', () => ({
  firebase: () => ({
    auth: {
      config: { apiScheme: 'https', apiHost: 'auth.example', apiKey: 'key' },
      authStateReady: async () => {},
      currentUser: { getIdToken: async () => 'the-user' },
    },
  }),
}));
jest.mock('@/services/feedback/toast', () => ({ showToast: jest.fn(), showErrorToast: jest.fn() }));
jest.mock('@/stores/server-calls', () => ({ call: jest.fn() }));
jest.mock('@/stores/session-store', () => ({ signOut: jest.fn() }));

beforeEach(jest.clearAllMocks);

test("Apple's code is revoked while the account still exists", async () => {
  globalThis.fetch = jest.fn(async () => ({ ok: call.mock.calls.length === 0 }));

  await deleteAccount(appleSignIn);

  const [url, { body }] = fetch.mock.lastCall;
  expect(url).toBe('https://auth.example/v2/accounts:revokeToken?key=key');
  expect(JSON.parse(body)).toEqual({
    providerId: 'apple.com',
    tokenType: 'CODE',
    token: 'the-code',
    idToken: 'the-user',
  });
  expect(call).toHaveBeenCalledWith('deleteAccount', {});
  expect(showToast).toHaveBeenCalledWith('Your account was deleted');
});

test('where that fails, the account goes all the same and its user is told what is left', async () => {
  globalThis.fetch = async () => ({ ok: false, status: 400 });
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await deleteAccount(appleSignIn);

  expect(call).toHaveBeenCalledWith('deleteAccount', {});
  expect(showErrorToast.mock.lastCall[0].message).toContain('Apple could not be told');
});
