import type { Clause } from '@server/services/assistant/interpreter/clause';
import { is, says } from '@server/services/assistant/interpreter/reading/term';
import { bestOf } from '@server/services/assistant/interpreter/slots/candidates';

/** A deal and its project often share a name, and here only the project can be meant. */
function takeOnly(clause: Clause, type: 'projects' | 'contacts') {
  const fitting = (term: (typeof clause.terms)[number]) =>
    bestOf(term.names, ['projects', 'contacts']);
  const term = clause
    .all('name')
    .find((one) => fitting(one).length === 1 && fitting(one)[0]?.type === type);
  clause.use(term);
  return term && fitting(term)[0]?.id;
}

/** Which invoices a clause means: by project, by client, or by a number such as "INV-0024". */
export function takeInvoiceFilter(clause: Clause) {
  const number = clause.all('number').find((term) => {
    const before = clause.before(term);
    const isPrefixed = before?.end === term.start - 1 && /^[A-Z]+$|^inv$/.test(before.text);
    return !is(term, 'money') && (isPrefixed || says(before, 'invoice', 'number'));
  });
  clause.use(number, number && clause.before(number));
  clause.takeAll('invoices', 'projects', 'contacts');
  return {
    number: number?.text,
    project: takeOnly(clause, 'projects'),
    client: takeOnly(clause, 'contacts'),
  };
}
