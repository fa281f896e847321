/** A repeatable number from 0 to 1 for a pair of integers. */
export function chance(a: number, b: number) {
  let bits = Math.imul(a, 0x27d4eb2d) ^ Math.imul(b + 0x9e37, 0x165667b1);
  bits = Math.imul(bits ^ (bits >>> 15), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return (bits >>> 8) / 0x1000000;
}

/** Smooth blotches from 0 to 1, about one unit across. */
export function noise(x: number, y: number) {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const across = (x - column) * (x - column) * (3 - 2 * (x - column));
  const down = (y - row) * (y - row) * (3 - 2 * (y - row));
  const upper = chance(column, row) * (1 - across) + chance(column + 1, row) * across;
  const lower = chance(column, row + 1) * (1 - across) + chance(column + 1, row + 1) * across;
  return upper * (1 - down) + lower * down;
}

/** The same with finer detail on top, like a cloud. */
export function clouds(x: number, y: number) {
  return (
    0.55 * noise(x, y) + 0.3 * noise(x * 2.3 + 7, y * 2.3) + 0.15 * noise(x * 5.7, y * 5.7 + 3)
  );
}

export function createDice(seed: number) {
  let rolls = 0;
  const between = (least: number, most: number) => least + (most - least) * chance(seed, rolls++);
  const oneOf = <T>(choices: readonly T[]) => choices[Math.floor(between(0, choices.length))] as T;
  return { between, oneOf };
}

export type Dice = ReturnType<typeof createDice>;
