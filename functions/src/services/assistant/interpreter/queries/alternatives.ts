import { has } from '@server/services/assistant/interpreter/reading/clause-shapes';
import { isAlike } from '@server/services/assistant/interpreter/reading/replacement';
import { is, type Term } from '@server/services/assistant/interpreter/reading/term';

const ALTERNATIVES_MAX = 4;

const isJoint = (term: Term) => is(term, 'and', 'or', 'versus', 'comma');
const isSmall = (term: Term) => isJoint(term) || is(term, 'article', 'preposition', 'possessive');

/** The terms that are listed from `at` on. A source can be any word. */
function listFrom(terms: Term[], at: number): Term[] {
  const [first, ...rest] = terms.slice(at);
  if (!first) return [];
  const gap = rest.findIndex((term) => !isSmall(term));
  const next = rest[gap];
  const isListed =
    next &&
    rest.slice(0, gap).some(isJoint) &&
    (isAlike(first, next) || (has([first, next], 'channel') && has([first, next], 'unknown')));
  return isListed ? [first, ...listFrom(terms, at + gap + 1)] : [first];
}

/** "Leads from Houzz or Google" as one question for each, where a filter could take only one. */
export function splitAlternatives(terms: Term[], unread: Term[]) {
  if (has(terms, 'not', 'except')) return [];
  const at = terms.findIndex((_term, index) => listFrom(terms, index).length > 1);
  const listed = at < 0 ? [] : listFrom(terms, at);
  if (listed.length > ALTERNATIVES_MAX || !listed.some((term) => unread.includes(term))) return [];

  const end = terms.findLastIndex((term) => listed.includes(term)) + 1;
  return listed.map((term) => [...terms.slice(0, at), term, ...terms.slice(end)]);
}
