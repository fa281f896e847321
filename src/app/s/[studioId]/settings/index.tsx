import { SplitIndex } from '@/components/layout/split-view';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

export default function SettingsRoute() {
  return <SplitIndex list={<SettingsScreen />} icon="settings-outline" hint="Choose a setting." />;
}
