import '@expo/metro-runtime';
import '@/services/platform/prepare-platform';
import '@/global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { MissingSettingsScreen } from '@/screens/system/MissingSettingsScreen';
import { type AppServices, provideServices } from '@/services/app-services';
import { watchConnection } from '@/stores/connection-store';
import { startSession } from '@/stores/session-store';

const routes = require.context('./app');

/** Mounts the app on the services that an entry hands in. */
export function start(services: AppServices) {
  const { missing } = services.firebase;
  if (missing.length > 0) {
    registerRootComponent(() => <MissingSettingsScreen names={missing} />);
    return;
  }

  provideServices(services);
  watchConnection();
  void startSession();
  registerRootComponent(() => <ExpoRoot context={routes} />);
}
