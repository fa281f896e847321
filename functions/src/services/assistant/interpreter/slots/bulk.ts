import { specOf } from '@domain/collections';
import { findContacts } from '@domain/queries/contacts';
import { countOf, plural } from '@domain/rules/words';
import type { Clause } from '@server/services/assistant/interpreter/clause';
import { say, type Saying } from '@server/services/assistant/interpreter/meaning';
import { findNamed } from '@server/services/assistant/interpreter/reading/name-index';
import { is, says } from '@server/services/assistant/interpreter/reading/term';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import { bestOf } from '@server/services/assistant/interpreter/slots/candidates';
import {
  takeContactFilter,
  takeDeadlineFilter,
  takeDealFilter,
  takeLeadFilter,
  takeProjectFilter,
} from '@server/services/assistant/interpreter/slots/filters';
import { namesOf } from '@server/services/assistant/interpreter/slots/links';
import {
  type Subject,
  takeSubject,
  toSubject,
} from '@server/services/assistant/interpreter/slots/subject';
import { RECORD_TYPES, type RecordType } from '@server/services/assistant/memory';
import {
  selectDeadlines,
  selectDeals,
  selectLeads,
  selectProjects,
} from '@server/services/assistant/records/selections';

export const SELECT: Record<
  RecordType,
  (clause: Clause, scene: Scene) => readonly { id: string }[]
> = {
  leads: (clause, scene) => selectLeads(scene.leads, takeLeadFilter(clause, scene), scene),
  deals: (clause, scene) => selectDeals(scene.deals, takeDealFilter(clause, scene)),
  projects: (clause, scene) => selectProjects(scene.projects, takeProjectFilter(clause, scene)),
  contacts: (clause, scene) =>
    findContacts(scene.contacts, { ownerId: takeContactFilter(clause, scene).owner }),
  deadlines(clause, scene) {
    const { state = is(clause.verb, 'remove') ? 'any' : 'open', ...filter } = takeDeadlineFilter(
      clause,
      scene,
    );
    return selectDeadlines(scene.deadlines, { ...filter, state }, scene);
  },
};

function bulkType(clause: Clause, types: readonly RecordType[]) {
  const kind =
    clause.all(...RECORD_TYPES).find((term) => is(term, 'plural')) ??
    (clause.has('all') ? clause.all(...RECORD_TYPES)[0] : undefined);
  const isOfDeadlines = !kind && clause.has('all') && clause.has('overdue', 'due');
  return types.find((type) => is(kind, type) || (isOfDeadlines && type === 'deadlines'));
}

/** The records after "except". A name that is not certain stays in the clause, and stops the change. */
function takeExceptions(clause: Clause, type: RecordType) {
  const except = clause.find('except');
  const names = namesOf(clause, type).filter((term) => except && term.start > except.start);
  const matches = names.map((term) => bestOf(term.names, [type]));
  if (matches.length === 0 || matches.some(({ length }) => length > 1)) return [];

  clause.use(except, ...names);
  return matches.flat().map(({ id }) => id);
}

function takeBulk<T extends RecordType>(
  clause: Clause,
  scene: Scene,
  type: T,
): Subject<T> | Saying {
  const except = clause.find('except');
  const isSweeping = clause.takeAll('all');
  clause.use(
    ...clause.terms.filter(
      (term) => says(term, 'that', 'which') && is(clause.after(term), 'be', 'have', 'source'),
    ),
  );
  clause.takeAll('them');
  const spared = takeExceptions(clause, type);
  clause.takeAll(type);

  // Filters only ever narrow, so after "except" they would pick the very records to be spared.
  const negatable = except
    ? clause.following(except).filter((term) => clause.leftovers().includes(term))
    : [];
  if (
    negatable.some((term) =>
      is(term, 'name', 'when', 'number', 'channel', 'mine', 'overdue', 'unknown', 'upcoming'),
    )
  )
    return say('I could not tell which records to leave out, so I have changed nothing.');

  // Padding anywhere else, but in "all the duplicate leads" or "all that are good" it picks records.
  const judging = clause
    .all('filler', 'particle', 'status')
    .find(
      (term) =>
        !says(term, 'our', 'now', 'currently', 'already') &&
        !is(term, 'possessive') &&
        clause.before(term) !== clause.verb &&
        (is(clause.after(term), type) || says(clause.before(term), 'are', 'is', 'with')),
    );
  if (judging && clause.mood === 'order')
    return say(`I cannot tell which are “${judging.words}”, so I have changed nothing.`);

  const unread = clause.leftovers().length;
  const ids = SELECT[type](clause, scene).flatMap(({ id }) => (spared.includes(id) ? [] : id));
  const { noun } = specOf(type);
  if (ids.length === 0) return say(`No ${plural(noun)} fit that, so I have changed nothing.`);

  const isDefinite =
    isSweeping || clause.leftovers().length < unread || clause.has('unknown', 'number');
  const care = isDefinite && clause.mood === 'order' ? 'bulk' : 'confirm';
  return { type, ids, matches: [], label: countOf(ids.length, noun), care };
}

/** "The overdue deadline", "the lead from Instagram": a filter that must leave exactly one. */
function takeDescribed<T extends RecordType>(clause: Clause, scene: Scene, types: readonly T[]) {
  const type = types.find((one) => clause.has(one));
  if (!type || clause.mood !== 'order' || clause.has('unknown')) return undefined;
  clause.takeAll(type);

  const unread = clause.leftovers().length;
  const most = type === 'leads' && clause.takeAll('newest') ? 1 : undefined;
  const ids = SELECT[type](clause, scene)
    .slice(0, most)
    .map(({ id }) => id);
  const matches = findNamed(scene, (one) => one.type === type && ids.includes(one.id));
  if (clause.leftovers().length === unread || matches.length === 0) return undefined;
  if (matches.length === 1) return toSubject(type, matches);
  return say(
    `That fits ${countOf(matches.length, specOf(type).noun)}. Say it again with a name, or with “all”.`,
  );
}

/** The subject of a change: records by name, or all those that fit a filter. */
export function takeTargets<T extends RecordType>(
  clause: Clause,
  scene: Scene,
  types: readonly T[],
) {
  const type = bulkType(clause, types) as T | undefined;
  const except = clause.find('except');
  const isNamed =
    type && namesOf(clause, type).some((term) => !except || term.start < except.start);
  if (!type || isNamed || clause.all('them').some((term) => !says(term, 'ones')))
    return takeSubject(clause, scene, types) ?? takeDescribed(clause, scene, types);
  return clause.mood === 'order' || (clause.has('all') && clause.has('be'))
    ? takeBulk(clause, scene, type)
    : undefined;
}
