import { COLLECTION_NAMES, specOf } from '@domain/collections';

/** The studio that a path of the app leads into, and the record if the path is a record's own screen. */
export function readLink(path: string) {
  const studioId = /^\/s\/([\w-]+)(?=$|[/?])/.exec(path)?.[1];
  if (!studioId) return null;

  const [, route, id] = /^\/s\/[\w-]+\/(.+)\/([\w-]+)$/.exec(path) ?? [];
  const collection = COLLECTION_NAMES.find((name) => specOf(name).route === route);
  return { studioId, record: collection && id ? { collection, id } : null };
}
