import { AggregateField, type Query } from 'firebase-admin/firestore';

/** Adds up time entries in the database, without reading them. */
export async function sumMinutes(entries: Query) {
  const result = await entries.aggregate({ minutes: AggregateField.sum('minutes') }).get();
  return result.data().minutes;
}
