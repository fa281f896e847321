import sharp, { type Sharp } from 'sharp';

import { brightness, fraction, type Vec, vec } from '@dev/stand-ins/imaging/maths/vector';
import type { Size } from '@server/ports/imaging';

/** RGB pixels, row by row. */
export type Picture = Size & { pixels: Uint8ClampedArray };

export function toSharp({ pixels, width, height }: Picture) {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export async function toPicture(image: Sharp): Promise<Picture> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: new Uint8ClampedArray(data) };
}

/** Cropped about its centre to fill `size`. */
export function decodePicture(bytes: Uint8Array, { width, height }: Size) {
  return toPicture(sharp(bytes).resize(width, height));
}

/** Channels run from 0 to 1. Beyond the edge, the edge repeats. */
export function colourAt({ pixels, width, height }: Picture, x: number, y: number) {
  const column = x < 0 ? 0 : x >= width ? width - 1 : x | 0;
  const row = y < 0 ? 0 : y >= height ? height - 1 : y | 0;
  const at = (row * width + column) * 3;
  return vec((pixels[at] ?? 0) / 255, (pixels[at + 1] ?? 0) / 255, (pixels[at + 2] ?? 0) / 255);
}

export function setColour({ pixels, width }: Picture, x: number, y: number, colour: Vec) {
  const at = (y * width + x) * 3;
  pixels[at] = colour.x * 255;
  pixels[at + 1] = colour.y * 255;
  pixels[at + 2] = colour.z * 255;
}

export function paint({ width, height }: Size, brush: (x: number, y: number) => Vec): Picture {
  const picture = { width, height, pixels: new Uint8ClampedArray(width * height * 3) };
  for (let y = 0; y < height; y += 1)
    for (let x = 0; x < width; x += 1) setColour(picture, x, y, brush(x, y));
  return picture;
}

/** Of the upright band between two shares of the width. */
export function meanBrightness(picture: Picture, from = 0, to = 1) {
  const count = 1000;
  let sum = 0;
  for (let index = 0; index < count; index += 1) {
    const across = from + (to - from) * fraction(index * 0.618034);
    sum += brightness(colourAt(picture, across * picture.width, (index / count) * picture.height));
  }
  return sum / count;
}

/** The power that takes a picture's mean brightness towards `key`, as far as it can bear. */
export function exposureGamma(picture: Picture, key: number) {
  const mean = Math.min(0.99, meanBrightness(picture));
  return Math.min(1.7, Math.max(0.45, Math.log(key) / Math.log(mean)));
}
