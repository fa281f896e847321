import { View } from 'react-native';

import { BarChart } from '@/components/ui/bar-chart';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useStudio } from '@/hooks/use-studio';
import { totalMinutes } from '@domain/queries/hours';
import { WEEKDAYS } from '@domain/rules/calendar';
import { addDays, type Day } from '@domain/rules/dates';
import { formatDuration } from '@domain/rules/duration';
import type { TimeEntry } from '@domain/schemas/time-entry';

const CHART_HEIGHT_PX = 56;

type WeekCardProps = { monday: Day; entries: TimeEntry[] };

export function WeekCard({ monday, entries }: WeekCardProps) {
  const { today } = useStudio();
  const bars = WEEKDAYS.map((name, index) => {
    const day = addDays(monday, index);
    const value = totalMinutes(entries.filter((entry) => entry.day === day));
    return { name, tick: name.slice(0, 3), value, isStrong: day === today };
  });

  return (
    <Card role="group" aria-label="My week">
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <View>
          <Text variant="eyebrow" tone="lavender">
            My week
          </Text>
          <Text variant="figure">{formatDuration(totalMinutes(entries))}</Text>
        </View>
        <Text variant="caption" className="pb-1">
          {formatDuration(totalMinutes(entries.filter((entry) => entry.billable)))} billable
        </Text>
      </View>
      <BarChart
        label="Hours by day"
        bars={bars}
        format={(minutes) => formatDuration(minutes ?? 0)}
        accent="lavender"
        heightPx={CHART_HEIGHT_PX}
      />
    </Card>
  );
}
