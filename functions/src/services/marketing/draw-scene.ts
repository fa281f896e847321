import type { Box, Scene } from '@domain/slides/scene';
import { overlaySvg } from '@server/services/marketing/overlay-svg';

const CHANNELS = 4;
/** Full colour resolution keeps the edges of coloured type clean. */
const JPEG_OPTIONS = { quality: 92, chromaSubsampling: '4:4:4' };

export type ReadFile = (path: string) => Promise<Uint8Array>;

/** Lays RGBA pixels over an opaque frame. For a reel's hundreds of frames, sharp's own is too slow. */
export function blendOnto(frame: Buffer, layer: Buffer, opacity = 1) {
  for (let pixel = 0; pixel < frame.length; pixel += CHANNELS) {
    const share = ((layer[pixel + 3] ?? 0) / 255) * opacity;
    if (share === 0) continue;
    for (let at = pixel; at < pixel + 3; at += 1)
      frame[at] = Math.round((layer[at] ?? 0) * share + (frame[at] ?? 0) * (1 - share));
  }
}

/**
 * Decodes a scene's parts once, and returns the means to draw it, as RGBA, any number of times.
 * Photos are cut `travelPx` wider than their boxes, so that a reel can pan across them.
 */
export async function prepareScene(scene: Scene, read: ReadFile, { scale = 1, travelPx = 0 } = {}) {
  const { default: sharp } = await import('sharp');
  const scaled = ({ left, top, width, height }: Box): Box => ({
    left: Math.round(left * scale),
    top: Math.round(top * scale),
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  });
  const filled = ({ width, height }: Box, background: string) =>
    sharp({ create: { width, height, channels: CHANNELS, background } });

  async function loadLogo({ path, box: place, tint }: NonNullable<Scene['logo']>) {
    const box = scaled(place);
    const input = await sharp(await read(path))
      .resize(box.width, box.height, { fit: 'fill' })
      .toBuffer();
    const tinted =
      tint &&
      (await filled(box, tint)
        .composite([{ input, blend: 'dest-in' }])
        .png()
        .toBuffer());
    return { input: tinted || input, left: box.left, top: box.top };
  }

  async function loadPhoto(path: string, box: Box) {
    const photo = sharp(await read(path)).resize(box.width + travelPx, box.height);
    return { ...box, pixels: await photo.ensureAlpha().raw().toBuffer() };
  }

  const page = scaled({ ...scene, left: 0, top: 0 });
  const ground = await filled(page, scene.ground).raw().toBuffer();
  const photos = await Promise.all(
    scene.photos.flatMap(({ path, box }) => (path ? loadPhoto(path, scaled(box)) : [])),
  );
  const overlay = await sharp(Buffer.from(await overlaySvg(scene)))
    .resize(page.width, page.height)
    .composite(scene.logo ? [await loadLogo(scene.logo)] : [])
    .raw()
    .toBuffer();

  return (panPx = 0) => {
    const frame = Buffer.from(ground);
    for (const { pixels, left, top, width, height } of photos) {
      for (let row = 0; row < height; row += 1) {
        const start = (row * (width + travelPx) + panPx) * CHANNELS;
        pixels.copy(
          frame,
          ((top + row) * page.width + left) * CHANNELS,
          start,
          start + width * CHANNELS,
        );
      }
    }
    blendOnto(frame, overlay);
    return frame;
  };
}

export async function drawJpeg(scene: Scene, read: ReadFile) {
  const { default: sharp } = await import('sharp');
  const draw = await prepareScene(scene, read);
  const raw = { width: scene.width, height: scene.height, channels: CHANNELS } as const;
  return sharp(draw(), { raw }).jpeg(JPEG_OPTIONS).toBuffer();
}
