export function sumOf<T>(items: readonly T[], valueOf: (item: T) => number) {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}
