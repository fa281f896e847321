import type { Clause } from '@server/services/assistant/interpreter/clause';
import { isSaying, type Pattern, query } from '@server/services/assistant/interpreter/meaning';
import { namedBy } from '@server/services/assistant/interpreter/reading/name-index';
import { is, type NameMatch } from '@server/services/assistant/interpreter/reading/term';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import {
  bestOf,
  findCandidates,
  KINDS,
} from '@server/services/assistant/interpreter/slots/candidates';
import { takeId } from '@server/services/assistant/interpreter/slots/filters';
import { askWhich } from '@server/services/assistant/interpreter/slots/questions';
import { STATES } from '@server/services/assistant/interpreter/slots/states';
import { takeSubject } from '@server/services/assistant/interpreter/slots/subject';
import type { Cue } from '@server/services/assistant/interpreter/vocabulary/cues';
import { RECORD_TYPES, type RecordType } from '@server/services/assistant/memory';
import type { ToolCall } from '@server/services/assistant/tools/all-tools';
import { DETAILS } from '@server/services/assistant/tools/describe-record';

/** What is asked tells which of several records with a name is meant. */
const TELLING: [Cue[], RecordType[]][] = [
  [
    ['phone', 'email', 'reach', 'company'],
    ['contacts', 'leads'],
  ],
  [['value', 'total', 'won', 'negotiation', 'proposal'], ['deals']],
  [['due', 'overdue'], ['deadlines']],
  [['source', 'contacted', 'qualified', 'converted'], ['leads']],
];
const SINGLE_DETAILS = DETAILS.filter((detail) => detail !== 'client');

function narrow(clause: Clause, scene: Scene, matches: NameMatch[]) {
  const [, types] = TELLING.find(([cues]) => clause.has(...cues)) ?? [];
  const fitting = bestOf(matches, types).length > 0 ? bestOf(matches, types) : bestOf(matches);

  const projectIds = new Set(
    fitting.flatMap(({ type, parentId }) => (type === 'phases' && parentId) || []),
  );
  const records = [
    ...fitting.filter(({ type, id }) => type !== 'phases' && !projectIds.has(id)),
    ...[...projectIds].flatMap((id) => namedBy(scene, { type: 'projects', id })),
  ];
  // A lead becomes a deal and then a project under one name, and the latest is what people ask about.
  const isOneStory = records.every(
    ({ name, type }, at) =>
      name.toLowerCase() === records[0]?.name.toLowerCase() && type !== records[at - 1]?.type,
  );
  return isOneStory ? records.slice(0, 1) : records;
}

function takeRecords(clause: Clause, scene: Scene) {
  const found = findCandidates(clause, scene, KINDS);
  const named =
    found.length > 0
      ? found
      : clause.all('name').map((term) => ({ term, matches: [], support: [] }));
  const records: NameMatch[] = [];

  for (const { term, matches, support } of named) {
    const ofAnyKind = (term.names ?? []).filter(({ type }) => KINDS.some((kind) => kind === type));
    const fitting = narrow(clause, scene, support.length > 0 ? matches : ofAnyKind);
    if (fitting.length > 0) clause.use(term, ...support);
    if (fitting.length > 1) return askWhich(scene, term, fitting);
    records.push(...fitting);
  }
  if (named.length > 0 || !clause.has('it', 'them', ...SINGLE_DETAILS) || clause.has('unknown'))
    return records;

  const subject = takeSubject(clause, scene, RECORD_TYPES);
  return isSaying(subject) ? subject : (subject?.matches ?? []);
}

export const record: Pattern = (clause, scene) => {
  const records = takeRecords(clause, scene);
  if (isSaying(records)) return records;
  if (records.length === 0) return undefined;

  if (
    records.length > 1 &&
    records.every(({ type }) => type === 'deals') &&
    clause.takeAll('value', 'total')
  )
    return query({ tool: 'findDeals', input: { only: records.map(({ id }) => id) } });

  const { lastQuery } = scene.memory;
  const goesOn =
    lastQuery?.tool === 'describeRecord' &&
    (is(clause.terms[0], 'and') || /about$/.test(clause.terms[0]?.words ?? ''));
  const asked = SINGLE_DETAILS.filter(
    (detail) => clause.has(detail) || (clause.has('reach') && /phone|email/.test(detail)),
  );
  const earlier = SINGLE_DETAILS.filter(
    (detail) => goesOn && String(lastQuery.input.only).includes(detail),
  );
  const only = clause.has('value', 'due', 'status', ...STATES)
    ? []
    : asked.length > 0
      ? asked
      : earlier;
  const what = (['notes', 'documents'] as const).find((files) => clause.has(files));
  clause.takeAll(
    ...SINGLE_DETAILS,
    ...KINDS,
    ...STATES,
    'documents',
    'reach',
    'value',
    'total',
    'due',
    'overdue',
    'newest',
    'brief',
  );

  return query(
    ...records.map(({ type, id }): ToolCall =>
      type === 'projects' && what
        ? { tool: 'findProjectFiles', input: { project: id, what } }
        : { tool: 'describeRecord', input: { type: type as RecordType, record: id, only } },
    ),
  );
};

/** "What is Milo up to?" */
export const colleague: Pattern = (clause) => {
  const owner =
    clause.mood === 'question' || clause.leftovers().length === 1
      ? takeId(clause, 'members')
      : undefined;
  const tools = ['findDeadlines', 'findProjects', 'findLeads'] as const;
  return owner ? query(...tools.map((tool) => ({ tool, input: { owner } }))) : undefined;
};
