import { Button } from '@/components/ui/button';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { CRM_ICONS } from '@/constants/crm';
import { useUndoImport } from '@/hooks/import/use-undo-import';
import { useNow } from '@/hooks/use-now';
import { useStudio } from '@/hooks/use-studio';
import { formatMoment } from '@domain/rules/dates';
import { importState, isImportUndoable } from '@domain/rules/import';
import { countOf, joinFacts } from '@domain/rules/words';
import type { Import } from '@domain/schemas/import';

const STATE_WORDS: Record<Import['state'], string> = {
  running: 'Running',
  interrupted: 'Interrupted: choose the file again to finish',
  done: '',
  undone: 'Undone',
};

type ImportRowProps = { record: Import; nowMs: number };

function ImportRow({ record, nowMs }: ImportRowProps) {
  const { studio, today } = useStudio();
  const undoing = useUndoImport();

  return (
    <GroupRow
      icon={CRM_ICONS[record.list]}
      title={record.fileName}
      caption={joinFacts(
        formatMoment(studio.timeZone, record.createdAt, today),
        countOf(record.written, 'record'),
        STATE_WORDS[importState(record, nowMs)],
      )}
      trailing={
        isImportUndoable(record, nowMs) && (
          <Button
            look="text"
            label="Undo"
            isBusy={undoing.isBusy}
            onPress={() => undoing.run(record.id)}
            className="-my-1 -mr-3"
          />
        )
      }
    />
  );
}

type RecentImportsProps = { imports: Import[] };

export function RecentImports({ imports }: RecentImportsProps) {
  const nowMs = useNow();
  if (imports.length === 0) return null;

  return (
    <Section title="Your recent imports">
      <RowGroup>
        {imports.map((record) => (
          <ImportRow key={record.id} record={record} nowMs={nowMs} />
        ))}
      </RowGroup>
    </Section>
  );
}
