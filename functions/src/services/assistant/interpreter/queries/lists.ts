import type { Clause } from '@server/services/assistant/interpreter/clause';
import { type Pattern, query } from '@server/services/assistant/interpreter/meaning';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import { ORDINALS } from '@server/services/assistant/interpreter/reading/tokens';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import {
  OPEN_STAGES,
  takeContactFilter,
  takeDeadlineFilter,
  takeDealFilter,
  takeLeadFilter,
  takeProjectFilter,
} from '@server/services/assistant/interpreter/slots/filters';
import { namesOf } from '@server/services/assistant/interpreter/slots/links';
import type { Cue } from '@server/services/assistant/interpreter/vocabulary/cues';
import { RECORD_TYPES, type RecordType } from '@server/services/assistant/memory';
import { selectDeadlines } from '@server/services/assistant/records/selections';
import type { ToolCall } from '@server/services/assistant/tools/all-tools';

/** Words that tell the type of record where no noun does: "what's late?", "what have we won?". */
const HINTS: [RecordType, Cue[]][] = [
  ['leads', ['contacted', 'qualified', 'converted', 'channel', 'source']],
  ['deals', ['won', 'negotiation', 'proposal', 'lost']],
  ['leads', ['arrived']],
  ['deadlines', ['due', 'overdue', 'upcoming', 'agenda', 'next', 'open', 'done']],
  ['projects', ['active', 'on_hold', 'archived', 'leading', 'trailing']],
  ['contacts', ['phoneValue', 'emailValue']],
  ['leads', ['new', 'untouched']],
];

function takeShow<S extends Cue>(clause: Clause, ...shows: S[]) {
  const show = [...shows, 'count' as const].find((cue) => clause.has(cue));
  clause.takeAll(...shows, 'count', 'total');
  return show;
}

/** "The top three". "The second largest" is shown below the largest. */
function takeTop(clause: Clause, ...superlatives: Cue[]) {
  const placeOf = (term: Term) =>
    is(term, 'number') && !is(term, 'money') ? term.number : ORDINALS.indexOf(term.words) + 1;
  const term = clause
    .all('number', 'unknown')
    .find(
      (one) =>
        placeOf(one) &&
        [clause.before(one), clause.after(one)].some((other) => is(other, ...superlatives)),
    );
  clause.use(term);
  return term && placeOf(term);
}

function takeLeadSplit(clause: Clause, isOfStatus: boolean) {
  const saysAny = (...words: string[]) => clause.terms.some((term) => says(term, ...words));
  const isSplit = clause.takeAll('breakdown');
  const isByOwner =
    (saysAny('who') && clause.has('largest', 'smallest')) ||
    ((isSplit || saysAny('by')) && (clause.has('owner', 'team') || saysAny('person')));
  const field = clause.takeAll('source') ? 'source' : isByOwner ? 'owner' : undefined;
  if (field) clause.takeAll('largest', 'smallest');
  return (
    field ??
    (isSplit || (clause.has('status') && !isOfStatus && saysAny('by')) ? 'status' : undefined)
  );
}

export const LISTS: Record<RecordType, (clause: Clause, scene: Scene) => ToolCall> = {
  leads(clause, scene) {
    const filter = takeLeadFilter(clause, scene);
    const splitBy = takeLeadSplit(clause, filter.statuses !== undefined);
    const top = takeTop(clause, 'newest', 'oldest');
    const isRanked = top || !clause.terms.some((term) => is(term, 'plural'));
    const show = takeShow(clause, 'share', ...(isRanked ? (['newest', 'oldest'] as const) : []));
    clause.takeAll('report', 'arrived');
    return { tool: 'findLeads', input: { ...filter, splitBy, show, top } };
  },

  contacts(clause, scene) {
    const search = clause.take('phoneValue', 'emailValue')?.text;
    const detail = (['email', 'phone'] as const).find((one) => clause.takeAll(one));
    const isLacking = detail && clause.takeAll('not');
    const having =
      !isLacking && clause.terms.some((term) => says(term, 'have', 'has', 'with'))
        ? detail
        : undefined;
    const input = {
      ...takeContactFilter(clause, scene),
      search,
      having,
      lacking: isLacking ? detail : undefined,
    };
    return { tool: 'findContacts', input: { ...input, show: takeShow<never>(clause) } };
  },

  deals(clause, scene) {
    const filter = takeDealFilter(clause, scene);
    const isSplit =
      clause.takeAll('breakdown') ||
      (clause.has('phases') && clause.terms.some((term) => says(term, 'by')));
    const asksWorth =
      clause.has('total', 'value') && !clause.has('all', 'count', 'largest', 'smallest', 'average');
    const top = takeTop(clause, 'largest', 'smallest');
    const show = takeShow(clause, 'largest', 'smallest', 'average');
    clause.takeAll('value', 'owed');

    const isUnfiltered = Object.values(filter).every((given) => given === undefined);
    // "Has June signed?" is answered by her deals, at whatever stage they are.
    const isOfContact = filter.contact && !clause.terms.some((term) => is(term, 'plural'));
    const stages =
      asksWorth && isUnfiltered ? OPEN_STAGES : isOfContact ? undefined : filter.stages;
    return {
      tool: 'findDeals',
      input: { ...filter, stages, top, show: isSplit ? 'stages' : show },
    };
  },

  projects(clause, scene) {
    const { statuses, ...filter } = takeProjectFilter(clause, scene);
    const top = takeTop(clause, 'leading', 'trailing');
    const asked = takeShow(clause, 'leading', 'trailing');
    if (asked === undefined || asked === 'count')
      return { tool: 'findProjects', input: { ...filter, statuses, show: asked } };

    const show = asked === 'leading' ? 'most advanced' : 'least advanced';
    return {
      tool: 'findProjects',
      input: { ...filter, statuses: statuses ?? ['active', 'on_hold'], show, top },
    };
  },

  deadlines(clause, scene) {
    // "What do I have to finish?" asks for what is open.
    clause.use(
      ...clause
        .all('done')
        .filter(
          (term) =>
            (is(term, 'setState') && !is(clause.before(term), 'be')) ||
            is(clause.before(term, 'show', 'be'), 'hedge'),
        ),
    );
    const filter = takeDeadlineFilter(clause, scene);
    const own = { ...filter, owner: scene.me.id };
    const isOwn =
      !filter.owner && clause.has('my') && selectDeadlines(scene.deadlines, own, scene).length > 0;

    const top = takeTop(clause, 'next', 'newest');
    // "The first week of June" asks for no first deadline.
    const isRanked =
      top || !clause.terms.some((term) => is(term, 'plural') || says(term, 'week', 'half'));
    const single =
      isRanked && (clause.takeAll('next') ? 'next' : clause.takeAll('newest') && 'last');
    const state =
      filter.state ?? (clause.has('all') && !filter.from && !filter.to ? 'any' : undefined);
    return {
      tool: 'findDeadlines',
      input: { ...(isOwn ? own : filter), state, top, show: single || takeShow<never>(clause) },
    };
  },
};

function typesAskedFor(clause: Clause): RecordType[] {
  // A colleague is "working on" deadlines and leads as well as projects.
  const nouns = clause
    .all(...RECORD_TYPES)
    .filter((term) => !says(term, 'working on') || namesOf(clause, 'members').length === 0);
  // "Who won the world cup?" has a hint, and is about something else.
  const isStrange =
    nouns.length === 0 &&
    clause
      .all('unknown')
      .some(
        (term) =>
          says(clause.before(term), 'the') &&
          !is(clause.before(term, 'article'), 'preposition', 'source'),
      );
  const [hinted] = HINTS.find(([, cues]) => !isStrange && clause.has(...cues)) ?? [];
  const [first, ...others] = nouns.flatMap((noun) =>
    hinted && is(noun, hinted) ? hinted : (RECORD_TYPES.find((type) => is(noun, type)) ?? []),
  );

  if (first && clause.has('and') && others.length > 0) return [...new Set([first, ...others])];
  // "Which projects have something overdue?" is answered by the deadlines, which name their projects.
  if (first === 'projects' && (others.includes('deadlines') || clause.has('overdue', 'due')))
    return ['deadlines'];
  const isOfTime = clause.has('when') && !clause.has('unknown');
  const isOfPeople = clause.has('wh') && clause.has('not') && clause.has('phone', 'email');
  if (!first && isOfPeople) return ['contacts'];
  if (!first && clause.has('wh') && clause.terms.some((term) => says(term, 'follow up with')))
    return ['leads'];
  const type = first ?? hinted ?? (isOfTime ? 'deadlines' : undefined);
  return type ? [type] : [];
}

export const lists: Pattern = (clause, scene) => {
  const types = typesAskedFor(clause);
  // "When is the survey due?" is about that record.
  if (types.length === 0 || types.some((type) => namesOf(clause, type).length > 0))
    return undefined;
  // So is "is Mill Lane finished?".
  if (
    !clause.has(...RECORD_TYPES) &&
    clause.has('name') &&
    (clause.has('done') || clause.terms.some((term) => says(term, 'happening'))) &&
    !clause.has('not', 'when', 'open')
  )
    return undefined;

  const calls = types.map((type) => LISTS[type](clause, scene));
  clause.takeAll(...RECORD_TYPES);
  return clause.has('name') && !clause.terms.some((term) => is(term, 'plural'))
    ? undefined
    : query(...calls);
};
