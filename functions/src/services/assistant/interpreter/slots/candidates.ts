import type { Clause } from '@server/services/assistant/interpreter/clause';
import { findNamed } from '@server/services/assistant/interpreter/reading/name-index';
import {
  is,
  type NameMatch,
  says,
  type Term,
} from '@server/services/assistant/interpreter/reading/term';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import { RECORD_TYPES, type Ref } from '@server/services/assistant/memory';

export const KINDS = [...RECORD_TYPES, 'phases'] as const;

/** A name in a clause, with the records that it could stand for and the terms that say so. */
export type Candidates = { term: Term; matches: NameMatch[]; support: Term[] };

const rankOf = ({ fit, spelling }: NameMatch) =>
  (spelling === 'exact' ? 0 : 2) + (fit === 'whole' ? 0 : 1);

/** A whole name beats part of another, and a name typed right beats a slip. */
export function bestOf(matches: readonly NameMatch[] = [], types?: readonly Ref['type'][]) {
  const fitting = matches.filter(({ type }) => !types || types.includes(type));
  const best = fitting.reduce((rank, match) => Math.min(rank, rankOf(match)), Infinity);
  return fitting.filter((match) => rankOf(match) === best);
}

/** "The lead X", "the X deal", "X's project", "the deadline for X". */
function kindBeside(clause: Clause, term: Term) {
  const before = clause.before(term, 'called', 'colon', 'article');
  // "April accepted our proposal."
  const offer =
    clause.mood === 'statement' && clause.all('name').length === 1
      ? clause.all('deals').find((kind) => !is(kind, 'plural'))
      : undefined;
  const beforeLink =
    before && says(before, 'for', 'with', 'on', 'of') ? clause.before(before) : before;
  return [clause.after(term, 'possessive', 'overdue', 'open'), beforeLink, offer].find(
    (kind) => kind && clause.isFree(kind) && is(kind, ...KINDS) && !is(kind, 'status'),
  );
}

/** "April's deal" is the deal of the contact April, and "the client on X" the contact of X. */
export function related(scene: Scene, named: NameMatch[], kind: Term) {
  return findNamed(
    scene,
    (other) =>
      is(kind, other.type as (typeof KINDS)[number]) &&
      named.some((one) => isParent(one, other) || isParent(other, one)),
  ).map((match): NameMatch => ({ ...match, fit: 'part', spelling: named[0]?.spelling ?? 'guess' }));
}

function isParent(parent: NameMatch, child: NameMatch) {
  const type = child.type === 'deals' || child.type === 'projects' ? 'contacts' : 'projects';
  return parent.type === type && parent.id === child.parentId;
}

function candidatesOf(clause: Clause, scene: Scene, term: Term): Candidates {
  const { names = [] } = term;
  const kind = kindBeside(clause, term);
  if (!kind) return { term, matches: names, support: [] };

  const ofKind = (one: Term) =>
    (one.names ?? []).filter(({ type }) => kind.cues.some((cue) => cue === type));
  if (ofKind(term).length > 0) return { term, matches: ofKind(term), support: [kind] };
  if (clause.all('name').some((other) => ofKind(other).length > 0))
    return { term, matches: names, support: [] };
  return {
    term,
    matches: is(kind, 'plural') ? [] : related(scene, bestOf(names), kind),
    support: [kind],
  };
}

export function isListedAfter(clause: Clause, earlier: Term, later: Term) {
  const joint = clause.before(later, 'article', ...KINDS);
  return (
    is(joint, 'and', 'comma') &&
    clause.before(later, 'article', 'and', 'comma', ...KINDS) === earlier
  );
}

/** Every name still in the clause. In "Mill Lane survey", the project only picks out its deadline. */
export function findCandidates(clause: Clause, scene: Scene, types: readonly Ref['type'][]) {
  const all = clause.all('name').map((term) => candidatesOf(clause, scene, term));
  const parents = new Set<Candidates>();

  const narrowed = all.map((child) => {
    const matches = child.matches.filter(({ type }) => types.includes(type));
    for (const parent of all.filter((other) => other !== child)) {
      const owners = bestOf(parent.matches);
      const own = matches.filter((match) => owners.some((one) => isParent(one, match)));
      const isListed =
        isListedAfter(clause, parent.term, child.term) ||
        isListedAfter(clause, child.term, parent.term);
      if (own.length > 0 && !(isListed && clause.has('and'))) {
        parents.add(parent);
        return {
          ...child,
          // Two names that agree are no guess.
          matches: own.map((one) =>
            one.spelling === 'guess' ? { ...one, spelling: 'typo' as const } : one,
          ),
          support: [...child.support, parent.term, ...parent.support],
        };
      }
    }
    return { ...child, matches };
  });

  return narrowed
    .filter((one, at) => one.matches.length > 0 && !parents.has(all[at] as Candidates))
    .map((one) => ({ ...one, matches: bestOf(one.matches) }));
}
