type Identified = { id: string };

// What paged lists last showed, so that a row's own screen opens at once, and offline too.
const pages = new Map<string, { collection: string; records: readonly Identified[] }>();

export function rememberListed(
  pageKey: string,
  collection: string,
  records: readonly Identified[],
) {
  // The latest page goes last, since it has the freshest version of a record.
  pages.delete(pageKey);
  pages.set(pageKey, { collection, records });
}

export function findListed(collection: string, id: string) {
  return [...pages.values()]
    .reverse()
    .flatMap((page) => (page.collection === collection ? page.records : []))
    .find((record) => record.id === id);
}

export function forgetListed() {
  pages.clear();
}
