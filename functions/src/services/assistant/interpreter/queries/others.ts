import { specOf } from '@domain/collections';
import { countOf } from '@domain/rules/words';
import { Clause } from '@server/services/assistant/interpreter/clause';
import { type Pattern, query, say } from '@server/services/assistant/interpreter/meaning';
import { LISTS } from '@server/services/assistant/interpreter/queries/lists';
import { is, says } from '@server/services/assistant/interpreter/reading/term';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import { SELECT } from '@server/services/assistant/interpreter/slots/bulk';
import { bestOf } from '@server/services/assistant/interpreter/slots/candidates';
import { namesOf } from '@server/services/assistant/interpreter/slots/links';
import { RECORD_TYPES, type RecordType } from '@server/services/assistant/memory';
import type { ToolCall } from '@server/services/assistant/tools/all-tools';
import { bullets, linkTo, paragraphs } from '@server/services/assistant/wording/markdown';

/** By their names, or by whose they are. */
function takeLeftOut(clause: Clause, scene: Scene, type: RecordType) {
  const names = namesOf(clause, type);
  clause.use(...names);
  clause.takeAll(type);
  return names.length > 0
    ? names.flatMap((term) => bestOf(term.names, [type]))
    : SELECT[type](clause, scene);
}

/** "Deals other than the spa", "leads that are not Ann's". Only deals, which have totals, need their tool. */
export const others: Pattern = (clause, scene) => {
  const except = clause.terms.find(
    (term) =>
      (is(term, 'except') || says(term, 'not', 'without')) &&
      is(clause.after(term, 'article', 'preposition'), 'name'),
  );
  if (!except || clause.verb) return undefined;

  const rest = clause.following(except);
  const end = rest.findIndex(
    (term) => !is(term, 'name', 'article', 'preposition', 'possessive', 'and', 'or', 'comma'),
  );
  const excepted = new Clause(end < 0 ? rest : rest.slice(0, end), '');
  const asked = new Clause(
    clause.terms.filter((term) => term !== except && !excepted.terms.includes(term)),
    '',
  );
  const kind = asked.has('largest', 'smallest', 'average', 'newest', 'oldest', 'next')
    ? asked.find(...RECORD_TYPES)
    : asked.find('plural');
  const type =
    RECORD_TYPES.find((one) => is(kind, one)) ??
    (clause.mood === 'question' && asked.has('due', 'overdue') ? 'deadlines' : undefined);
  if (!type) return undefined;

  const leftOut = new Set(takeLeftOut(excepted, scene, type).map(({ id }) => id));
  const call = type === 'deals' ? LISTS.deals(asked, scene) : undefined;
  const fitting = new Set(SELECT[type](asked, scene).map(({ id }) => id));
  asked.takeAll(type, 'wh', 'show', 'auxiliary', 'all', 'count', 'me', 'it', 'about');
  const isRead = asked.leftovers().length === 0 && !excepted.has('name');
  if (!isRead && clause.mood !== 'question') return undefined;

  clause.use(...clause.terms);
  if (!isRead) return say('I can leave records out of a list or a count, but not out of that.');
  if (call) return query({ ...call, input: { ...call.input, except: [...leftOut] } } as ToolCall);

  const records = scene[type].filter(({ id }) => fitting.has(id) && !leftOut.has(id));
  return say(
    paragraphs(
      `That leaves ${countOf(records.length, specOf(type).noun)}.`,
      bullets(records, (record) => linkTo(scene, type, record)),
    ),
  );
};
