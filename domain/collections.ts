import type { z } from 'zod';

import { academyCollections } from '@domain/collections/academy';
import { conversationsCollections } from '@domain/collections/conversations';
import { coreCollections } from '@domain/collections/core';
import { crmCollections } from '@domain/collections/crm';
import { financeCollections } from '@domain/collections/finance';
import { marketingCollections } from '@domain/collections/marketing';
import { peopleCollections } from '@domain/collections/people';
import { projectsCollections } from '@domain/collections/projects';
import type { CollectionSpec } from '@domain/collections/spec';
import { visualsCollections } from '@domain/collections/visuals';
import { NAME_MAX_CHARS } from '@domain/limits';
import type { FieldValues } from '@domain/schemas/action';

/** Every collection under `studios/{studioId}/` that a client can read. */
export const COLLECTIONS = {
  ...coreCollections,
  ...crmCollections,
  ...projectsCollections,
  ...peopleCollections,
  ...conversationsCollections,
  ...visualsCollections,
  ...marketingCollections,
  ...financeCollections,
  ...academyCollections,
};

type Collections = typeof COLLECTIONS;
type NamesWhere<Shape> = {
  [N in CollectionName]: Collections[N] extends Shape ? N : never;
}[CollectionName];

export type CollectionName = keyof Collections;
export type WholeCollection = NamesWhere<{ caching: 'whole' }>;
export type EditableCollection = NamesWhere<{ editable: object }>;
export type RecordOf<N extends CollectionName> = {
  [K in CollectionName]: z.infer<Collections[K]['schema']>;
}[N];
export type FieldsOf<N extends EditableCollection> = {
  [K in EditableCollection]: z.infer<Collections[K]['editable']['fields']>;
}[N];

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export function specOf(name: CollectionName): CollectionSpec {
  return COLLECTIONS[name];
}

export function editableSpecOf(name: EditableCollection): NonNullable<CollectionSpec['editable']> {
  return COLLECTIONS[name].editable;
}

export const WHOLE_COLLECTIONS = COLLECTION_NAMES.filter(
  (name): name is WholeCollection => specOf(name).caching === 'whole',
);
export const EDITABLE_COLLECTIONS = COLLECTION_NAMES.filter(
  (name): name is EditableCollection => specOf(name).editable !== undefined,
);

export function collectionPath(studioId: string, name: CollectionName, parentId?: string) {
  const { parent } = specOf(name);
  return parent
    ? `studios/${studioId}/${parent}/${parentId}/${name}`
    : `studios/${studioId}/${name}`;
}

export function titleOf(name: CollectionName, record: FieldValues) {
  const { titleField, noun } = specOf(name);
  const [line = ''] = String((titleField && record[titleField]) || noun).split('\n', 1);
  return line.length > NAME_MAX_CHARS
    ? `${line.slice(0, NAME_MAX_CHARS).replace(/[\ud800-\udbff]$/, '')}…`
    : line;
}

/** The links that point at records of `name`, each with the collection that holds it. */
export function linksTo(name: CollectionName) {
  return COLLECTION_NAMES.flatMap((from) =>
    (specOf(from).links ?? [])
      .filter((link) => link.to === name)
      .map((link) => ({ ...link, from })),
  );
}
