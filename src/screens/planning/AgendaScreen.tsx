import { View } from 'react-native';

import { RecordList } from '@/components/layout/record-list';
import { Screen } from '@/components/layout/screen';
import { DeadlineRow } from '@/components/planning/deadline-row';
import { MonthCalendar } from '@/components/planning/month-calendar';
import { PlanningFilters } from '@/components/planning/planning-filters';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { usePlanningView } from '@/hooks/planning/use-planning-view';
import { useGo } from '@/hooks/use-go';
import { useIsWide } from '@/hooks/use-is-wide';
import { useLoadState, useRecords } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { useStudioRoute } from '@/hooks/use-studio-route';
import { agendaOf } from '@domain/queries/agenda';
import { findDeadlines } from '@domain/queries/deadlines';
import { formatDayHeading } from '@domain/rules/calendar';
import { isOverdue } from '@domain/rules/dates';

export function AgendaScreen() {
  const { today } = useStudio();
  const { month, day, ownerId, projectId, change } = usePlanningView();
  const deadlines = findDeadlines(useRecords('deadlines'), { ownerId, projectId });
  const load = useLoadState('deadlines');
  const selectedId = useStudioRoute()[1];
  const isWide = useIsWide();
  const go = useGo();
  const add = () => go.to('planning/new');

  return (
    <Screen
      title="Planning"
      backTo={isWide ? undefined : ''}
      scrolls={false}
      actions={<IconButton isSolid icon="add" label="New deadline or task" onPress={add} />}
    >
      <RecordList
        records={agendaOf(deadlines, { month, day }, today)}
        load={load}
        header={
          <View className="gap-3">
            <PlanningFilters />
            {!isWide && <MonthCalendar />}
            {day ? (
              <Button
                look="text"
                label="Show all days"
                onPress={() => change({ day: null })}
                className="-my-2"
              />
            ) : null}
          </View>
        }
        renderRow={({ heading, deadline }) => (
          <>
            {heading ? (
              <Text role="heading" aria-level={2} variant="eyebrow" className="py-2">
                {heading}
              </Text>
            ) : null}
            <DeadlineRow
              deadline={deadline}
              hidesDate={!isOverdue(deadline, today)}
              isSelected={deadline.id === selectedId}
            />
          </>
        )}
        empty={
          <EmptyState
            icon="calendar-outline"
            message={
              day
                ? `Nothing is due on ${formatDayHeading(day, today)}.`
                : 'Nothing is planned from here on.'
            }
          >
            <Button icon="add" label="Add deadline or task" onPress={add} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
