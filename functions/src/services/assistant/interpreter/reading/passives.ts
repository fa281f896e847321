import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import { type Cue, SEPARATORS } from '@server/services/assistant/interpreter/vocabulary/cues';

const VERB_OF = new Map<string, Cue>([
  ['marked', 'set'],
  ['changed', 'set'],
  ['updated', 'set'],
  ['moved', 'shift'],
  ['pushed', 'shift'],
  ['rescheduled', 'shift'],
  ['deleted', 'remove'],
  ['removed', 'remove'],
  ['assigned', 'assign'],
]);
const OBJECT_MAX_TERMS = 5;

function participleAfter(terms: Term[], at: number) {
  const next = terms.slice(at + 1, at + 2 + OBJECT_MAX_TERMS);
  const end = next.find((term) => VERB_OF.has(term.words) || is(term, ...SEPARATORS));
  return end && VERB_OF.has(end.words) ? end : undefined;
}

/** "I want it marked as lost" is an order. "It should be marked as lost" is a suggestion. */
export function readPassives(terms: Term[]) {
  const senses = new Map<Term | undefined, Cue[]>();

  for (const [at, term] of terms.entries()) {
    const [before, after] = [terms[at - 1], terms[at + 1]];
    const participle = participleAfter(terms, at);
    const verb = participle && VERB_OF.get(participle.words);
    const isWanted =
      says(term, 'i want', 'i need', 'i would like') ||
      (says(term, 'get', 'have') && is(before, 'polite')) ||
      (says(term, 'can', 'could') &&
        terms.some((other) => says(other, 'please')) &&
        terms.some((other, index) => says(other, 'be') && terms[index + 1] === participle));

    if (verb && isWanted && after !== participle && !is(before, 'auxiliary')) {
      senses.set(term, [verb]).set(participle, ['filler']);
    } else if (is(term, 'hedge') && says(term, 'should', 'needs') && says(after, 'be', 'to be')) {
      const third = terms[at + 2];
      const namesChange =
        (verb && third === participle) || is(third, 'money', 'phoneValue', 'emailValue');
      const isCorrection =
        is(third, 'phoneValue', 'emailValue') ||
        (is(third, 'money') &&
          terms.some((other) => is(other, 'value') || says(other, 'not', 'wrong')));
      if (namesChange)
        senses
          .set(term, isCorrection ? ['filler'] : ['suggestion', 'filler'])
          .set(after, ['be'])
          .set(participle, ['moved']);
    }
  }
  return terms.map((term) => ({ ...term, cues: senses.get(term) ?? term.cues }));
}
