import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { showToast } from '@/services/feedback/toast';
import { approverNames, undoWithCare } from '@/stores/action-feedback';
import { call } from '@/stores/server-calls';
import { isOfferedUndo, isUndoable } from '@domain/rules/undo';
import type { Action } from '@domain/schemas/action';

type ActionButtonsProps = { action: Action; nowMs: number };

export function ActionButtons({ action, nowMs }: ActionButtonsProps) {
  const { me } = useStudio();
  const ref = { actionId: action.id };
  const approving = useTask(() => call('approveAction', ref));
  const rejecting = useTask(() => call('rejectAction', ref));
  const undoing = useTask(() => undoWithCare(action.id));
  const accepting = useTask(async () => {
    await call('approveAction', ref);
    await call('setAcceptsEdits', { acceptsEdits: true });
    showToast("Colleagues' edits now apply at once. You can change this in Settings.");
  });

  if (action.state !== 'proposed') {
    if (!isUndoable(action, nowMs) || !isOfferedUndo(action, me.id)) return null;
    return (
      <Button
        look="outline"
        icon="arrow-undo-outline"
        label="Undo"
        onPress={undoing.run}
        isBusy={undoing.isBusy}
      />
    );
  }

  if (!action.approverIds.includes(me.id)) {
    return (
      <>
        <Text tone="soft">Waiting for {approverNames(action.approverIds)}</Text>
        {action.requesterId === me.id && (
          <Button
            look="outline"
            label="Withdraw"
            onPress={rejecting.run}
            isBusy={rejecting.isBusy}
          />
        )}
      </>
    );
  }

  const isSuggestedEdit = action.kind === 'record.update' && action.requesterId !== me.id;
  return (
    <>
      <View className="flex-row gap-3">
        <Button
          look="outline"
          label="Reject"
          onPress={rejecting.run}
          isBusy={rejecting.isBusy}
          isDisabled={approving.isBusy}
          className="flex-1"
        />
        <Button
          label="Approve"
          onPress={approving.run}
          isBusy={approving.isBusy}
          isDisabled={rejecting.isBusy}
          className="flex-1"
        />
      </View>
      {isSuggestedEdit && !me.acceptsEdits && (
        <Button
          look="text"
          label="Always accept colleagues' edits"
          onPress={accepting.run}
          isBusy={accepting.isBusy}
        />
      )}
    </>
  );
}
