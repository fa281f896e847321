import { readFileSync } from 'node:fs';

import sharp from 'sharp';

/** 96 by 128. Like every photo here, it is red above and blue below when it is upright. */
export const heicPhoto = () => readFileSync('test/fixtures/red-over-blue.heic');

export function redOverBlue(width = 96, height = 128) {
  const pixels = Buffer.alloc(width * height * 3)
    .fill(Buffer.from([0, 0, 255]))
    .fill(Buffer.from([255, 0, 0]), 0, (width * height * 3) / 2);
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** As a phone held upright stores it: on its side, with EXIF orientation 6 and a location. */
export function sidewaysPhoto() {
  return redOverBlue()
    .rotate(-90)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

export async function describePhoto(bytes) {
  const { format, width, height, exif } = await sharp(bytes).metadata();
  const [topRed, , topBlue, bottomRed, , bottomBlue] = await sharp(bytes)
    .resize(1, 2, { fit: 'fill' })
    .raw()
    .toBuffer();
  return {
    format,
    width,
    height,
    hasExif: Boolean(exif),
    isUpright: topRed > 2 * topBlue && bottomBlue > 2 * bottomRed,
  };
}

export const CLEAN_PHOTO = {
  format: 'jpeg',
  width: 96,
  height: 128,
  hasExif: false,
  isUpright: true,
};
