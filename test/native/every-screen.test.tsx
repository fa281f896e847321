import '@/services/platform/prepare-platform';

import { router } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';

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

test('every screen renders', async () => {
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
  for (const path of ['/studios', '/studios/new', '/delete-account']) await open(path);

  expect(errors).not.toHaveBeenCalled();
}, 900_000);
