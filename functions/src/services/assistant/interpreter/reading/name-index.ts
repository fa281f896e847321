import type { RecordOf } from '@domain/collections';
import type { NameMatch } from '@server/services/assistant/interpreter/reading/term';
import { tokenize } from '@server/services/assistant/interpreter/reading/tokens';
import { NAMED_COLLECTIONS, type Scene } from '@server/services/assistant/interpreter/scene';
import type { Ref } from '@server/services/assistant/memory';

const SOURCES = [...NAMED_COLLECTIONS, 'members'] as const;
type Source = (typeof SOURCES)[number];

/** `isAlias` is for words that only lead to a record, as a company does to its contact. */
export type NameEntry = { match: NameMatch; words: string[]; isAlias: boolean };
type NameIndex = { entries: NameEntry[]; byWord: Map<string, NameEntry[]> };

/** Words and marks that people leave out of a name, or add to it. */
export function isSmallWord(word: string) {
  return /^(the|of|and|an?|'s|[^\p{L}\p{N}\n])$/u.test(word);
}

export const phaseRefId = (projectId: string, phaseId: string) => `${projectId}/${phaseId}`;

function entry(ref: Ref, name: string, parentId: string | null, alias?: string): NameEntry {
  const words = tokenize(alias ?? name).map(({ word }) => word);
  return {
    match: { ...ref, name, parentId, fit: 'whole', spelling: 'exact' },
    words: words.filter((word) => !isSmallWord(word)),
    isAlias: alias !== undefined,
  };
}

function parentOf(record: RecordOf<Source>) {
  if ('projectId' in record) return record.projectId;
  if ('clientId' in record) return record.clientId;
  return 'stage' in record ? record.contactId : null;
}

function entriesOf(type: Source, record: RecordOf<Source>) {
  if ('active' in record && !record.active) return [];

  const { id } = record;
  const name = 'title' in record ? record.title : record.name;
  const phases = 'phases' in record ? record.phases : [];
  return [
    entry({ type, id }, type === 'documents' ? name.replace(/\.\w+$/, '') : name, parentOf(record)),
    ...('company' in record ? [entry({ type, id }, name, null, record.company)] : []),
    ...phases.map((phase) =>
      entry({ type: 'phases', id: phaseRefId(id, phase.id) }, phase.name, id),
    ),
  ];
}

// Records and their arrays are never changed in place, so each is indexed once.
const entriesByRecord = new WeakMap<object, NameEntry[]>();
const indexes = new WeakMap<object, NameIndex>();

function buildIndex(type: Source, records: readonly RecordOf<Source>[]): NameIndex {
  const entries = records.flatMap((record) => {
    const own = entriesByRecord.get(record) ?? entriesOf(type, record);
    entriesByRecord.set(record, own);
    return own;
  });

  const byWord = new Map<string, NameEntry[]>();
  for (const one of entries) {
    for (const word of new Set(one.words)) {
      const sharing = byWord.get(word) ?? [];
      byWord.set(word, sharing);
      sharing.push(one);
    }
  }
  return { entries, byWord };
}

export function nameIndexes(scene: Scene) {
  return SOURCES.map((type) => {
    const index = indexes.get(scene[type]) ?? buildIndex(type, scene[type]);
    indexes.set(scene[type], index);
    return index;
  });
}

/** Whatever has a name and passes the test. */
export function findNamed(scene: Scene, test: (match: NameMatch) => boolean) {
  return nameIndexes(scene).flatMap(({ entries }) =>
    entries.filter(({ match, isAlias }) => !isAlias && test(match)).map(({ match }) => match),
  );
}

export function namedBy(scene: Scene, ref: Ref) {
  return findNamed(scene, ({ type, id }) => type === ref.type && id === ref.id);
}
