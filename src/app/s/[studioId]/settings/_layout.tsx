import { SplitView } from '@/components/layout/split-view';
import { deferredScreen } from '@/screens/system/deferred-screen';

const SettingsScreen = deferredScreen('SettingsScreen');

export default function SettingsLayout() {
  return <SplitView route="settings" list={<SettingsScreen />} />;
}
