import '@/services/platform/prepare-platform';

import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { provideServices } from '@/services/app-services';
import { useSessionStore } from '@/stores/session-store';
import { studioPath } from '@domain/contracts/paths';
import documents from '@test/fixtures/studio-v1.json';
import { screenRoutes } from '@test/support/screen-routes';

jest.mock('@/services/copy/watch-document', () => jest.requireActual('@test/native/saved-backend'));
jest.mock('@/services/copy/watch-page', () => jest.requireActual('@test/native/saved-backend'));
jest.mock('@/services/copy/sync-collection', () =>
  jest.requireActual('@test/native/saved-backend'),
);
jest.mock('@/services/firebase/call-server', () =>
  jest.requireActual('@test/native/saved-backend'),
);

const services = {
  firebase: { options: { projectId: 'demo-native', apiKey: 'none' }, missing: [] },
  mediaStore: { getUrl: async (path) => `file:///${path}` },
};

async function open(path) {
  await act(async () => router.replace(path));
  await act(() => jest.advanceTimersByTimeAsync(20));

  expect(screen).toHavePathname(path);
  expect({
    path,
    failures: screen.queryAllByText(/is not here|Something went wrong|Page not found/).length,
  }).toEqual({ path, failures: 0 });
  expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
}

async function expectBackToKeepDraft(listPath) {
  await open(listPath);
  await act(async () => router.push(`${listPath}/new`));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Canal Loft'));

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(screen).toHavePathname(listPath);
  await act(async () => router.push(`${listPath}/new`));
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Canal Loft');
}

test("every screen renders, and Android's Back leaves a form with its text kept", async () => {
  const errors = jest.spyOn(console, 'error');
  provideServices(services);
  useSessionStore.setState({ isRestoring: false });
  renderRouter('src/app', { initialUrl: '/sign-in' });
  for (const path of ['/sign-up', '/reset-password', '/sign-in']) await open(path);

  const profile = { ...documents['users/nora'], id: 'nora' };
  await act(async () =>
    useSessionStore.setState({
      account: {
        id: profile.id,
        email: profile.email,
        isVerified: true,
        providerIds: ['password'],
      },
      profile,
    }),
  );
  for (const route of screenRoutes(documents)) await open(studioPath(profile.studioIds[0], route));
  if (Platform.OS === 'android')
    await expectBackToKeepDraft(studioPath(profile.studioIds[0], 'crm/leads'));
  for (const path of ['/studios', '/studios/new', '/delete-account']) await open(path);

  expect(errors).not.toHaveBeenCalled();
}, 900_000);
