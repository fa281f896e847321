import type { FeeReport } from '@domain/queries/fees';
import { formatMoney } from '@domain/rules/money';

/** Where hours have outrun the fee, a sentence each. Empty where they have not. */
export function feeWarning({ fee, overBy, phases }: FeeReport) {
  return [{ name: 'the whole project', overBy }, ...phases]
    .filter((part) => part.overBy > 0)
    .map(
      (part) => `Hours on ${part.name} are ${formatMoney(part.overBy, fee.currency)} over its fee.`,
    )
    .join('\n');
}
