import { Refusal } from '@domain/contracts/errors';
import { requireDraft, storedTotals } from '@domain/rules/invoice-drafts';
import { formatMoney } from '@domain/rules/money';
import { deletion, edit } from '@server/services/actions/changes';
import { lockChanges } from '@server/services/finance/kinds/lock-changes';
import type { Planner } from '@server/services/finance/kinds/planner';
import { invoiceRows } from '@server/services/finance/kinds/preview-rows';
import { requireRecord } from '@server/services/store/records';

export const planChangeDraft: Planner<'invoice.change'> = async (
  context,
  { invoiceId, ...fields },
) => {
  const draft = await requireRecord(context, 'invoices', invoiceId);
  requireDraft(draft);

  const droppedIds = new Set(draft.lines.flatMap((line) => line.timeEntryIds));
  for (const entryId of fields.lines.flatMap((line) => line.timeEntryIds)) {
    if (!droppedIds.delete(entryId))
      throw new Refusal(
        'failed-precondition',
        'Some of those hours are no longer on this draft. Open it again.',
      );
  }

  const changed = { ...fields, ...storedTotals(fields.lines) };
  return {
    title: `Change the draft invoice for ${formatMoney(changed.amount, draft.currency)}`,
    target: { collection: 'invoices', id: invoiceId },
    changes: [
      edit('invoices', draft, changed),
      ...lockChanges([...droppedIds], { from: invoiceId, to: null }),
    ],
    preview: invoiceRows({ ...draft, ...changed }),
  };
};

export const planDeleteDraft: Planner<'invoice.delete'> = async (context, { invoiceId }) => {
  const draft = await requireRecord(context, 'invoices', invoiceId);
  requireDraft(draft);
  return {
    title: `Delete the draft invoice for ${formatMoney(draft.amount, draft.currency)}`,
    target: { collection: 'invoices', id: invoiceId },
    // Any studio owner may delete a draft, and is asked as for a record of their own.
    changes: (await deletion(context, 'invoices', draft)).map((change) =>
      change.after ? change : { ...change, ownerId: context.me.id },
    ),
    preview: invoiceRows(draft),
  };
};
