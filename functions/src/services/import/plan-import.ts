import type { CallInput } from '@domain/contracts/calls';
import type { ImportPreview, RowReport } from '@domain/schemas/import';
import { loadList } from '@server/services/crm/load-list';
import { matchEntries } from '@server/services/import/match-entries';
import { readImport } from '@server/services/import/read-import';
import type { StudioContext } from '@server/services/studio/context';

type ImportFile = CallInput<'previewImport'>;

export async function planImport(context: StudioContext, { base64, choices }: ImportFile) {
  const bytes = Buffer.from(base64, 'base64');
  const { entries, refused, ...reading } = await readImport(
    bytes,
    choices,
    context.studio.currency,
  );
  const { rows, changes } = matchEntries(context, entries, await loadList(context, choices.list));

  const refusedRows = refused.map(({ row, title, reason }): RowReport => ({
    row,
    outcome: 'refused',
    title,
    note: reason,
  }));
  const preview: ImportPreview = { ...reading, rows: [...rows, ...refusedRows] };
  return { preview, changes };
}

export async function previewImport(context: StudioContext, file: ImportFile) {
  return (await planImport(context, file)).preview;
}
