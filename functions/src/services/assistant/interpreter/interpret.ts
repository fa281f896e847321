import { completeRequest, isNo, isYes } from '@server/services/assistant/interpreter/answers';
import { readClause, type Reading } from '@server/services/assistant/interpreter/read-clause';
import { namesRecord } from '@server/services/assistant/interpreter/reading/clause-shapes';
import { headOf } from '@server/services/assistant/interpreter/reading/mood';
import { readTerms } from '@server/services/assistant/interpreter/reading/read-terms';
import { repaired } from '@server/services/assistant/interpreter/reading/repairs';
import { splitClauses } from '@server/services/assistant/interpreter/reading/split-clauses';
import { is, type Term } from '@server/services/assistant/interpreter/reading/term';
import {
  type Interpretation,
  only,
  respond,
  UNCHANGED,
} from '@server/services/assistant/interpreter/respond';
import { isChange, lastChange, type Scene } from '@server/services/assistant/interpreter/scene';
import { bestOf } from '@server/services/assistant/interpreter/slots/candidates';
import type { Ref, Request } from '@server/services/assistant/memory';

/** More than this is a pasted text, whose sentences are not the user's requests. */
const CLAUSES_MAX = 8;
const REPAIRS_MAX = 3;

/**
 * What "it" means in the next clause; after anything unclear, nothing.
 * `isOwn` is where this message set the focus, which then outlasts "they were keen".
 */
function focusAfter({ clause, meaning }: Reading, focus: Ref[], isOwn: boolean): Ref[] {
  if (meaning?.kind === 'change' && meaning.care !== 'confirm' && !clause.has('unknown'))
    return meaning.targets;
  // A record that was ruled out is not what “it” or “them” goes on to mean.
  if (
    meaning?.kind === 'saying' &&
    !clause.verb &&
    clause.terms.some((term) => is(term, 'except', 'not'))
  )
    return [];

  const isClear = (term: Term) =>
    ![clause.before(term), clause.after(term)].some(
      (other) =>
        is(other, 'unknown', 'number') &&
        (other?.isProper || !term.names?.some(({ fit }) => fit === 'whole')),
    );
  const names = clause.terms.filter((term) => is(term, 'name'));
  const goesOn =
    is(headOf(clause.terms), 'it', 'them', 'we') && !clause.terms.some(({ isProper }) => isProper);
  if (
    names.length === 0 &&
    ((goesOn && isOwn) || (meaning?.kind !== 'query' && !clause.has('unknown')))
  )
    return focus;
  return names
    .filter(isClear)
    .flatMap((term) =>
      bestOf(term.names).filter(({ type, spelling }) => type !== 'members' && spelling !== 'guess'),
    );
}

/** What "the same" means in the next clause. A change is forgotten once the talk moves on. */
function callAfter({ clause, meaning, unread }: Reading, scene: Scene) {
  if (meaning?.kind === 'change' && meaning.care !== 'confirm' && unread.length === 0)
    return meaning.calls[0] ?? null;
  const movesOn = clause.mood === 'question' || namesRecord(clause.terms);
  return movesOn && lastChange(scene) ? null : scene.memory.lastQuery;
}

function readClauses(clauses: Term[][], text: string, scene: Scene) {
  let { focus, lastQuery } = scene.memory;
  const readings = clauses.map((terms) => {
    const memory = { ...scene.memory, focus, lastQuery };
    const reading = readClause(terms, text, { ...scene, memory });
    lastQuery = callAfter(reading, { ...scene, memory });
    focus = focusAfter(reading, focus, focus !== scene.memory.focus);
    return reading;
  });
  return {
    readings,
    focus: focus.flatMap(({ type, id, isPlanned }) => (isPlanned ? [] : { type, id })),
  };
}

function readAsMeant(
  request: Request,
  terms: Term[],
  scene: Scene,
  repairsLeft = REPAIRS_MAX,
): Interpretation {
  const meant = repairsLeft > 0 && repaired(request, terms);
  if (meant) return readAsMeant(meant, readTerms(meant, scene), scene, repairsLeft - 1);

  const clauses = splitClauses(terms);
  const { readings, focus } =
    clauses.length > CLAUSES_MAX
      ? { readings: [], focus: [] }
      : readClauses(clauses, request.text, scene);
  const response = respond(readings, request);
  return { ...response, memory: { focus, ...response.memory } };
}

function readMessage(request: Request, scene: Scene): Interpretation {
  const terms = readTerms(request, scene);
  const { offer, question } = scene.memory;
  if (offer.length > 0 && isYes(terms)) return only(offer);
  if ((offer.length > 0 || question) && isNo(terms)) return only([`All right. ${UNCHANGED}`]);

  const completed = question && completeRequest(question, request, terms);
  if (completed)
    return readMessage(completed, { ...scene, memory: { ...scene.memory, question: null } });

  return readAsMeant(request, terms, scene);
}

/** What a message asks for, as tool calls and things to say. It is pure: the tools do the rest. */
export function interpret(request: Request, scene: Scene): Interpretation {
  const read = readMessage(request, scene);
  const lastQuery = read.steps.findLast(isChange);
  return lastQuery ? { ...read, memory: { ...read.memory, lastQuery } } : read;
}
