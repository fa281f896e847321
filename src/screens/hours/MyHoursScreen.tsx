import { TimeEntryRow } from '@/components/hours/time-entry-row';
import { WeekCard } from '@/components/hours/week-card';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { PeriodStepper } from '@/components/ui/period-stepper';
import { Section } from '@/components/ui/section';
import { useShownWeek } from '@/hooks/finance/use-shown-week';
import { useGo } from '@/hooks/use-go';
import { usePagedRecords } from '@/hooks/use-paged-records';
import { useStudio } from '@/hooks/use-studio';
import { useStudioRoute } from '@/hooks/use-studio-route';
import { datedQuery } from '@/services/finance/page-queries';
import { totalMinutes } from '@domain/queries/hours';
import { formatDayHeading } from '@domain/rules/calendar';
import { addDays, formatDay, weekOf } from '@domain/rules/dates';
import { formatDuration } from '@domain/rules/duration';
import { groupBy } from '@domain/rules/group-by';
import { joinFacts } from '@domain/rules/words';

const PAGE_SIZE = 300;

export function MyHoursScreen() {
  const { me, today } = useStudio();
  const go = useGo();
  const selectedId = useStudioRoute()[1];
  const { week, showWeekOf } = useShownWeek();
  const { records, load, hasMore, loadMore } = usePagedRecords(
    'timeEntries',
    datedQuery('day', week, ['ownerId', '==', me.id]),
    PAGE_SIZE,
  );
  const isThisWeek = week.from === weekOf(today).from;
  const logTime = () => go.to('hours/new');

  return (
    <Screen
      title="My hours"
      actions={
        <>
          {!isThisWeek && (
            <IconButton
              icon="today-outline"
              label="Go to this week"
              onPress={() => showWeekOf(today)}
            />
          )}
          <IconButton isSolid icon="add" label="Log time" onPress={logTime} />
        </>
      }
    >
      <PeriodStepper
        unit="week"
        label={isThisWeek ? 'This week' : `Week of ${formatDay(week.from)}`}
        onStep={(step) => showWeekOf(addDays(week.from, 7 * step))}
      />
      <Loaded load={load}>
        {records.length > 0 ? (
          <WeekCard monday={week.from} entries={records} />
        ) : (
          <EmptyState icon="time-outline" message="No time is logged for this week.">
            <Button icon="add" label="Add hours" onPress={logTime} />
          </EmptyState>
        )}
        {groupBy(records, (entry) => entry.day).map((entries) => (
          <Section
            key={entries[0].day}
            accent="soft"
            title={joinFacts(
              formatDayHeading(entries[0].day, today),
              formatDuration(totalMinutes(entries)),
            )}
          >
            {entries.map((entry) => (
              <TimeEntryRow key={entry.id} entry={entry} isSelected={entry.id === selectedId} />
            ))}
          </Section>
        ))}
        {hasMore && <Button look="text" label="Show the rest of the week" onPress={loadMore} />}
      </Loaded>
    </Screen>
  );
}
