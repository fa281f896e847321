import { View } from 'react-native';

import { ApprovalRow } from '@/components/actions/approval-row';
import { RecordList } from '@/components/layout/record-list';
import { Screen } from '@/components/layout/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { Segmented } from '@/components/ui/segmented';
import { useApprovals } from '@/hooks/actions/use-approvals';
import { useNow } from '@/hooks/use-now';
import { usePagedRecords } from '@/hooks/use-paged-records';
import { useStudio } from '@/hooks/use-studio';
import { useStudioRoute } from '@/hooks/use-studio-route';
import { useViewState } from '@/hooks/use-view-state';
import { optionsOf } from '@/utils/options';
import type { ApprovalRequest } from '@domain/queries/approvals';

const EMPTY_MESSAGES = {
  waiting: 'Nothing is waiting for approval.',
  history:
    'What the assistant and your colleagues do for you is listed here, with Undo for 24 hours.',
};

export function ApprovalsScreen() {
  const { me } = useStudio();
  const [view, setView] = useViewState<keyof typeof EMPTY_MESSAGES>('approvals', 'waiting');
  const waiting = useApprovals();
  const history = usePagedRecords('actions', { where: [['readerIds', 'array-contains', me.id]] });
  const { records, load, loadMore } = view === 'waiting' ? waiting : history;
  const selectedId = useStudioRoute()[1];
  const nowMs = useNow();

  return (
    <Screen title="Approvals" scrolls={false}>
      <View className="px-5 pb-2">
        <Segmented
          label="Approvals"
          options={optionsOf(['waiting', 'history'])}
          value={view}
          onChange={setView}
        />
      </View>
      <RecordList<ApprovalRequest>
        records={records}
        load={load}
        onEndReached={loadMore}
        renderRow={(request) => (
          <ApprovalRow request={request} nowMs={nowMs} isSelected={request.id === selectedId} />
        )}
        empty={<EmptyState icon="checkmark-done-outline" message={EMPTY_MESSAGES[view]} />}
      />
    </Screen>
  );
}
