import { RowCard } from '@/components/ui/row-card';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { actionStatus } from '@/utils/action-status';
import { formatMoment } from '@domain/rules/dates';
import { joinFacts } from '@domain/rules/words';
import type { Action } from '@domain/schemas/action';

type ActionRowProps = { action: Action; nowMs: number; title?: string; isSelected?: boolean };

export function ActionRow({ action, nowMs, title = action.title, isSelected }: ActionRowProps) {
  const { studio, me, today } = useStudio();
  const requester = useRecord('members', action.requesterId);
  const go = useGo();
  const { label, accent, icon } = actionStatus(action, nowMs);
  const awaitsOthers = action.state === 'proposed' && !action.approverIds.includes(me.id);

  return (
    <RowCard
      icon={icon}
      accent={awaitsOthers ? 'soft' : accent}
      eyebrow={awaitsOthers ? 'With a colleague' : label}
      title={title}
      caption={joinFacts(requester?.name, formatMoment(studio.timeZone, action.createdAt, today))}
      isSelected={isSelected}
      onPress={() => go.toRecord('actions', action.id)}
    />
  );
}
