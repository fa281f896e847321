import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { GroupRow } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';
import { useDeadlineCaption } from '@/hooks/planning/use-deadline-caption';
import { usePlanningView } from '@/hooks/planning/use-planning-view';
import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import { daysBetween } from '@domain/rules/dates';
import { countOf } from '@domain/rules/words';
import type { Deadline } from '@domain/schemas/projects';

const SHOWN_MAX = 3;
const GLOW = { boxShadow: `0 0 18px ${COLORS.red}26` };

type OverdueRowProps = { deadline: Deadline };

function OverdueRow({ deadline }: OverdueRowProps) {
  const { today } = useStudio();
  const caption = useDeadlineCaption(deadline);
  const go = useGo();

  return (
    <View className="border-t border-red/20">
      <GroupRow
        title={deadline.title}
        caption={caption}
        trailing={
          <Text variant="label" tone="red">
            {countOf(daysBetween(deadline.dueAt, today), 'day')}
          </Text>
        }
        onPress={() => go.toRecord('deadlines', deadline.id)}
      />
    </View>
  );
}

type OverdueBannerProps = { deadlines: Deadline[] };

export function OverdueBanner({ deadlines }: OverdueBannerProps) {
  const planning = usePlanningView();
  if (deadlines.length === 0) return null;

  return (
    <View style={GLOW} className="overflow-hidden rounded-2xl border border-red/35 bg-red/10">
      <View className="min-h-12 flex-row items-center gap-2 pl-4">
        <Icon name="alert-circle" tone="red" />
        <Text role="heading" aria-level={2} variant="eyebrow" tone="red" className="flex-1">
          {deadlines.length} overdue
        </Text>
        {deadlines.length > SHOWN_MAX && (
          <Button look="text" label="See all" onPress={planning.open} />
        )}
      </View>
      {deadlines.slice(0, SHOWN_MAX).map((deadline) => (
        <OverdueRow key={deadline.id} deadline={deadline} />
      ))}
    </View>
  );
}
