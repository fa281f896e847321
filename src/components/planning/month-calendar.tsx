import { View } from 'react-native';

import { DayCell } from '@/components/planning/day-cell';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { usePlanningView } from '@/hooks/planning/use-planning-view';
import { useRecords } from '@/hooks/use-records';
import { findDeadlines } from '@domain/queries/deadlines';
import { formatMonthHeading, WEEKDAYS, weeksOf } from '@domain/rules/calendar';
import { periodOf } from '@domain/rules/periods';

type MonthCalendarProps = { isLarge?: boolean };

/** Choosing a day narrows the agenda to it; choosing it again widens the agenda. */
export function MonthCalendar({ isLarge }: MonthCalendarProps) {
  const { month, day: chosenDay, ownerId, projectId, change } = usePlanningView();
  const weeks = weeksOf(month);
  const days = weeks.flat();
  const deadlines = findDeadlines(useRecords('deadlines'), {
    ownerId,
    projectId,
    due: { from: days[0], to: days.at(-1) },
  });
  const turn = (offset: number) =>
    change({ month: periodOf('month', month.from, offset), day: null });

  return (
    <View className="rounded-2xl border border-hairline bg-card px-2 py-1">
      <View className="flex-row items-center pl-2">
        <Text
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant={isLarge ? 'headline' : 'title'}
          className="flex-1"
        >
          {formatMonthHeading(month.from)}
        </Text>
        <IconButton
          icon="today-outline"
          tone="lavender"
          label="Go to today"
          onPress={() => change({ month: undefined, day: null })}
        />
        <IconButton icon="chevron-back" label="Previous month" onPress={() => turn(-1)} />
        <IconButton icon="chevron-forward" label="Next month" onPress={() => turn(1)} />
      </View>
      <View aria-hidden className="flex-row py-1">
        {WEEKDAYS.map((name) => (
          <Text key={name} variant="eyebrow" className="flex-1 text-center">
            {name.slice(0, isLarge ? 3 : 1)}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((day) => (
            <DayCell
              key={day}
              day={day}
              deadlines={deadlines.filter(({ dueAt }) => dueAt === day)}
              isInMonth={month.from <= day && day <= month.to}
              isChosen={day === chosenDay}
              isLarge={isLarge}
              onPress={() => change({ day: day === chosenDay ? null : day })}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
