import { SplitIndex } from '@/components/layout/split-view';
import { deferredScreen } from '@/screens/system/deferred-screen';

const SettingsScreen = deferredScreen('SettingsScreen');

export default function SettingsRoute() {
  return <SplitIndex list={<SettingsScreen />} icon="settings-outline" hint="Choose a setting." />;
}
