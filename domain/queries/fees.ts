import { type HoursRow, totalMinutes } from '@domain/queries/hours';
import { hourlyRateOf } from '@domain/rules/billing';
import { lineNet, percentOf } from '@domain/rules/invoice-totals';
import { sumOf } from '@domain/rules/sum';
import type { Billing, Fee } from '@domain/schemas/billing';
import { type InvoiceFields, PER_HOUR } from '@domain/schemas/invoice';
import type { Phase, Project } from '@domain/schemas/projects';

/** `hours` and `invoices` are those of the one project. */
type FeeFacts = {
  project: Pick<Project, 'id' | 'name' | 'phases'>;
  fee: Fee;
  billing: Billing;
  hours: readonly HoursRow[];
  invoices: readonly InvoiceFields[];
};

export type FeeReport = ReturnType<typeof feeReport>;
export type PhaseReport = FeeReport['phases'][number];

/** Rounds the running total and not each share, so that shares of 100% add up to the fee exactly. */
function phaseFee(amount: number, phases: readonly Phase[], index: number) {
  const upTo = (count: number) =>
    percentOf(
      amount,
      sumOf(phases.slice(0, count), (phase) => phase.share),
    );
  return upTo(index + 1) - upTo(index);
}

/** Time that cannot be billed still uses up the fee, so `spent` counts it. */
function timeSpent({ fee, billing }: FeeFacts, rows: readonly HoursRow[]) {
  const valueOf = ({ ownerId, minutes }: HoursRow) =>
    lineNet({
      quantity: minutes,
      baseQuantity: PER_HOUR,
      unitPriceMinor: hourlyRateOf(ownerId, fee, billing) ?? 0,
    });
  return {
    minutes: totalMinutes(rows),
    unbilledMinutes: sumOf(rows, (row) => row.unbilledMinutes),
    spent: sumOf(rows, valueOf),
  };
}

/** The time and the invoice lines of the phases that `covers` picks. */
function activity(facts: FeeFacts, covers: (item: { phaseId: string | null }) => boolean) {
  const netOf = (isDraft: boolean) =>
    sumOf(
      facts.invoices
        .filter(
          ({ status, currency }) =>
            currency === facts.fee.currency && (status === 'draft') === isDraft,
        )
        .flatMap((invoice) => invoice.lines.filter(covers)),
      lineNet,
    );
  return {
    ...timeSpent(facts, facts.hours.filter(covers)),
    billed: netOf(false),
    drafted: netOf(true),
  };
}

function phaseReport(facts: FeeFacts, phase: Phase, index: number) {
  const fee = phaseFee(facts.fee.amount, facts.project.phases, index);
  const earned = percentOf(fee, phase.percent);
  const done = activity(facts, ({ phaseId }) => phaseId === phase.id);
  const billed = done.billed + (facts.fee.billedBefore[phase.id] ?? 0);
  return {
    ...phase,
    ...done,
    fee,
    earned,
    billed,
    toBill: Math.max(0, earned - billed - done.drafted),
    overBy: overBy(fee, done.spent),
  };
}

/** Work with no fee is billed by the hour, so it cannot outrun one. */
function overBy(fee: number, spent: number) {
  return fee > 0 ? Math.max(0, spent - fee) : 0;
}

/** How a project stands against its fee. Amounts are before tax, in minor units of `fee.currency`. */
export function feeReport(facts: FeeFacts) {
  const { project, fee, billing, hours } = facts;
  const phases = project.phases.map((phase, index) => phaseReport(facts, phase, index));
  const outside = activity(facts, ({ phaseId }) => !phases.some(({ id }) => id === phaseId));
  const time = timeSpent(facts, hours);

  return {
    projectId: project.id,
    projectName: project.name,
    fee,
    phases,
    /** Time and invoice lines that belong to no phase. */
    outside,
    ...time,
    earned: sumOf(phases, (phase) => phase.earned),
    billed: sumOf([...phases, outside], (part) => part.billed),
    toBill: sumOf(phases, (phase) => phase.toBill),
    overBy: overBy(fee.amount, time.spent),
    /** Time that `spent` leaves out, for want of an hourly rate. */
    unratedMinutes: totalMinutes(
      hours.filter((row) => hourlyRateOf(row.ownerId, fee, billing) === null),
    ),
  };
}
