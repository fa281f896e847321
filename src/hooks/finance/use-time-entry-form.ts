import { useState } from 'react';

import { useShownWeek } from '@/hooks/finance/use-shown-week';
import { useProjectOptions } from '@/hooks/projects/use-project-options';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';
import { useScreenForm } from '@/hooks/use-screen-form';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { useViewState } from '@/hooks/use-view-state';
import { showToast } from '@/services/feedback/toast';
import { newId } from '@/services/firebase/new-id';
import { announceOutcome } from '@/stores/action-feedback';
import { createOwnRecord, updateOwnRecord } from '@/stores/record-writes';
import { runAction } from '@/stores/server-calls';
import { phaseUnderWay } from '@domain/queries/hours';
import { weekOf } from '@domain/rules/dates';
import { formatDuration } from '@domain/rules/duration';
import { timeEntryForm } from '@domain/schemas/finance-forms';
import { type TimeEntry, timeEntryFields } from '@domain/schemas/time-entry';

/** Edits an entry, or starts a new one on the given project, the only one or the last one used. */
export function useTimeEntryForm(entry: TimeEntry | undefined, projectId: string | undefined) {
  const { today } = useStudio();
  const go = useGo();
  const { week, showWeekOf } = useShownWeek();
  const [lastProjectId, setLastProjectId] = useViewState('hours/project', '');
  const [first, second] = useProjectOptions();
  const startId = projectId ?? (first && !second ? first.value : lastProjectId);
  const project = useRecord('projects', startId);
  const [id] = useState(newId);

  const blank = {
    projectId: startId,
    phaseId: phaseUnderWay(project),
    day: projectId || week.from === weekOf(today).from ? today : week.from,
    minutes: '',
    billable: true,
    note: '',
  };
  const screenForm = useScreenForm({
    name: `timeEntries/${entry?.id ?? projectId ?? ''}`,
    schema: timeEntryForm,
    initialValues: entry
      ? { ...timeEntryFields.parse(entry), minutes: formatDuration(entry.minutes) }
      : blank,
    backTo: 'hours',
    async save(fields) {
      if (entry) await updateOwnRecord('timeEntries', entry.id, fields);
      else await createOwnRecord('timeEntries', id, fields);
      setLastProjectId(fields.projectId);
      showWeekOf(fields.day);
      showToast(`${formatDuration(fields.minutes)} logged`);
    },
  });

  const deleting = useTask(async (entryId: string) => {
    announceOutcome(await runAction('time.delete', { entryId }), 'Time entry deleted');
    go.back('hours');
  });
  return { ...screenForm, deleting };
}
