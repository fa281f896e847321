import { useState } from 'react';

import { DeadlineRow } from '@/components/planning/deadline-row';
import { Button } from '@/components/ui/button';
import { EmptyLine } from '@/components/ui/empty-line';
import { Loaded } from '@/components/ui/loaded';
import { Section } from '@/components/ui/section';
import { ShortList } from '@/components/ui/short-list';
import { useLoadState, useRecords } from '@/hooks/use-records';
import { findDeadlines } from '@domain/queries/deadlines';
import type { Deadline } from '@domain/schemas/projects';

const FIRST_COUNT = 6;

const renderRow = (deadline: Deadline) => <DeadlineRow deadline={deadline} hidesProject />;

type ProjectDeadlinesProps = { projectId: string; onAdd: () => void };

export function ProjectDeadlines({ projectId, onAdd }: ProjectDeadlinesProps) {
  const deadlines = useRecords('deadlines');
  const load = useLoadState('deadlines');
  const [showsDone, setShowsDone] = useState(false);
  const open = findDeadlines(deadlines, { projectId, done: false });
  const done = findDeadlines(deadlines, { projectId, done: true }).reverse();

  return (
    <Section title="Deadlines" action={{ label: 'Add deadline', onPress: onAdd }}>
      <Loaded load={load} skeletonRows={1}>
        {open.length === 0 && <EmptyLine icon="calendar-outline" message="No open deadlines." />}
        <ShortList records={open} firstCount={FIRST_COUNT} renderRow={renderRow} />
        {done.length > 0 && (
          <Button
            look="text"
            label={`${showsDone ? 'Hide' : 'Show'} ${done.length} completed`}
            onPress={() => setShowsDone(!showsDone)}
          />
        )}
        {showsDone && <ShortList records={done} firstCount={FIRST_COUNT} renderRow={renderRow} />}
      </Loaded>
    </Section>
  );
}
