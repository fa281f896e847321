import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import { bestOf } from '@server/services/assistant/interpreter/slots/candidates';
import type { Cue } from '@server/services/assistant/interpreter/vocabulary/cues';

/** "Remind Milo to…" sets him a task, and "have Milo take it" hands a record over. */
export function readDelegations(terms: Term[]) {
  const senses = new Map<Term | undefined, Cue[]>();

  for (const [at, term] of terms.entries()) {
    const [person, next] = [terms[at + 1], terms[at + 2]];
    if (!is(person, 'name') || bestOf(person?.names).some(({ type }) => type !== 'members'))
      continue;

    if (says(term, 'remind') && /^to\b/.test(next?.words ?? '')) senses.set(term, ['remind']);
    if (
      says(term, 'have', 'let') &&
      says(next, 'take', 'take over', 'take on', 'handle', 'look after')
    )
      senses.set(term, ['assign']).set(next, ['owner']);
  }
  return terms.map((term) => ({ ...term, cues: senses.get(term) ?? term.cues }));
}
