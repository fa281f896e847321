function sharedStart(a: string[], b: string[]) {
  const index = a.findIndex((line, at) => line !== b[at]);
  return index < 0 ? a.length : index;
}

/** The lines of `own` that `other` does not have in the same place. */
function linesOnlyIn(own: string[], other: string[]) {
  if (own.length === other.length) return own.filter((line, at) => line !== other[at]);

  const start = sharedStart(own, other);
  const end = sharedStart(own.slice(start).reverse(), other.slice(start).reverse());
  return own.slice(start, own.length - end);
}

const textOf = (lines: string[]) => (lines.length > 0 ? lines.join('\n') : null);

/** A change without the lines that it leaves alone. A side is null where lines are only added or removed. */
export function changedLines(before: string | null, after: string) {
  if (before === null || before === after) return { before, after, keptCount: 0 };

  const [earlier, later] = [before.split('\n'), after.split('\n')];
  const removed = linesOnlyIn(earlier, later);
  return {
    before: textOf(removed),
    after: textOf(linesOnlyIn(later, earlier)),
    keptCount: earlier.length - removed.length,
  };
}
