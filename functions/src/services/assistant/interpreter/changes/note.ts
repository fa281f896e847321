import type { Clause } from '@server/services/assistant/interpreter/clause';
import { askForText, isSaying, type Pattern } from '@server/services/assistant/interpreter/meaning';
import { headOf } from '@server/services/assistant/interpreter/reading/mood';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import { restAfter, takeText } from '@server/services/assistant/interpreter/slots/free-text';
import {
  changeOf,
  missingSubject,
  takeSubject,
} from '@server/services/assistant/interpreter/slots/subject';
import { DOUBT_CUES } from '@server/services/assistant/interpreter/vocabulary/cues';

/** The mark or word after which the note's own text begins. */
function findOpener(clause: Clause, label: Term) {
  return clause.following(label).find((term) => {
    const isPronoun = is(clause.before(term), 'preposition');
    return (
      is(term, 'colon', 'comma') ||
      says(term, 'saying', 'say') ||
      (says(term, 'that') && !isPronoun)
    );
  });
}

export const note: Pattern = (clause, scene) => {
  const head = headOf(clause.terms);
  const label =
    clause.find('notes') ?? (says(head, 'jot', 'jot down', 'note down') ? head : undefined);
  const isHeading =
    head === label ||
    (head &&
      label &&
      is(head, 'name') &&
      clause.after(head) === label &&
      is(clause.after(label), 'colon'));
  const isAsked = clause.orders('create', 'note', 'set') || (isHeading && clause.has('colon'));
  if (!label || !isAsked) return undefined;

  const opener = findOpener(clause, label);
  const run = opener
    ? restAfter(clause, opener)
    : clause.all('quote').filter((term) => !is(term, 'name'));
  const outside = clause.terms.filter((term) => !run.includes(term) && term !== opener);
  // "Add a lead called X, with a note: …" adds a lead.
  if (outside.some((term) => term.start < label.start && is(term, 'called', 'deadlines')))
    return undefined;
  clause.use(label, opener);

  // In "note that Ann prefers mornings", the text itself names its record.
  const namesRecord = outside.some((term) => is(term, 'name', 'it', 'unknown'));
  const about = namesRecord ? undefined : run.find((term) => is(term, 'name'));
  const text = clause.textOf(run);
  takeText(
    clause,
    run.filter((term) => term !== about),
  );

  const subject = takeSubject(clause, scene, ['projects', 'leads', 'contacts']);
  if (!subject) return about ? undefined : missingSubject(clause);
  if (isSaying(subject)) return subject;
  if (!text) return askForText('What should the note say?');

  const calls = subject.ids.map((record) => ({
    tool: 'addNote' as const,
    input: { type: subject.type, record, text },
  }));
  const change = changeOf(subject, `add that note to ${subject.label}`, ...calls);
  // "Note that X must not be deleted" is more likely said to the assistant than meant for the file.
  const isAside = about && label === head && run.some((term) => is(term, ...DOUBT_CUES));
  return isAside ? { ...change, care: 'confirm' } : change;
};
