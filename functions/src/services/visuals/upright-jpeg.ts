import { Refusal } from '@domain/contracts/errors';
import { FILE_MAX_BYTES } from '@domain/limits';
import { PHOTO_KEPT_SIDE_PX, PHOTO_MAX_MEGAPIXELS } from '@domain/limits/visuals';
import { formatBytes } from '@domain/rules/words';
import type { Jpeg, Size } from '@server/ports/imaging';

const JPEG_QUALITY = 88;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'heif'];

function tooLarge(limit: string) {
  return new Refusal('invalid-argument', `That image is too large. It can be up to ${limit}.`);
}

function requireFewPixels({ width, height }: Size) {
  if (width * height > PHOTO_MAX_MEGAPIXELS * 1e6)
    throw tooLarge(`${PHOTO_MAX_MEGAPIXELS} megapixels`);
}

/** sharp reads a HEIC's header but ships without its codec. libheif turns the picture upright. */
async function decodeHeic(buffer: Uint8Array) {
  const { default: decode } = await import('heic-decode');
  const images = await decode.all({ buffer });
  try {
    const [image] = images;
    if (!image) throw new Error('The HEIC file holds no picture');
    requireFewPixels(image);
    return await image.decode();
  } finally {
    images.dispose();
  }
}

async function openPhoto(bytes: Uint8Array) {
  const { default: sharp } = await import('sharp');
  const header = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (!ACCEPTED_FORMATS.includes(header.format)) throw new Error(`${header.format} is no photo`);
  requireFewPixels(header);
  // Cameras often write files with harmless warnings, which sharp would refuse by default.
  if (header.compression !== 'hevc') return sharp(bytes, { autoOrient: true, failOn: 'error' });

  const { data, width, height } = await decodeHeic(bytes);
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** A JPEG, PNG, WebP or HEIC as an upright sRGB JPEG with no metadata, and so no location. */
export async function toUprightJpeg(
  bytes: Uint8Array,
  maxSidePx = PHOTO_KEPT_SIDE_PX,
): Promise<Jpeg> {
  if (bytes.length > FILE_MAX_BYTES) throw tooLarge(formatBytes(FILE_MAX_BYTES));
  try {
    const { data, info } = await (
      await openPhoto(bytes)
    )
      .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer({ resolveWithObject: true });
    return { bytes: data, width: info.width, height: info.height };
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      'invalid-argument',
      'That image could not be read. Use a JPEG, PNG, WebP or HEIC photo.',
    );
  }
}
