import { type Vec, vec } from '@dev/stand-ins/imaging/maths/vector';
import {
  gatherLight,
  gatherSheen,
  openLight,
  type Stage,
  trace,
} from '@dev/stand-ins/imaging/tracer/lighting';
import type { Hit } from '@dev/stand-ins/imaging/tracer/scene';
import type { Size } from '@server/ports/imaging';

// Soft light changes slowly, so it is worked out on a coarse grid and spread along each surface.
const CELL_PX = 6.4;
/** Cells in a square of this side share one set of rays, so averaging them leaves no noise. */
const PERIOD = 3;

/** `shade` is the share of the unshadowed light that arrives. */
type SoftLight = { shade: Vec; sheen: number };
type Cell = SoftLight & { hit: Hit };

function likeness({ material, normal, point }: Hit, other: Hit) {
  if (material !== other.material) return 1e-6;
  const facing = normal.x * other.normal.x + normal.y * other.normal.y + normal.z * other.normal.z;
  const step =
    normal.x * (point.x - other.point.x) +
    normal.y * (point.y - other.point.y) +
    normal.z * (point.z - other.point.z);
  return facing > 0.7 && step * step < 0.0009 ? 1 : 0.01;
}

// Sums are plain numbers here, not vectors: this is the innermost loop of a drawing.
function averageNear(
  cells: Cell[],
  columns: number,
  hit: Hit,
  x: number,
  y: number,
  radius: number,
): Cell {
  const lastColumn = Math.min(columns, x + radius);
  let red = 0;
  let green = 0;
  let blue = 0;
  let sheen = 0;
  let total = 0;

  for (let row = Math.max(0, Math.floor(y - radius) + 1); row < y + radius; row += 1) {
    for (let column = Math.max(0, Math.floor(x - radius) + 1); column < lastColumn; column += 1) {
      const cell = cells[row * columns + column];
      if (!cell) break;

      const nearness = (radius - Math.abs(column - x)) * (radius - Math.abs(row - y));
      const weight = nearness * likeness(hit, cell.hit);
      red += cell.shade.x * weight;
      green += cell.shade.y * weight;
      blue += cell.shade.z * weight;
      sheen += cell.sheen * weight;
      total += weight;
    }
  }
  return { hit, shade: vec(red / total, green / total, blue / total), sheen: sheen / total };
}

/** Returns the soft light for whatever is seen at a pixel. */
export function createLightGrid(stage: Stage, size: Size, sightAt: (x: number, y: number) => Vec) {
  const columns = Math.round(size.width / CELL_PX);
  const cellPx = size.width / (columns - 1);
  const rows = Math.ceil(size.height / cellPx) + 1;

  const noisy = Array.from({ length: columns * rows }, (_, index): Cell => {
    const column = index % columns;
    const row = Math.floor(index / columns);
    const turn = (row % PERIOD) * PERIOD + (column % PERIOD);
    const sight = sightAt(column * cellPx, row * cellPx);
    const hit = trace(stage, stage.camera.position, sight);
    const light = gatherLight(stage, hit, turn, PERIOD ** 2);
    const open = openLight(stage, hit);
    const shade = vec(light.x / open.x, light.y / open.y, light.z / open.z);
    return { hit, shade, sheen: gatherSheen(stage, hit, sight, turn) };
  });
  const smoothen = (cells: Cell[], radius: number) =>
    cells.map(({ hit }, index) =>
      averageNear(cells, columns, hit, index % columns, Math.floor(index / columns), radius),
    );
  const smooth = smoothen(smoothen(noisy, PERIOD), 2);

  return (hit: Hit, x: number, y: number): SoftLight =>
    averageNear(smooth, columns, hit, x / cellPx, y / cellPx, 1);
}
