import { ActionCard } from '@/components/actions/action-card';
import { Section } from '@/components/ui/section';
import { usePendingActions } from '@/hooks/actions/use-pending-actions';

type WaitingChangesProps = { recordId: string };

export function WaitingChanges({ recordId }: WaitingChangesProps) {
  const waiting = usePendingActions().records.filter((action) => action.targetId === recordId);
  if (waiting.length === 0) return null;

  return (
    <Section title="Waiting for approval" accent="gold">
      {waiting.map((action) => (
        <ActionCard key={action.id} action={action} hidesTarget />
      ))}
    </Section>
  );
}
