import { Screen } from '@/components/layout/screen';
import { LiveRecordGate } from '@/components/records/record-gate';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { TimeEntryFormScreen } from '@/screens/hours/TimeEntryFormScreen';
import { entryFacts } from '@domain/queries/hours';
import type { TimeEntry } from '@domain/schemas/time-entry';

type FixedEntryProps = { entry: TimeEntry };

/** An entry that is invoiced, or a colleague's. */
function FixedEntry({ entry }: FixedEntryProps) {
  const { isStudioOwner } = useStudio();
  const project = useRecord('projects', entry.projectId);
  const person = useRecord('members', entry.ownerId);
  const go = useGo();
  const { invoiceId } = entry;

  return (
    <Screen eyebrow={person?.name} title="Time entry" backTo="hours">
      {invoiceId ? (
        <Notice
          accent="teal"
          icon="lock-closed-outline"
          message="These hours are on an invoice, so they are locked."
        >
          {isStudioOwner && (
            <Button
              look="outline"
              label="Open the invoice"
              onPress={() => go.toRecord('invoices', invoiceId)}
            />
          )}
        </Notice>
      ) : null}
      <RowGroup>
        {Object.entries(entryFacts(entry, project)).map(([label, fact]) =>
          fact ? <GroupRow key={label} label={label} title={fact} /> : null,
        )}
      </RowGroup>
    </Screen>
  );
}

type TimeEntryScreenProps = { id: string };

export function TimeEntryScreen({ id }: TimeEntryScreenProps) {
  const { me } = useStudio();
  return (
    <LiveRecordGate collection="timeEntries" id={id}>
      {(entry) =>
        entry.ownerId === me.id && !entry.invoiceId ? (
          <TimeEntryFormScreen key={entry.updatedAt} entry={entry} />
        ) : (
          <FixedEntry entry={entry} />
        )
      }
    </LiveRecordGate>
  );
}
