import { Refusal } from '@domain/contracts/errors';
import { INVOICE_MAX_LINES, INVOICE_MAX_TIME_ENTRIES } from '@domain/limits/finance';
import type { PhaseReport } from '@domain/queries/fees';
import { byPhaseAndPerson, totalMinutes } from '@domain/queries/hours';
import { hourlyRateOf } from '@domain/rules/billing';
import { formatDay } from '@domain/rules/dates';
import { formatMoney } from '@domain/rules/money';
import { joinFacts } from '@domain/rules/words';
import type { Billing, Fee } from '@domain/schemas/billing';
import { type InvoiceLine, PER_HOUR } from '@domain/schemas/invoice';
import type { Project } from '@domain/schemas/projects';
import type { Member } from '@domain/schemas/studio';
import type { TimeEntry } from '@domain/schemas/time-entry';

type Terms = { project: Project; fee: Fee; billing: Billing };

/** Bills what a phase has earned and no invoice or draft holds yet. */
export function phaseLine(phase: PhaseReport, { fee, billing }: Terms): InvoiceLine {
  const money = (minor: number) => formatMoney(minor, fee.currency);
  const earlier = phase.earned - phase.toBill;
  const less = earlier > 0 ? `, less ${money(earlier)} already billed` : '';
  return {
    description: `${phase.name}: ${phase.percent}% of the ${money(phase.fee)} stage fee${less}`,
    quantity: 1,
    baseQuantity: 1,
    unitPriceMinor: phase.toBill,
    taxPct: billing.taxPct,
    phaseId: phase.id,
    timeEntryIds: [],
  };
}

/** A line for each phase and person. Where one invoice cannot hold them all, the oldest go first. */
export function hoursLines(
  entries: readonly TimeEntry[],
  members: readonly Member[],
  { project, fee, billing }: Terms,
) {
  const oldest = [...entries]
    .sort((a, b) => a.day.localeCompare(b.day))
    .slice(0, INVOICE_MAX_TIME_ENTRIES);

  return byPhaseAndPerson(oldest)
    .slice(0, INVOICE_MAX_LINES)
    .map((group): InvoiceLine => {
      const [{ ownerId, phaseId, day }] = group;
      const name = members.find(({ id }) => id === ownerId)?.name ?? 'A former member';
      const rate = hourlyRateOf(ownerId, fee, billing);
      if (rate === null)
        throw new Refusal(
          'failed-precondition',
          `${name} has no hourly rate in ${fee.currency}. Set one under Hourly rates, or with the project's fee.`,
        );

      const days = [...new Set([day, group.at(-1)?.day ?? day])].map(formatDay).join(' to ');
      return {
        description: joinFacts(
          project.phases.find(({ id }) => id === phaseId)?.name ?? 'Time',
          name,
          days,
        ),
        quantity: totalMinutes(group),
        baseQuantity: PER_HOUR,
        unitPriceMinor: rate,
        taxPct: billing.taxPct,
        phaseId,
        timeEntryIds: group.map(({ id }) => id),
      };
    });
}
