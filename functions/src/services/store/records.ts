import {
  type DocumentReference,
  FieldValue,
  getFirestore,
  type Query,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import { type CollectionName, collectionPath, type RecordOf, specOf } from '@domain/collections';
import { Refusal } from '@domain/contracts/errors';
import { readStored, type StoredDocument } from '@domain/stored-record';

/** A batch or a transaction. */
export type Writer = {
  create(ref: DocumentReference, data: Record<string, unknown>): unknown;
  set(ref: DocumentReference, data: Record<string, unknown>): unknown;
  update(ref: DocumentReference, data: Record<string, unknown>): unknown;
};

/** Where to read: a studio, inside a transaction if there is one. */
export type Scope = { studio: { id: string }; transaction?: Transaction };

export function studioRef(studioId: string) {
  return getFirestore().doc(`studios/${studioId}`);
}

export function collectionRef(studioId: string, name: CollectionName, parentId?: string) {
  return getFirestore().collection(collectionPath(studioId, name, parentId));
}

/** Every write carries this, since devices sync by `updatedAt`. */
export function touched() {
  return { updatedAt: FieldValue.serverTimestamp() };
}

export function created(nowMs: number) {
  return { createdAt: Timestamp.fromMillis(nowMs), ...touched() };
}

/** What a deleted record leaves behind, so that devices learn of the delete. */
export function tombstone() {
  return { deleted: true, ...touched() };
}

export function toRecord<N extends CollectionName>(name: N, document: StoredDocument) {
  return readStored(specOf(name).schema, document) as RecordOf<N> | null;
}

export async function findRecord<N extends CollectionName>(
  { studio, transaction }: Scope,
  name: N,
  id: string,
) {
  const ref = collectionRef(studio.id, name).doc(id);
  return toRecord(name, await (transaction ? transaction.get(ref) : ref.get()));
}

export async function requireRecord<N extends CollectionName>(scope: Scope, name: N, id: string) {
  const record = await findRecord(scope, name, id);
  if (!record) throw new Refusal('not-found', `That ${specOf(name).noun} no longer exists.`);
  return record;
}

export async function listRecords<N extends CollectionName>(
  { studio, transaction }: Scope,
  name: N,
  narrow: (query: Query) => Query = (query) => query,
) {
  const query = narrow(collectionRef(studio.id, name));
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs
    .map((document) => toRecord(name, document))
    .filter((record) => record !== null) as RecordOf<N>[];
}
