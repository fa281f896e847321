export const MARK_SIZE = 32;

/** A beam on two posts. */
export const MARK_BLOCKS = [
  { x: 1, y: 3, width: 30, height: 6.5, rx: 1.5, opacity: 1 },
  { x: 5, y: 11.5, width: 6.5, height: 17.5, rx: 1.5, opacity: 0.7 },
  { x: 20.5, y: 11.5, width: 6.5, height: 17.5, rx: 1.5, opacity: 0.7 },
];
