import { edit } from '@server/services/actions/changes';

/** Moves time entries onto an invoice or off it. It is the server's upkeep, so it asks nobody. */
export function lockChanges(
  entryIds: string[],
  invoiceId: { from: string | null; to: string | null },
) {
  return entryIds.map((id) =>
    edit('timeEntries', { id, invoiceId: invoiceId.from }, { invoiceId: invoiceId.to }),
  );
}
