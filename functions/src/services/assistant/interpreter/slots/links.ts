import type { Clause } from '@server/services/assistant/interpreter/clause';
import type { Saying } from '@server/services/assistant/interpreter/meaning';
import type { NameMatch, Term } from '@server/services/assistant/interpreter/reading/term';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import { bestOf } from '@server/services/assistant/interpreter/slots/candidates';
import { askWhich } from '@server/services/assistant/interpreter/slots/questions';
import type { Ref } from '@server/services/assistant/memory';

/** The names still in the clause whose best reading is of this type. */
export function namesOf(clause: Clause, type: Ref['type']) {
  return clause
    .all('name')
    .filter((term) => bestOf(term.names).some((match) => match.type === type));
}

/** The one record of a type that a term names, or the question which. */
export function takeLink(
  clause: Clause,
  scene: Scene,
  type: Ref['type'],
  term: Term | undefined,
): NameMatch | Saying | undefined {
  if (!term) return undefined;
  const matches = bestOf(term.names, [type]);
  clause.use(term);
  return matches.length > 1 ? askWhich(scene, term, matches) : matches[0];
}
