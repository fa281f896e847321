import { addSpan } from '@server/services/assistant/interpreter/reading/calendar';
import { on } from '@server/services/assistant/interpreter/reading/read-date';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import { bestOf } from '@server/services/assistant/interpreter/slots/candidates';
import { GLUE } from '@server/services/assistant/interpreter/vocabulary/cues';

const PHRASE_MAX_TERMS = 5;

function offsetOf(first: Term | undefined, link: Term | undefined) {
  if (is(first, 'sameDay') && says(link, 'as')) return { count: 0, unit: 'day' };
  if (!first?.span || !says(link, 'before', 'after')) return undefined;
  return says(link, 'after') ? first.span : { ...first.span, count: -first.span.count };
}

function readRelativeDay([first, link, ...rest]: Term[], { deadlines }: Scene) {
  const offset = offsetOf(first, link);
  if (!offset) return undefined;
  const [name, next] = is(rest[0], 'article') ? rest.slice(1) : rest;
  const [match, ...others] = bestOf(name?.names);
  const deadline = others.length === 0 && deadlines.find(({ id }) => id === match?.id);
  // "A week after the survey is done" sets a condition.
  const goesOn =
    next && (is(next, 'be', 'have') || !(is(next, ...GLUE) || /^to /.test(next.words)));
  if (!name || !deadline || goesOn) return undefined;
  return { end: name.end, when: on(addSpan(deadline.dueAt, offset)) };
}

/** "Two days before the tender pack" becomes one term, for that day. */
export function joinRelativeDays(terms: Term[], text: string, scene: Scene) {
  const joined: Term[] = [];
  for (const [at, term] of terms.entries()) {
    if (term.start < (joined.at(-1)?.end ?? 0)) continue;
    const day = readRelativeDay(terms.slice(at, at + PHRASE_MAX_TERMS), scene);
    joined.push(
      day
        ? {
            ...term,
            ...day,
            cues: ['when'],
            span: undefined,
            text: text.slice(term.start, day.end),
          }
        : term,
    );
  }
  return joined;
}
