import type { Clause } from '@server/services/assistant/interpreter/clause';
import type { Term } from '@server/services/assistant/interpreter/reading/term';

/** An amount in another currency is left in the clause, since Lintel converts none. */
export function takeAmount(clause: Clause, currency: string, term: Term | undefined) {
  const said = term?.currency ?? currency;
  if (said !== currency && !(said === 'dollar' && currency.endsWith('D'))) return undefined;
  clause.use(term);
  return term?.number;
}
