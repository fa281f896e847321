import type { Clause } from '@server/services/assistant/interpreter/clause';
import { namesRecord } from '@server/services/assistant/interpreter/reading/clause-shapes';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import type { Subject } from '@server/services/assistant/interpreter/slots/subject';
import type { RecordType } from '@server/services/assistant/memory';

const ENDINGS = [
  'done',
  'all done',
  'done and dusted',
  'complete',
  'completed',
  'finished',
  'wrapped up',
];
const OUTCOMES = ['won', 'lost', 'converted'];

/** `target` is the term that names the new `state`. */
type StateChange = { clause: Clause; target: Term; subject: Subject<RecordType>; state: string };
type Doubt = (change: StateChange, scene: Scene) => boolean;

/** "I've finished at Mill Lane", "park at Mill Lane", "we spoke about Oak Barn". */
const isOnlyMentioned: Doubt = ({ clause, target, subject: { type, term } }) => {
  const before = term && clause.before(term, 'article');
  if (!before || !is(before, 'preposition') || is(clause.before(before), type)) return false;
  if (clause.verb) return target === clause.verb && !says(before, 'on');
  if (target.words.endsWith('go ahead')) return !says(before, 'on', 'for');
  if (is(target, 'contacted')) return !says(before, 'to', 'with');
  return (
    !is(target, 'negotiation') && !says(before, 'of', ...(type === 'projects' ? [] : ['with']))
  );
};

/** "Mill Lane was submitted" and "finish Mill Lane" do not end a whole project. */
const endsProjectLoosely: Doubt = ({ clause, target, subject: { type, care } }) =>
  type === 'projects' &&
  (clause.verb
    ? says(target, 'close', 'finish')
    : is(target, 'done') && (!says(target, ...ENDINGS) || care !== 'named'));

/** A bare "pause" or "restart" may be said to the assistant itself. */
const isBareVerb: Doubt = ({ clause, target, subject: { type, term, care } }) =>
  target === clause.verb && type === 'projects' && !term && care !== 'bulk';

const isLooselyPut: Doubt = ({ clause, target, subject: { care } }) =>
  says(clause.before(target), 'basically', 'roughly', 'briefly', 'so') ||
  (is(target, 'done') && clause.terms.some((term) => says(term, 'for now'))) ||
  ((is(target, 'converted') || says(target, 'confirmed')) &&
    care !== 'named' &&
    !clause.terms.some((term) => is(term, 'deals')));

/** "Ann lost the quote" tells of Ann, and a deal that "is closed" may have gone either way. */
const mayNotBeOurs: Doubt = ({ clause, target }) =>
  says(target, 'closed')
    ? !clause.has('we') && clause.terms.filter((term) => is(term, 'won')).length === 1
    : says(target, 'lost', 'won') &&
      namesRecord(clause.terms.filter(({ start }) => start < target.start)) &&
      is(clause.after(target), 'article', 'deals', 'it');

/** News that would take a record backwards is more likely about something else. */
const stepsBack: Doubt = ({ subject: { ids }, state }, { leads, deals }) => {
  const current =
    leads.find(({ id }) => ids.includes(id))?.status ??
    deals.find(({ id }) => ids.includes(id))?.stage;
  if (!current) return false;
  return state === 'contacted'
    ? current !== 'new'
    : current !== state && OUTCOMES.includes(current);
};

const OF_ANY = [isOnlyMentioned, endsProjectLoosely, isBareVerb];
const OF_NEWS = [...OF_ANY, isLooselyPut, mayNotBeOurs, stepsBack];

/** Whether words that name a record and a state may not mean to put the one in the other. */
export function isDoubtful(change: StateChange, scene: Scene) {
  return (change.clause.verb ? OF_ANY : OF_NEWS).some((doubt) => doubt(change, scene));
}
