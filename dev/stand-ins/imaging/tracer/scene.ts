import type { Vec } from '@dev/stand-ins/imaging/maths/vector';

// In metres. Y is up, the back wall is at z = 0, and the wall with the sun's windows is at x = left.

export type Material = {
  /** The mean colour, which is all that bounced light needs. */
  base: Vec;
  pattern: ((point: Vec) => Vec) | null;
  gloss: number;
  glow: number;
};

export type Shape = {
  kind: 'box' | 'ball' | 'cone';
  material: Material;
  centre: Vec;
  right: Vec;
  up: Vec;
  front: Vec;
  /** Half its size along `right`, `up` and `front`. */
  half: Vec;
  /** A box's corner radius. */
  round: number;
  /** How much a cone's radius grows for each metre up. */
  flare: number;
};

export type Opening = {
  wall: 'side' | 'back';
  /** Along its wall. */
  centre: number;
  width: number;
  sill: number;
  top: number;
  isArched: boolean;
  columns: number;
  rows: number;
};

export type Light = {
  centre: Vec;
  /** The light comes from all over a box of this size, which softens its shadows. */
  size: Vec;
  power: Vec;
  facing: Vec | null;
};

export type Daylight = {
  towardsSun: Vec;
  sun: Vec;
  sky: Vec;
  ambient: Vec;
  /** How strongly lamps shine, from 0 to 1. */
  lamps: number;
};

export type Room = {
  left: number;
  right: number;
  height: number;
  depth: number;
  openings: Opening[];
} & Record<'floor' | 'ceiling' | 'wall' | 'backWall' | 'reveal' | 'frame' | 'view', Material>;

export type Camera = {
  position: Vec;
  /** The point of the back wall in the middle of the picture. */
  targetX: number;
  isMirrored: boolean;
};

export type Scene = {
  room: Room;
  shapes: Shape[];
  lights: Light[];
  daylight: Daylight;
  camera: Camera;
};

export type Hit = { distance: number; point: Vec; normal: Vec; material: Material };
