import { Refusal } from '@domain/contracts/errors';
import { LOGO_MAX_PX, LOGO_TYPES } from '@domain/limits/marketing';
import { PHOTO_MAX_MEGAPIXELS } from '@domain/limits/visuals';

/** A logo that covers more of its box than this is a badge, such as a disc, with its own ground. */
const CUT_OUT_MAX_COVER = 0.7;

function cutOutColour(rgba: Buffer) {
  const sum = (weigh: (at: number) => number) => {
    let total = 0;
    for (let at = 0; at < rgba.length; at += 4) total += (weigh(at) * rgba.readUInt8(at + 3)) / 255;
    return total;
  };
  const cover = sum(() => 1);
  if (cover === 0 || cover > (CUT_OUT_MAX_COVER * rgba.length) / 4) return null;

  const mean = [0, 1, 2].map((channel) =>
    Math.round(sum((at) => rgba.readUInt8(at + channel)) / cover),
  );
  return `#${Buffer.from(mean).toString('hex')}`;
}

/** An upload as a small PNG without its clear margins, and what a layout needs to know of it. */
export async function prepareLogo(upload: Uint8Array) {
  const { default: sharp } = await import('sharp');
  try {
    const image = sharp(upload, { autoOrient: true, limitInputPixels: PHOTO_MAX_MEGAPIXELS * 1e6 });
    const { format } = await image.metadata();
    if (!LOGO_TYPES.includes(`image/${format}`)) throw new Error(`${format} is not accepted`);

    const { isOpaque } = await image.stats();
    const { data: png, info } = await (isOpaque ? image : image.trim())
      .resize(LOGO_MAX_PX, LOGO_MAX_PX, { fit: 'inside', withoutEnlargement: true })
      .png()
      .toBuffer({ resolveWithObject: true });
    const logoColour = cutOutColour(await sharp(png).ensureAlpha().raw().toBuffer());
    return { png, logoAspect: info.width / info.height, logoColour };
  } catch {
    throw new Refusal(
      'invalid-argument',
      `That logo could not be read. Use a PNG, JPEG or WebP of up to ${PHOTO_MAX_MEGAPIXELS} megapixels.`,
    );
  }
}
