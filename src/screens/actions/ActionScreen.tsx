import { ActionCard } from '@/components/actions/action-card';
import { Screen } from '@/components/layout/screen';
import { LiveRecordGate } from '@/components/records/record-gate';
import { useNow } from '@/hooks/use-now';
import { actionStatus } from '@/utils/action-status';
import { joinFacts } from '@domain/rules/words';

type ActionScreenProps = { id: string };

export function ActionScreen({ id }: ActionScreenProps) {
  const nowMs = useNow();

  // The title repeats the state, since a long card has scrolled past its own when it is approved.
  return (
    <LiveRecordGate collection="actions" id={id}>
      {(action) => (
        <Screen
          title={joinFacts(action.mail ? 'Email' : 'Action', actionStatus(action, nowMs).label)}
          backTo="approvals"
        >
          <ActionCard action={action} />
        </Screen>
      )}
    </LiveRecordGate>
  );
}
