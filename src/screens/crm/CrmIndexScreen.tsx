import { SplitIndex } from '@/components/layout/split-view';
import { CrmListScreen } from '@/screens/crm/CrmListScreen';

export function CrmIndexScreen() {
  return (
    <SplitIndex
      list={<CrmListScreen />}
      icon="people-outline"
      hint="Choose a record to see it here."
    />
  );
}
