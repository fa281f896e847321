/** A sort that remembers its result for each list, so that a keystroke only has to filter. */
export function sortedOnce<T>(compare: (a: T, b: T) => number) {
  const results = new WeakMap<readonly T[], readonly T[]>();
  return (records: readonly T[]) => {
    const sorted = results.get(records) ?? [...records].sort(compare);
    results.set(records, sorted);
    return sorted;
  };
}
