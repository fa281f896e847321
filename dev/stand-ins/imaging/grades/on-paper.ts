import { clouds, noise } from '@dev/stand-ins/imaging/maths/noise';
import {
  add,
  brightness,
  dot,
  fraction,
  mix,
  ramp,
  vec,
} from '@dev/stand-ins/imaging/maths/vector';
import {
  colourAt,
  exposureGamma,
  paint,
  type Picture,
  toPicture,
  toSharp,
} from '@dev/stand-ins/imaging/picture';

const PAPER = vec(0.975, 0.96, 0.925);
const INK = vec(0.11, 0.11, 0.15);
const PENCIL = vec(0.3, 0.26, 0.27);
const HATCH_PX = 7;
const FAINTEST_EDGE = 0.022;
/** The unsteadiness of the hand changes slowly, so it is painted this much smaller and enlarged. */
const HAND_SCALE = 6;

/** x and y: how far a line strays. z: how unevenly the pigment dries. */
function paintHand({ width, height }: Picture) {
  const small = paint(
    { width: Math.ceil(width / HAND_SCALE), height: Math.ceil(height / HAND_SCALE) },
    (x, y) => vec(clouds(x / 9, y / 9), clouds(x / 9 + 40, y / 9), clouds(x / 26, y / 20 + 80)),
  );
  return toPicture(toSharp(small).resize(width, height, { fit: 'fill' }));
}

/** How fast the colour changes at a point. */
function slopeAt(picture: Picture, x: number, y: number) {
  const across = add(colourAt(picture, x + 1, y), colourAt(picture, x - 1, y), -1);
  const down = add(colourAt(picture, x, y + 1), colourAt(picture, x, y - 1), -1);
  return Math.sqrt(dot(across, across) + dot(down, down));
}

/** Reduces a photo to what a hand would draw: flat areas, and the lines between them. */
async function study(photo: Picture) {
  const flat = await toPicture(toSharp(photo).median(3));
  const [fine, soft, hand] = await Promise.all([
    toPicture(toSharp(flat).blur({ sigma: 0.9, minAmplitude: 0.05 })),
    toPicture(toSharp(flat).blur({ sigma: 2.8, minAmplitude: 0.05 })),
    paintHand(photo),
  ]);
  const marginPx = Math.min(photo.width, photo.height) * 0.05;

  return {
    fine,
    soft,
    hand,
    /** How hard the pen presses at a point, from 0 to 1. */
    lineAt(x: number, y: number) {
      const slope = slopeAt(fine, x, y);
      if (slope < FAINTEST_EDGE) return 0;
      // Only at the very middle of an edge is it much steeper sharp than blurred, so lines stay thin.
      const middle = ramp(1.1, 1.7, slope / (slopeAt(soft, x, y) + 0.002));
      return middle * (0.7 * ramp(FAINTEST_EDGE, 0.06, slope) + 0.3 * ramp(0.06, 0.2, slope));
    },
    /** The distance from the sheet's edge, in margins. */
    insetAt: (x: number, y: number) => Math.min(x, y, photo.width - x, photo.height - y) / marginPx,
  };
}

function strokes(position: number, weight: number) {
  return weight * ramp(0.26, 0.06, Math.abs(fraction(position / HATCH_PX) - 0.5));
}

export async function inkSketch(photo: Picture) {
  const { soft, hand, lineAt, insetAt } = await study(photo);
  const gamma = exposureGamma(photo, 0.62);

  return paint(photo, (x, y) => {
    const stray = colourAt(hand, x, y);
    const dark = 1 - brightness(colourAt(soft, x, y)) ** gamma + 0.16 * (stray.z - 0.5);
    const line = lineAt(x + 3 * stray.x - 1, y + 3 * stray.y - 1);
    const hatching = Math.max(
      strokes(x * 0.8 + y * 0.6 + 6 * stray.x, 0.42 * ramp(0.45, 0.65, dark)),
      strokes(x * 0.6 - y * 0.8 + 6 * stray.y, 0.7 * ramp(0.66, 0.82, dark)),
    );
    const inset = insetAt(x, y) - 1.5 * stray.z;
    const shading = (hatching + 0.22 * ramp(0.15, 0.95, dark)) * ramp(0, 1.2, inset);
    return mix(PAPER, INK, Math.max(line * ramp(-0.4, 0.3, inset), shading));
  });
}

/** More pigment deepens the middle tones most, as it does in a real wash. */
function wash(channel: number, level: number, lifted: number, density: number) {
  const thin = Math.min(1, 0.14 + 0.9 * lifted + 1.25 * (channel - level));
  return thin - (thin - thin * thin) * density;
}

export async function watercolour(photo: Picture) {
  const { fine, hand, lineAt, insetAt } = await study(photo);
  const gamma = exposureGamma(photo, 0.64);
  const areas = await toPicture(
    toSharp(fine)
      .resize(Math.ceil(photo.width / 3))
      .median(5),
  );
  const washes = await toPicture(toSharp(areas).resize(photo.width, photo.height, { fit: 'fill' }));

  return paint(photo, (x, y) => {
    const stray = colourAt(hand, x, y);
    const tooth = noise(x / 2.5, y / 2.5) - 0.5;
    const bled = colourAt(
      washes,
      x + 16 * stray.x - 8 + 3 * tooth,
      y + 16 * stray.y - 8 - 3 * tooth,
    );
    const pigment = mix(bled, colourAt(fine, x, y), 0.35);
    const level = brightness(pigment);

    // Tones settle into a few layers, each with a darker rim where it dried.
    const layers = (level ** gamma + 0.1 * (stray.z - 0.5)) * 7;
    const lifted = (Math.floor(layers) + ramp(0.3, 0.7, fraction(layers))) / 7;
    const rim = ramp(0.14, 0, Math.abs(fraction(layers) - 0.36));
    const density = 1.1 * (stray.z - 0.5) + 0.28 * tooth + 0.1 * rim;
    const painted = vec(
      wash(pigment.x, level, lifted, density + 0.3 * (stray.x - 0.5)) * PAPER.x,
      wash(pigment.y, level, lifted, density) * PAPER.y,
      wash(pigment.z, level, lifted, density - 0.15) * PAPER.z,
    );

    const inset = insetAt(x, y) - 1.2 * stray.z - 0.4 * stray.x + 0.1 * tooth;
    const line = 0.4 * lineAt(x, y) * ramp(-0.5, 0, inset);
    return mix(mix(PAPER, painted, ramp(0, 0.06, inset)), PENCIL, line);
  });
}
