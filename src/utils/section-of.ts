import { type CollectionName, specOf } from '@domain/collections';

/** The route of the section that lists a collection: "crm" for leads. */
export function sectionOf(collection: CollectionName) {
  return specOf(collection).route?.split('/')[0] ?? '';
}
