import type { Clause } from '@server/services/assistant/interpreter/clause';
import { isSaying, type Saying } from '@server/services/assistant/interpreter/meaning';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import { takeAmount } from '@server/services/assistant/interpreter/slots/amount';
import { bestOf } from '@server/services/assistant/interpreter/slots/candidates';
import {
  capitalised,
  firstRun,
  phraseAfter,
  restAfter,
  takeText,
} from '@server/services/assistant/interpreter/slots/free-text';
import { namesOf, takeLink } from '@server/services/assistant/interpreter/slots/links';
import { takeSource } from '@server/services/assistant/interpreter/slots/source';
import { STATES_OF } from '@server/services/assistant/interpreter/slots/states';
import { WORKS } from '@server/services/assistant/interpreter/vocabulary/asides';
import { type Cue, DOUBT_CUES, GLUE } from '@server/services/assistant/interpreter/vocabulary/cues';
import type { RecordType } from '@server/services/assistant/memory';
import type { FieldsInput } from '@server/services/assistant/tools/record-fields';

type DetailReader = (clause: Clause, scene: Scene) => FieldsInput | Saying;

/** Takes a value with the words that announce it: "email is", "worth", "due on". */
function takeLabelled(clause: Clause, value: Term | undefined, ...labels: Cue[]) {
  if (!value) return undefined;
  const label = clause.before(value, 'be', 'colon', 'preposition', 'article');

  if (is(label, ...labels)) clause.use(label);
  clause.use(value);
  return value;
}

/** A record that the new one is for. A name that goes on in other words is part of a new name. */
export function findLinkTerm(
  clause: Clause,
  type: 'contacts' | 'projects' | 'members',
  ...leads: string[]
) {
  return clause.all('name').findLast((term) => {
    const before = clause.before(term, 'article', 'be');
    const after = clause.after(term);
    const isAnnounced =
      says(before, ...leads) ||
      is(before, type === 'members' ? 'owner' : type) ||
      (type !== 'members' && (is(before, 'comma') || !before));
    const isWhole =
      !after ||
      !clause.isFree(after) ||
      after.words.startsWith('to ') ||
      is(after, 'called', 'due', 'value', 'when', 'quote', 'projects', 'owner', 'bound', ...GLUE);
    return (
      bestOf(term.names, [type]).length > 0 && isAnnounced && isWhole && !is(after, 'possessive')
    );
  });
}

function readLink(field: 'client' | 'project', ...leads: string[]): DetailReader {
  return (clause, scene) => {
    const type = field === 'client' ? 'contacts' : 'projects';
    const term = takeLabelled(clause, findLinkTerm(clause, type, ...leads), type);
    if (term && is(clause.after(term), type)) clause.use(clause.after(term));

    const link = takeLink(clause, scene, type, term);
    if (link || type === 'contacts') return isSaying(link) ? link : { [field]: link?.id };

    // In "a Mill Lane deadline" the name is only the link. In "send the Mill Lane plans" it is also title.
    const [within] = namesOf(clause, type).filter((one) => bestOf(one.names)[0]?.fit === 'whole');
    const [project, ...namesakes] = bestOf(within?.names, [type]);
    if (within && project && namesakes.length === 0) {
      if (is(clause.before(within, 'article', 'new'), 'create')) clause.use(within);
      return { project: project.id };
    }

    const pronoun = clause
      .all('it')
      .find((one) => says(clause.before(one), ...leads) && !says(one, 'him', 'her'));
    const [focus, ...others] = scene.memory.focus;
    if (!pronoun || focus?.type !== type || others.length > 0) return {};
    clause.use(pronoun, clause.find(type));
    return { [field]: focus.id };
  };
}

function takeState<S extends Cue>(clause: Clause, states: readonly S[]) {
  const term = clause
    .all(...states)
    .find(
      (one) =>
        !one.isProper &&
        !is(one, 'called') &&
        !is(clause.after(one), 'unknown') &&
        states.some((state) => state.replace('_', ' ') === one.words),
    );
  clause.use(term, ...(term ? clause.all('status') : []));
  return states.find((state) => is(term, state));
}

const readReach: DetailReader = (clause) => ({
  email: takeLabelled(clause, clause.find('emailValue'), 'email')?.text,
  phone: takeLabelled(clause, clause.find('phoneValue'), 'phone')?.text,
});

const readNotes: DetailReader = (clause) => {
  const label = clause
    .all('notes')
    .find((term) => is(clause.after(term), 'colon') || says(clause.after(term), 'that', 'saying'));
  const opener = label && clause.after(label);
  clause.use(label, opener);
  return { notes: opener && takeText(clause, restAfter(clause, opener)) };
};

/** What an enquiry is about goes into its notes. */
const readTopic: DetailReader = (clause) => {
  const label = clause
    .all('preposition')
    .find((term) => says(term, 'about', 're', 'regarding') && is(clause.after(term), 'article'));
  const hasNote = clause.terms.some((term) => is(term, 'notes'));
  const topic = label && !label.isProper && !hasNote ? phraseAfter(clause, label) : [];
  return label && topic.length > 0
    ? { notes: capitalised(takeText(clause, [label, ...topic])) }
    : {};
};

/** "…, kitchen extension", "…, wants a loft conversion": what is left once a lead has its name. */
export function takeWorks(clause: Clause) {
  const works = clause
    .leftovers()
    .find((term) => term.words.split(' ').some((word) => WORKS.includes(word)));
  const comma = works && clause.all('comma').findLast(({ start }) => start < works.start);
  const run = comma ? firstRun(clause, clause.following(comma)) : [];
  const isPlain = run.every((term) => says(term, 'wants') || !is(term, 'when', ...DOUBT_CUES));
  return works && run.includes(works) && isPlain ? capitalised(takeText(clause, run)) : undefined;
}

const readCompany: DetailReader = (clause) => {
  const label =
    clause.find('company') ??
    clause
      .all('preposition')
      .find(
        (term) =>
          says(term, 'at', 'from', 'of') &&
          (clause.after(term)?.isProper || is(clause.after(term), 'unknown', 'name')),
      );
  if (!label) return {};

  clause.use(label);
  return { company: takeText(clause, phraseAfter(clause, label)) };
};

const readDay: DetailReader = (clause) => {
  const term = takeLabelled(
    clause,
    clause.all('when').findLast(({ when }) => when?.isDay),
    'due',
  );
  clause.takeAll('clockTime');
  return { date: term?.when?.ahead.to };
};

const readValue: DetailReader = (clause, { studio }) => {
  const isAnnounced = (term: Term) =>
    (is(clause.before(term, 'colon', 'be'), 'value', 'preposition', 'comma') ||
      /\d\d00$/.test(term.words)) &&
    !clause.after(term)?.isProper;
  const term = clause.find('money') ?? clause.all('number').find(isAnnounced);
  const value = takeAmount(clause, studio.currency, term);
  if (value !== undefined) takeLabelled(clause, term, 'value');
  return { value };
};

const READERS: Record<RecordType, DetailReader[]> = {
  leads: [
    readNotes,
    readTopic,
    readReach,
    (clause) => ({ status: takeState(clause, STATES_OF.leads) }),
    (clause, scene) => ({ source: takeSource(clause, scene, clause.has('called', 'quote')) }),
  ],
  contacts: [readNotes, readReach, readCompany],
  deals: [
    readValue,
    readDay,
    (clause) => ({ stage: takeState(clause, STATES_OF.deals) }),
    readLink('client', 'for', 'with', 'to'),
  ],
  projects: [readLink('client', 'for', 'with')],
  deadlines: [readDay, readLink('project', 'for', 'to', 'on', 'under', 'in', 'at', 'against')],
};

/** Takes all that the clause says of a new record, apart from its name. */
export function takeDetails(clause: Clause, scene: Scene, type: RecordType): FieldsInput | Saying {
  const details = READERS[type].map((read) => read(clause, scene));
  return details.find(isSaying) ?? Object.assign({}, ...details);
}
