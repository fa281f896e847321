import { add, grey, type Vec, vec } from '@dev/stand-ins/imaging/maths/vector';
import type { Shape } from '@dev/stand-ins/imaging/tracer/scene';
import { distanceTo } from '@dev/stand-ins/imaging/tracer/shapes';

type Axis = keyof Vec;
const AXES: Axis[] = ['x', 'y', 'z'];

/**
 * Boxes within boxes, so that a ray is tried against only the shapes near its path. The nodes lie
 * depth first in flat arrays, which are several times faster to walk than linked objects.
 */
export type ShapeTree = {
  /** Six numbers a node: its least x, y and z, then its greatest. */
  bounds: Float64Array;
  /** How many nodes to skip, itself included, when a ray misses one. */
  spans: Int32Array;
  leaves: (Shape | undefined)[];
};

type TreeNode = { bounds: number[]; span: number; leaf: Shape | undefined };

type Boxed = { shape: Shape; least: Vec; most: Vec };

function boxAround(shape: Shape): Boxed {
  const { centre, right, up, front, half } = shape;
  const along = (axis: Axis) =>
    Math.abs(right[axis]) * half.x + Math.abs(up[axis]) * half.y + Math.abs(front[axis]) * half.z;
  const reach = vec(along('x'), along('y'), along('z'));
  return { shape, least: add(centre, reach, -1), most: add(centre, reach) };
}

function cornersOf(boxes: Boxed[]) {
  let low = grey(Infinity);
  let high = grey(-Infinity);
  for (const { least, most } of boxes) {
    low = vec(Math.min(low.x, least.x), Math.min(low.y, least.y), Math.min(low.z, least.z));
    high = vec(Math.max(high.x, most.x), Math.max(high.y, most.y), Math.max(high.z, most.z));
  }
  return { low, high };
}

/** What it costs to search these shapes: their count, by the chance that a ray meets their box. */
function searchCost(boxes: Boxed[]) {
  const { low, high } = cornersOf(boxes);
  const { x, y, z } = add(high, low, -1);
  return boxes.length * (x * y + y * z + z * x);
}

function cheapestSplit(boxes: Boxed[]) {
  const splits = AXES.flatMap((axis) => {
    const sorted = boxes.toSorted((a, b) => a.shape.centre[axis] - b.shape.centre[axis]);
    return [0.1, 0.3, 0.5, 0.7, 0.9].map((share) => {
      const cut = Math.ceil(share * (boxes.length - 1));
      const parts = [sorted.slice(0, cut), sorted.slice(cut)] as const;
      return { parts, cost: searchCost(parts[0]) + searchCost(parts[1]) };
    });
  });
  return splits.reduce((best, split) => (split.cost < best.cost ? split : best)).parts;
}

function nodesOf(boxes: Boxed[]): TreeNode[] {
  const { low, high } = cornersOf(boxes);
  const bounds = [low.x, low.y, low.z, high.x, high.y, high.z];
  if (boxes.length <= 1) return [{ bounds, span: 1, leaf: boxes[0]?.shape }];

  const inner = cheapestSplit(boxes).flatMap(nodesOf);
  return [{ bounds, span: inner.length + 1, leaf: undefined }, ...inner];
}

export function growTree(shapes: Shape[]): ShapeTree {
  const nodes = nodesOf(shapes.map(boxAround));
  return {
    bounds: new Float64Array(nodes.flatMap(({ bounds }) => bounds)),
    spans: Int32Array.from(nodes, ({ span }) => span),
    leaves: nodes.map(({ leaf }) => leaf),
  };
}

/** The first shape that a ray meets within `limit`, if any. */
export function firstShape(tree: ShapeTree, origin: Vec, direction: Vec, limit: number) {
  const { bounds, spans, leaves } = tree;
  const { x, y, z } = origin;
  const perX = 1 / direction.x;
  const perY = 1 / direction.y;
  const perZ = 1 / direction.z;
  // Which of a node's six numbers is the face that the ray meets first, on each axis.
  const nearX = perX > 0 ? 0 : 3;
  const nearY = perY > 0 ? 1 : 4;
  const nearZ = perZ > 0 ? 2 : 5;
  let nearest: Shape | undefined;
  let distance = limit;

  for (let node = 0; node < spans.length;) {
    const at = node * 6;
    const enterX = (bounds[at + nearX]! - x) * perX;
    const enterY = (bounds[at + nearY]! - y) * perY;
    const enterZ = (bounds[at + nearZ]! - z) * perZ;
    const exitX = (bounds[at + 3 - nearX]! - x) * perX;
    const exitY = (bounds[at + 5 - nearY]! - y) * perY;
    const exitZ = (bounds[at + 7 - nearZ]! - z) * perZ;
    const enter = Math.max(enterX, enterY, enterZ, 0);
    if (enter > exitX || enter > exitY || enter > exitZ || enter > distance) {
      node += spans[node]!;
      continue;
    }

    const leaf = leaves[node];
    const toLeaf = leaf ? distanceTo(leaf, origin, direction) : Infinity;
    if (toLeaf < distance) {
      distance = toLeaf;
      nearest = leaf;
    }
    node += 1;
  }
  return nearest && { shape: nearest, distance };
}
