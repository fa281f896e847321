import { headOf, type Mood, moodOf } from '@server/services/assistant/interpreter/reading/mood';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import { type Cue, GLUE } from '@server/services/assistant/interpreter/vocabulary/cues';

/**
 * One pattern's go at a clause. The pattern takes the terms that it understands, in any order,
 * and what it leaves tells whether it has understood enough to act.
 */
export class Clause {
  readonly terms: readonly Term[];
  readonly mood: Mood;
  /** The verb of an order. */
  readonly verb: Term | undefined;
  private readonly text: string;
  private readonly taken = new Set<Term>();

  constructor(terms: readonly Term[], text: string) {
    this.terms = terms;
    this.text = text;
    this.mood = moodOf(terms);
    this.verb = this.mood === 'order' ? headOf(terms) : undefined;
    // "Please do mark it" is no question.
    if (this.verb && says(this.before(this.verb), 'do', 'only')) this.use(this.before(this.verb));
  }

  /** The terms not yet taken that have one of the cues. */
  all(...cues: readonly Cue[]) {
    return this.terms.filter((term) => this.isFree(term) && is(term, ...cues));
  }

  find(...cues: readonly Cue[]): Term | undefined {
    return this.all(...cues)[0];
  }

  has(...cues: readonly Cue[]) {
    return this.find(...cues) !== undefined;
  }

  take(...cues: readonly Cue[]) {
    const term = this.find(...cues);
    this.use(term);
    return term;
  }

  /** Whether there was any to take. */
  takeAll(...cues: readonly Cue[]) {
    const terms = this.all(...cues);
    this.use(...terms);
    return terms.length > 0;
  }

  /** Takes the verb, if this is an order with one of these. */
  orders(...cues: readonly Cue[]) {
    if (is(this.verb, ...cues)) this.use(this.verb);
    return is(this.verb, ...cues);
  }

  use(...terms: (Term | undefined)[]) {
    for (const term of terms) if (term) this.taken.add(term);
  }

  isFree(term: Term) {
    return !this.taken.has(term);
  }

  following(term: Term) {
    return this.terms.slice(this.terms.indexOf(term) + 1);
  }

  after(term: Term, ...skipped: Cue[]) {
    return this.following(term).find((other) => !is(other, ...skipped));
  }

  before(term: Term, ...skipped: Cue[]) {
    return this.terms
      .slice(0, this.terms.indexOf(term))
      .findLast((other) => !is(other, ...skipped));
  }

  /** A run of terms as it was typed. A lone quotation loses its marks. */
  textOf(run: readonly Term[]) {
    const [first] = run;
    if (!first || run.length === 1) return first?.text ?? '';
    return this.text.slice(first.start, run.at(-1)?.end).replace(/(^|\s)@(?=\S)/g, '$1');
  }

  /** What has a meaning of its own and was not taken. */
  leftovers() {
    return this.terms.filter((term) => this.isFree(term) && !is(term, ...GLUE));
  }
}
