import { UPCOMING_DAYS } from '@domain/queries/deadlines';
import { isOpenDeal } from '@domain/queries/deals';
import { addDays, type DayRange } from '@domain/rules/dates';
import { DEAL_STAGES, LEAD_STATUSES, type LeadStatus } from '@domain/schemas/crm';
import { PROJECT_STATUSES } from '@domain/schemas/projects';
import type { Clause } from '@server/services/assistant/interpreter/clause';
import { addSpan } from '@server/services/assistant/interpreter/reading/calendar';
import { is, says } from '@server/services/assistant/interpreter/reading/term';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import { bestOf } from '@server/services/assistant/interpreter/slots/candidates';
import { namesOf } from '@server/services/assistant/interpreter/slots/links';
import { takeSource } from '@server/services/assistant/interpreter/slots/source';
import type { Cue } from '@server/services/assistant/interpreter/vocabulary/cues';
import type { Ref } from '@server/services/assistant/memory';

// Each reader takes the words that narrow a list, and gives them as its tool's input.

const INCLUSIVE_MARGIN = 0.01;
const OPEN_LEADS: LeadStatus[] = ['new', 'contacted', 'qualified'];
export const OPEN_STAGES = DEAL_STAGES.filter((stage) => isOpenDeal({ stage }));

/** A name that fits several records stays in the clause, as something not understood. */
export function takeId(clause: Clause, type: Ref['type']) {
  const [term] = namesOf(clause, type);
  const [match, ...others] = bestOf(term?.names, [type]);
  if (others.length > 0) return undefined;
  clause.use(term);
  return match?.id;
}

export function takePeriod(clause: Clause, side: 'ahead' | 'behind'): Partial<DayRange> {
  const term = clause.take('when');
  if (!term?.when) return {};

  const { from, to } = term.when[side];
  const last = clause.find('when')?.when?.[side];
  const bound = clause.before(term, 'article');
  clause.takeAll('bound');
  const isRange = says(bound, 'between') || !is(clause.after(term), 'and', 'or', 'comma');
  if (last && !clause.has('versus') && (isRange || last.from === addDays(to, 1))) {
    clause.take('when');
    // On a Tuesday, "Monday to Friday" began yesterday.
    return { from: from <= last.to ? from : term.when.behind.from, to: last.to };
  }
  // "Before the end of the month" takes in its last day.
  if (says(bound, 'before')) return { to: term.when.isDay && from < to ? to : addDays(from, -1) };
  if (says(bound, 'after')) return { from: addDays(to, 1) };
  if (says(bound, 'since')) return { from };
  return says(bound, 'by', 'until', 'till') ? { to } : { from, to };
}

/** "What was due on Friday?" looks back, and "I was wondering what's due on Friday" does not. */
export function sideOfDue(clause: Clause) {
  return clause.all('was').some((term) => is(clause.after(term, 'filler'), 'due'))
    ? 'behind'
    : 'ahead';
}

/** "Not overdue", "that are not yet late". */
export function takeNegated(clause: Clause, cue: Cue) {
  const term = clause.find(cue);
  const not = term && clause.before(term, 'filler', 'hedge', 'be');
  // "No overdue tasks?" asks whether there are any.
  const isNegated = is(not, 'not') && not !== clause.terms[0];
  if (isNegated) clause.use(not, term);
  return isNegated;
}

/** People say "my leads" of the studio's. For a change it is read the narrow way. */
function takeOwner(clause: Clause, { me }: Scene) {
  const isMine = clause.takeAll('mine') || (clause.mood === 'order' && clause.has('my'));
  const [person] = namesOf(clause, 'members');
  const isWhose =
    clause.mood !== 'order' ||
    clause.has('owner') ||
    (person &&
      (is(clause.after(person), 'possessive') ||
        (is(clause.verb, 'assign', 'shift') && says(clause.before(person), 'from'))));
  const owner = isMine ? me.id : isWhose ? takeId(clause, 'members') : undefined;
  if (owner) clause.takeAll('owner');
  return owner;
}

function takeStates<S extends Cue>(clause: Clause, all: readonly S[], open: readonly S[]) {
  const named = all.filter((state) => clause.has(state));
  const states = named.length === 0 && clause.has('open', 'active') ? [...open] : named;
  if (states.length === 0) return undefined;

  const first = clause.find(...all, 'open', 'active');
  const marker = clause
    .all('not', 'except', 'including')
    .find((term) => first && term.start < first.start);
  clause.use(marker);
  clause.takeAll(...all, 'open', 'active', 'or');
  if (is(marker, 'including')) return [...all];
  return marker ? all.filter((state) => !states.includes(state)) : states;
}

export function takeLeadFilter(clause: Clause, scene: Scene) {
  const age =
    clause.mood !== 'order' && clause.has('span') && clause.takeAll('older')
      ? clause.take('span')?.span
      : undefined;
  const period: Partial<DayRange> = age
    ? { to: addDays(addSpan(scene.today, { ...age, count: -age.count }), -1) }
    : takePeriod(clause, 'behind');
  // "New leads this week" are those that came in, whatever has become of them.
  if (period.from && clause.mood !== 'order') clause.takeAll('new');

  const isUntouched = (clause.has('contacted') && clause.has('not')) || clause.takeAll('untouched');
  const statuses = takeStates(clause, LEAD_STATUSES, OPEN_LEADS);
  return {
    ...period,
    statuses: isUntouched ? ['new' as const] : statuses,
    owner: takeOwner(clause, scene),
    source: takeSource(clause, scene),
  };
}

function takeLimit(clause: Clause, cue: Cue, side: 'above' | 'below') {
  const amount = clause.all(cue).find((term) => is(clause.before(term), side));
  if (amount?.number === undefined) return undefined;

  const word = clause.before(amount);
  clause.use(amount, word);
  clause.takeAll('value');
  const margin = says(word, 'at least')
    ? -INCLUSIVE_MARGIN
    : says(word, 'at most', 'up to')
      ? INCLUSIVE_MARGIN
      : 0;
  return amount.number + margin;
}

export function takeLimits(clause: Clause, cue: 'number' | 'percent') {
  const [low, high] = clause.all(cue);
  const between = low && clause.before(low);
  if (!low?.number || !high?.number || !says(between, 'between'))
    return { above: takeLimit(clause, cue, 'above'), below: takeLimit(clause, cue, 'below') };
  clause.use(between, low, high);
  return { above: low.number - INCLUSIVE_MARGIN, below: high.number + INCLUSIVE_MARGIN };
}

export function takeDealFilter(clause: Clause, scene: Scene) {
  const stages = takeStates(clause, DEAL_STAGES, OPEN_STAGES);
  return {
    stages,
    ...(clause.takeAll('due') ? takePeriod(clause, 'ahead') : {}),
    ...takeLimits(clause, 'number'),
    owner: takeOwner(clause, scene),
    contact: takeId(clause, 'contacts'),
  };
}

export function takeProjectFilter(clause: Clause, scene: Scene) {
  const progress = takeLimits(clause, 'percent');
  // "Over half done" names no status.
  if ((progress.above ?? progress.below) !== undefined) clause.takeAll('done');
  const [status, ...others] = takeStates(clause, PROJECT_STATUSES, ['active']) ?? [];
  return {
    ...progress,
    statuses: status && [status, ...others],
    owner: takeOwner(clause, scene),
    client: takeId(clause, 'contacts'),
  };
}

export function takeContactFilter(clause: Clause, scene: Scene) {
  return { owner: takeOwner(clause, scene) };
}

export function takeDeadlineFilter(clause: Clause, scene: Scene) {
  const { today } = scene;
  const isOnTime = takeNegated(clause, 'overdue');
  const isOverdue = clause.takeAll('overdue');
  const states = takeStates(clause, ['open', 'done'] as const, ['open']) ?? [];
  const state = states.length > 1 ? ('any' as const) : states[0];
  const soon = {
    from: today,
    to: clause.terms.some((term) => says(term, 'soon')) ? addDays(today, UPCOMING_DAYS) : undefined,
  };
  const isUpcoming = (clause.takeAll('upcoming') || isOnTime) && !clause.has('when') && !isOverdue;
  clause.takeAll('due');

  const project = takeId(clause, 'projects');
  if (project) clause.takeAll('projects');
  return {
    state: isOverdue ? ('overdue' as const) : state,
    ...(isUpcoming ? soon : takePeriod(clause, state === 'done' ? 'behind' : sideOfDue(clause))),
    owner: takeOwner(clause, scene),
    project,
  };
}
