import { provideServices } from '@/services/app-services';
import { watchAccount } from '@/services/auth/watch-account';
import { removePushToken, savePushToken } from '@/services/push/push-tokens';
import { useConnectionStore } from '@/stores/connection-store';
import { resumePush } from '@/stores/push-store';
import { signOut, startSession } from '@/stores/session-store';

jest.mock('@/services/auth/watch-account', () => ({
  holdAuthUntil: (work) => work,
  watchAccount: jest.fn(),
  signOutOfAccount: async () => {},
}));
jest.mock('@/services/auth/social-sign-in', () => ({}));
jest.mock('@/services/firebase/reconnect', () => ({}));
jest.mock('@/services/firebase/new-id', () => ({ newId: () => 'device' }));
jest.mock('@/services/copy/watch-document', () => ({ watchDocument: () => () => {} }));
jest.mock('@/services/push/push-tokens', () => ({
  savePushToken: jest.fn(),
  removePushToken: jest.fn(),
}));
jest.mock('@/stores/studio-sync', () => ({ closeStudio: () => {} }));

const settle = () => new Promise((resolve) => setTimeout(resolve));
let liveToken;
let issuedCount = 0;
let isServiceDown = false;

async function becomes(id) {
  watchAccount.mock.lastCall[0](id && { id });
  await settle();
  if (id) await resumePush(id);
}

async function signOutOffline() {
  useConnectionStore.setState({ hasNetwork: false });
  await signOut();
  await becomes(null);
}

beforeAll(() => {
  provideServices({
    pushGateway: {
      register: async () => (liveToken ??= `token-${(issuedCount += 1)}`),
      async unregister() {
        if (isServiceDown || !useConnectionStore.getState().hasNetwork) throw new Error('Offline');
        liveToken = undefined;
      },
    },
  });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  return startSession();
});

test('a push token that an offline sign-out left with the server ends on reconnecting', async () => {
  await becomes('olive');
  await signOutOffline();
  expect(removePushToken).not.toHaveBeenCalled();
  expect(savePushToken).toHaveBeenLastCalledWith('olive', 'device', liveToken);

  useConnectionStore.setState({ hasNetwork: true });

  expect(liveToken).toBeUndefined();
});

test('where that fails too, the next person still gets a token of their own', async () => {
  await becomes('olive');
  await signOutOffline();
  const olivesToken = liveToken;
  isServiceDown = true;
  useConnectionStore.setState({ hasNetwork: true });
  isServiceDown = false;

  await becomes('milo');

  expect(liveToken).not.toBe(olivesToken);
  expect(savePushToken).toHaveBeenLastCalledWith('milo', 'device', liveToken);
});
