import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import type { Cue } from '@server/services/assistant/interpreter/vocabulary/cues';

/** After "all", "but keep X", "leave out X" and "not X though" each mean "except X". */
export function readExceptions(terms: Term[]) {
  const start = terms.findIndex((term) => is(term, 'all'));
  const senses = new Map<Term | undefined, Cue[]>();

  for (const [at, term] of terms.entries()) {
    if (start < 0 || at <= start || !says(term, 'keep', 'leave', 'skip', 'spare', 'not')) continue;
    const [name, next] = terms
      .slice(at + 1)
      .filter((other) => !is(other, 'article') && !says(other, 'out'));
    const joints = terms
      .slice(at - 2, at)
      .filter((other) => is(other, 'comma', 'stop', 'contrast') && !is(other, 'questionMark'));
    if (!is(name, 'name') || joints.at(-1) !== terms[at - 1]) continue;

    senses.set(term, ['except']);
    for (const joint of joints) senses.set(joint, ['comma']);
    if (says(next, 'though', 'alone')) senses.set(next, ['filler']);
  }
  return terms.map((term) => ({ ...term, cues: senses.get(term) ?? term.cues }));
}
