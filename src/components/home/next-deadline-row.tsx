import { RowCard } from '@/components/ui/row-card';
import { useDeadlineCaption } from '@/hooks/planning/use-deadline-caption';
import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import { formatNearDay } from '@domain/rules/dates';
import { joinFacts } from '@domain/rules/words';
import type { Deadline } from '@domain/schemas/projects';

type NextDeadlineRowProps = { deadline: Deadline };

export function NextDeadlineRow({ deadline }: NextDeadlineRowProps) {
  const { today } = useStudio();
  const caption = useDeadlineCaption(deadline);
  const go = useGo();

  return (
    <RowCard
      isTinted
      icon="flag-outline"
      accent="teal"
      eyebrow={joinFacts('Next', formatNearDay(deadline.dueAt, today))}
      title={deadline.title}
      caption={caption}
      onPress={() => go.toRecord('deadlines', deadline.id)}
    />
  );
}
