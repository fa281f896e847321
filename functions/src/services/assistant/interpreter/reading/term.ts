import type { DayRange } from '@domain/rules/dates';
import type { Cue } from '@server/services/assistant/interpreter/vocabulary/cues';
import type { Ref, Span } from '@server/services/assistant/memory';

export type NameMatch = Ref & {
  name: string;
  /** The project of a deadline, phase or document; the contact of a deal or project. */
  parentId: string | null;
  /** `start` and `part` are some of the name's words, with and without its first. */
  fit: 'whole' | 'start' | 'part';
  /** `guess` is a slip in a lone word, which may as well be another name. */
  spelling: 'exact' | 'typo' | 'guess';
};

/** "Friday" and "March" lie ahead for a deadline, and behind for something that has happened. */
export type When = {
  ahead: DayRange;
  behind: DayRange;
  /** Whether it can stand for one day, the range's last. */
  isDay: boolean;
  /** Set for "the 27th", whose month depends on what is being moved. */
  dayOfMonth?: number;
};

export type TimeSpan = { count: number; unit: string };

/** Everything that a stretch of words could mean. Patterns pick the meaning that fits them. */
export type Sense = {
  cues: readonly Cue[];
  names?: NameMatch[];
  when?: When;
  span?: TimeSpan;
  /** An amount in whole units, a percentage, or minutes. */
  number?: number;
  /** Where an amount names one. */
  currency?: string;
};

/** A sense, and how many tokens it takes. */
export type Found = Sense & { length: number };

export type Term = Sense &
  Span & {
    text: string;
    words: string;
    /** Reads as part of a name: by a capital that no sentence start explains, or after "called". */
    isProper: boolean;
  };

export function is(term: Term | undefined, ...cues: readonly Cue[]) {
  return term !== undefined && cues.some((cue) => term.cues.includes(cue));
}

export function says(term: Term | undefined, ...phrases: string[]) {
  return term !== undefined && phrases.includes(term.words);
}

/** The longest of the forms that the words begin with. */
export function matchForms<T>(words: string[], forms: readonly (readonly [RegExp, T])[]) {
  const line = `${words.join(' ')} `;
  const matches = forms.flatMap(([pattern, read]) => {
    const match = pattern.exec(line);
    return match ? [{ match, read, length: match[0].split(' ').length }] : [];
  });
  return matches.sort((a, b) => b.length - a.length)[0];
}

/** A pattern over whole words, for `matchForms`. */
export function form(source: string) {
  return new RegExp(`^(?:${source})(?= )`);
}
