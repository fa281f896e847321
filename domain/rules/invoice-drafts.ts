import { Refusal } from '@domain/contracts/errors';
import { AMOUNT_MAX_MINOR } from '@domain/limits';
import { nextInvoiceNumber } from '@domain/rules/billing';
import { addDays, type Day } from '@domain/rules/dates';
import { invoiceTotals, lineNet } from '@domain/rules/invoice-totals';
import type { Billing } from '@domain/schemas/billing';
import type { DraftFields, InvoiceFields, InvoiceLine } from '@domain/schemas/invoice';

/** The totals that an invoice stores beside its lines. */
export function storedTotals(lines: readonly InvoiceLine[]) {
  const { netMinor, taxes, totalMinor } = invoiceTotals(lines);
  if ([totalMinor, ...lines.map(lineNet)].some((minor) => Math.abs(minor) > AMOUNT_MAX_MINOR))
    throw new Refusal(
      'invalid-argument',
      'That invoice is too large. Check its quantities and prices.',
    );
  return { net: netMinor, taxes, amount: totalMinor };
}

export function newDraft(
  fields: Pick<InvoiceFields, 'projectId' | 'currency' | 'buyer' | 'lines'> & Partial<DraftFields>,
): InvoiceFields {
  return {
    datedOn: null,
    dueAt: null,
    note: '',
    ...fields,
    ...storedTotals(fields.lines),
    status: 'draft',
    number: null,
    issuedOn: null,
    seller: null,
    paid: 0,
    credited: 0,
    creditedByLine: [],
    corrects: null,
  };
}

export function requireDraft({ status, number }: InvoiceFields) {
  if (status === 'draft') return;
  throw new Refusal(
    'failed-precondition',
    `${number} has been issued, so it is frozen. Correct an invoice with a credit note.`,
  );
}

function cannotIssue(reason: string) {
  return new Refusal('failed-precondition', `${reason} Edit the draft, then issue it.`);
}

/** The fields that issuing a draft sets. */
export function issuedFields(draft: InvoiceFields, billing: Billing, today: Day) {
  requireDraft(draft);
  const issuedOn = draft.datedOn ?? today;
  const dueAt = draft.dueAt ?? addDays(issuedOn, billing.termsDays);

  if (!draft.buyer.name) throw cannotIssue('This invoice does not say whom it is for.');
  if (draft.amount <= 0) throw cannotIssue('The total must be above zero.');
  if (issuedOn > today) throw cannotIssue('The invoice date is in the future.');
  if (dueAt < issuedOn) throw cannotIssue('The due date is before the invoice date.');

  return {
    status: 'sent' as const,
    number: nextInvoiceNumber(billing),
    issuedOn,
    dueAt,
    seller: billing.seller,
  };
}
