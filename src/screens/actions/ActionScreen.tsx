import { ActionCard } from '@/components/actions/action-card';
import { Screen } from '@/components/layout/screen';
import { LiveRecordGate } from '@/components/records/record-gate';

type ActionScreenProps = { id: string };

export function ActionScreen({ id }: ActionScreenProps) {
  return (
    <LiveRecordGate collection="actions" id={id}>
      {(action) => (
        <Screen title="Action" backTo="approvals">
          <ActionCard action={action} />
        </Screen>
      )}
    </LiveRecordGate>
  );
}
