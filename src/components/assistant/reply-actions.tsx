import { View } from 'react-native';

import { ActionCard } from '@/components/actions/action-card';
import { Button } from '@/components/ui/button';
import { Loaded } from '@/components/ui/loaded';
import { usePagedRecords } from '@/hooks/use-paged-records';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { approveAll } from '@/stores/assistant/approve-all';
import { BULK_MAX_RECORDS, MODEL_MAX_STEPS } from '@domain/limits/assistant';

type ReplyActionsProps = { replyId: string; actionIds: string[] };

export function ReplyActions({ replyId, actionIds }: ReplyActionsProps) {
  const { me } = useStudio();
  const { records, load } = usePagedRecords(
    'actions',
    {
      where: [
        ['readerIds', 'array-contains', me.id],
        ['messageId', '==', replyId],
      ],
    },
    BULK_MAX_RECORDS * MODEL_MAX_STEPS,
  );
  const actions = actionIds.flatMap((id) => records.find((action) => action.id === id) ?? []);
  const waiting = actions.filter(
    ({ state, approverIds }) => state === 'proposed' && approverIds.includes(me.id),
  );
  const approving = useTask(() => approveAll(waiting.map(({ id }) => id)));

  return (
    <Loaded load={load} skeletonRows={1}>
      <View className="w-full max-w-xl gap-3">
        {actions.map((action) => (
          <ActionCard key={action.id} action={action} />
        ))}
        {(waiting.length > 1 || approving.isBusy) && (
          <Button
            icon="checkmark-done"
            label="Approve all"
            onPress={approving.run}
            isBusy={approving.isBusy}
          />
        )}
      </View>
    </Loaded>
  );
}
