import { crc32 } from 'node:zlib';

import { ENGINES_TIMEOUT_MS } from '@domain/limits/visuals';
import { unusableAnswer } from '@domain/rules/imaging-engines';
import type { Asset } from '@domain/schemas/visuals';
import type { Jpeg, Size } from '@server/ports/imaging';
import type { Ports } from '@server/ports/ports';
import type { AssetResult } from '@server/services/visuals/asset-files';
import { buildWorld } from '@server/services/visuals/build-world';
import { requireEngine } from '@server/services/visuals/engines';
import { toUprightJpeg } from '@server/services/visuals/upright-jpeg';

/** Diffusion models want each side to be a multiple of this. */
const BLOCK_PX = 64;
const IMAGE_SIZE = { width: 1344, height: 896 };
const RENDER_SIDE_PX = 1536;
const VIDEO_SIDE_PX = 960;
const VIDEO_LENGTH = { seconds: 5, fps: 24 };

type Job = Pick<Asset, 'id' | 'kind' | 'prompt' | 'stylePreset'>;

function sizeLike({ width, height }: Size, longSidePx: number): Size {
  const blocksPerPx = longSidePx / Math.max(width, height) / BLOCK_PX;
  const side = (px: number) => Math.max(1, Math.round(px * blocksPerPx)) * BLOCK_PX;
  return { width: side(width), height: side(height) };
}

async function makePicture(ports: Ports, { id, prompt, stylePreset }: Job, photo: Jpeg | null) {
  if (!stylePreset) {
    if (photo) return photo;
    throw new Error(`The job ${id} has neither a source nor a style`);
  }

  const brief = { prompt, stylePreset, seed: crc32(id) };
  const answer = await (photo
    ? requireEngine(ports, 'render').make(
        { ...brief, ...sizeLike(photo, RENDER_SIDE_PX), photo },
        ENGINES_TIMEOUT_MS,
      )
    : requireEngine(ports, 'image').make({ ...brief, ...IMAGE_SIZE }, ENGINES_TIMEOUT_MS));

  return toUprightJpeg(answer).catch(() => {
    throw unusableAnswer(photo ? 'render' : 'image');
  });
}

async function requireMp4(bytes: Uint8Array) {
  const { BufferSource, Input, MP4 } = await import('mediabunny');
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4] });
  const track = await input.getPrimaryVideoTrack().catch(() => null);
  if (!track) throw unusableAnswer('video');
  return bytes;
}

/** Takes a job through its engines, and checks what each of them answers. */
export async function makeResult(ports: Ports, job: Job, photo: Jpeg | null): Promise<AssetResult> {
  const deadline = ports.now() + ENGINES_TIMEOUT_MS;
  const still = await makePicture(ports, job, photo);
  const timeLeftMs = Math.max(1, deadline - ports.now());

  if (job.kind === 'video') {
    const size = sizeLike(still, VIDEO_SIDE_PX);
    const brief = { ...size, ...VIDEO_LENGTH, prompt: job.prompt, startImage: still };
    const answer = await requireEngine(ports, 'video').make(brief, timeLeftMs);
    return { still, file: await requireMp4(answer) };
  }
  if (job.kind === 'world3d') {
    const depthMap = await requireEngine(ports, 'depth').make(still, timeLeftMs);
    return { still, file: await buildWorld(still, depthMap) };
  }
  return { still };
}
