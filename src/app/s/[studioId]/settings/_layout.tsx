import { SplitView } from '@/components/layout/split-view';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

export default function SettingsLayout() {
  return <SplitView route="settings" list={<SettingsScreen />} />;
}
