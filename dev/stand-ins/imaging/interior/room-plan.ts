import type { Spot } from '@dev/stand-ins/imaging/interior/spot';

export const CEILING_M = 3.05;
export const WINDOW_WALL_X = -2.7;

/** One kind of room. */
export type RoomPlan = {
  /** The words of a prompt that ask for it. */
  words: RegExp;
  /** The middle of each window in the back wall. */
  backWindows?: number[];
  /** True where joinery or pictures leave the back wall no room for slats or panelling. */
  hasPlainWall?: boolean;
  furnish(room: Spot): void;
};
