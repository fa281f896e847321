import { add, ramp, type Vec, vec } from '@dev/stand-ins/imaging/maths/vector';
import type { Hit, Opening, Room } from '@dev/stand-ins/imaging/tracer/scene';

const REVEAL_M = 0.16;
const FRAME_M = 0.045;
const BAR_M = 0.014;
const VIEW_DISTANCE_M = 12;
/** How much wider a sun shadow's edge gets for each metre that it is thrown. */
const PENUMBRA = 0.007;

export const INWARDS = { side: vec(1, 0, 0), back: vec(0, 0, 1) };
const UP = vec(0, 1, 0);
const DOWN = vec(0, -1, 0);
const LEFT = vec(-1, 0, 0);
const AWAY = vec(0, 0, -1);

function offCentre({ wall, centre }: Opening, point: Vec) {
  return (wall === 'side' ? point.z : point.x) - centre;
}

/** How far inside an opening's outline a point lies. Negative is outside. */
function insideOpening(opening: Opening, point: Vec) {
  const { width, sill, top, isArched } = opening;
  const across = offCentre(opening, point);
  const aboveSpring = point.y - top + width / 2;
  if (isArched && aboveSpring > 0) return width / 2 - Math.sqrt(across ** 2 + aboveSpring ** 2);
  return Math.min(width / 2 - Math.abs(across), point.y - sill, top - point.y);
}

function fromBar(position: number, pitch: number) {
  return Math.abs(position - Math.round(position / pitch) * pitch) - BAR_M;
}

function insideGlass(opening: Opening, point: Vec) {
  const { width, sill, top, columns, rows } = opening;
  return Math.min(
    insideOpening(opening, point) - FRAME_M,
    fromBar(offCentre(opening, point) + width / 2, width / columns),
    fromBar(point.y - sill, (top - sill) / rows),
  );
}

/** The share of the sun that the walls and glazing bars let through to a point. */
export function sunThrough(room: Room, point: Vec, towardsSun: Vec) {
  const distance = (room.left - REVEAL_M - point.x) / towardsSun.x;
  const atGlass = add(point, towardsSun, distance);
  const blur = distance * PENUMBRA;
  for (const opening of room.openings) {
    if (opening.wall === 'side' && insideOpening(opening, atGlass) > 0)
      return ramp(-blur, blur, insideGlass(opening, atGlass));
  }
  return 0;
}

function throughWall(room: Room, wall: Opening['wall'], hit: Hit, direction: Vec): Hit {
  for (const opening of room.openings) {
    if (opening.wall !== wall || insideOpening(opening, hit.point) <= 0) continue;

    const outwards = wall === 'side' ? -direction.x : -direction.z;
    const atGlass = add(hit.point, direction, REVEAL_M / outwards);
    if (insideOpening(opening, atGlass) <= 0) return { ...hit, material: room.reveal };
    if (insideGlass(opening, atGlass) <= 0) return { ...hit, material: room.frame };
    return { ...hit, material: room.view, point: add(hit.point, direction, VIEW_DISTANCE_M) };
  }
  return hit;
}

/** Where a ray from inside meets the floor, the ceiling, a wall or a window. */
export function hitRoom(room: Room, origin: Vec, direction: Vec): Hit {
  const toSide = Math.abs(((direction.x < 0 ? room.left : room.right) - origin.x) / direction.x);
  const toLevel = Math.abs(((direction.y < 0 ? 0 : room.height) - origin.y) / direction.y);
  const toEnd = Math.abs(((direction.z < 0 ? 0 : room.depth) - origin.z) / direction.z);
  const distance = Math.min(toSide, toLevel, toEnd);
  const point = add(origin, direction, distance);

  if (distance === toLevel) {
    return direction.y < 0
      ? { distance, point, normal: UP, material: room.floor }
      : { distance, point, normal: DOWN, material: room.ceiling };
  }
  const isSide = distance === toSide;
  if ((isSide ? direction.x : direction.z) > 0)
    return { distance, point, normal: isSide ? LEFT : AWAY, material: room.wall };

  const normal = isSide ? INWARDS.side : INWARDS.back;
  const hit = { distance, point, normal, material: isSide ? room.wall : room.backWall };
  return throughWall(room, isSide ? 'side' : 'back', hit, direction);
}
