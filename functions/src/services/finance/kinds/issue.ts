import { applyCredit } from '@domain/rules/credit-notes';
import { formatDay } from '@domain/rules/dates';
import { issuedFields } from '@domain/rules/invoice-drafts';
import { formatMoney } from '@domain/rules/money';
import { countOf } from '@domain/rules/words';
import { edit, writeChanges } from '@server/services/actions/changes';
import { factRows } from '@server/services/actions/preview';
import { loadBilling, writeBilling } from '@server/services/finance/billing';
import { lockChanges } from '@server/services/finance/kinds/lock-changes';
import type { Planner } from '@server/services/finance/kinds/planner';
import { invoiceRows } from '@server/services/finance/kinds/preview-rows';
import {
  requirePrintable,
  requirePrintableText,
} from '@server/services/finance/pdf/require-printable';
import { collectionRef, created, requireRecord } from '@server/services/store/records';
import { todayOf } from '@server/services/studio/today';

// Both kinds write in `commit` and keep the number and today's date off the card, so that a
// proposal does not go stale when another invoice is issued first or it waits overnight.

export const planIssueInvoice: Planner<'invoice.issue'> = async (context, { invoiceId }) => {
  const draft = await requireRecord(context, 'invoices', invoiceId);
  const billing = await loadBilling(context);
  const issued = issuedFields(draft, billing, todayOf(context));
  await requirePrintable(draft, billing.seller);

  return {
    title: `Issue an invoice for ${formatMoney(draft.amount, draft.currency)} to ${draft.buyer.name}`,
    target: { collection: 'invoices', id: invoiceId },
    preview: [
      ...invoiceRows(draft),
      ...factRows({
        Date: draft.datedOn && formatDay(draft.datedOn),
        Due: draft.dueAt ? formatDay(draft.dueAt) : `After ${countOf(billing.termsDays, 'day')}`,
      }),
    ],
    commit() {
      writeChanges(context, [edit('invoices', draft, issued)]);
      writeBilling(context.transaction, context, {
        ...billing,
        invoicesIssued: billing.invoicesIssued + 1,
      });
    },
  };
};

export const planIssueCreditNote: Planner<'invoice.credit'> = async (context, payload) => {
  const { transaction, studio, ports, actionId } = context;
  const invoice = await requireRecord(context, 'invoices', payload.invoiceId);
  const billing = await loadBilling(context);
  const { creditNote, invoiceChange, releasedEntryIds } = applyCredit(
    invoice,
    payload,
    billing,
    todayOf(context),
  );
  await requirePrintableText({ place: 'the reason', text: creditNote.note });

  return {
    title: `Credit ${formatMoney(-creditNote.amount, invoice.currency)} of invoice ${invoice.number}`,
    target: { collection: 'invoices', id: actionId },
    preview: invoiceRows(creditNote),
    commit() {
      transaction.create(collectionRef(studio.id, 'invoices').doc(actionId), {
        ...creditNote,
        ...created(ports.now()),
      });
      writeChanges(context, [
        edit('invoices', invoice, invoiceChange),
        ...lockChanges(releasedEntryIds, { from: invoice.id, to: null }),
      ]);
      writeBilling(transaction, context, {
        ...billing,
        creditNotesIssued: billing.creditNotesIssued + 1,
      });
    },
  };
};
