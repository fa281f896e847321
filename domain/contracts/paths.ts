import { type CollectionName, specOf } from '@domain/collections';

/** A web path inside a studio: `studioPath(id, 'crm/leads')`. */
export function studioPath(studioId: string, route = '') {
  return route ? `/s/${studioId}/${route}` : `/s/${studioId}`;
}

/** A record's screen within its studio, or null where it has none of its own. */
export function recordRoute(collection: CollectionName, id: string) {
  const { route } = specOf(collection);
  return route ? `${route}/${id}` : null;
}

/** A record's web address. One with no screen of its own leads to Home. */
export function recordPath(studioId: string, collection: CollectionName, id: string) {
  return studioPath(studioId, recordRoute(collection, id) ?? '');
}

/** Where a new file goes. The rules accept a path only under its writer's own prefix. */
export function mediaPath(studioId: string, userId: string, randomId: string, fileName: string) {
  const safeName = fileName
    .replace(/[^\w.-]+/g, '_')
    .replace(/\.{2,}/g, '.')
    .slice(-100)
    .replace(/^\.?$/, 'file');
  return `studios/${studioId}/${userId}/${randomId}/${safeName}`;
}

export function isOwnMediaPath(path: string, studioId: string, userId: string) {
  const prefix = `studios/${studioId}/${userId}/`;
  return (
    path.startsWith(prefix) &&
    !path.includes('..') &&
    /^[\w-]+\/[\w.-]+$/.test(path.slice(prefix.length))
  );
}
