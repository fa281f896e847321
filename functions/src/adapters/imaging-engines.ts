import { z } from 'zod';

import { askEngine, type Engine } from '@server/adapters/engine';
import { STYLE_PROMPTS } from '@server/adapters/style-prompts';
import type { ImageBrief, ImagingPorts } from '@server/ports/imaging';

type Adapter<Name extends keyof ImagingPorts> = NonNullable<ImagingPorts[Name]>;

const KEEP_THE_ROOM = 'Restyle this photo, keeping its layout, openings and viewpoint';

/** Lintel always asks for the bytes, and never fetches an address that an engine names. */
const fileAnswer = z
  .object({ data: z.tuple([z.object({ b64_json: z.string().min(1) })], z.unknown()) })
  .transform(({ data }) => Buffer.from(data[0].b64_json, 'base64'));

const depthAnswer = z
  .object({
    width: z.int().min(2),
    height: z.int().min(2),
    depth: z.array(z.number()),
    intrinsics: z.array(z.number()).nullish(),
  })
  .refine(({ width, height, depth }) => depth.length === width * height);

function imageFields({ prompt, stylePreset, width, height }: ImageBrief, instruction?: string) {
  return {
    prompt: [instruction, prompt, STYLE_PROMPTS[stylePreset]]
      .filter(Boolean)
      .join('. ')
      // LocalAI reads whatever follows a bar as things to leave out.
      .replaceAll('|', ','),
    size: `${width}x${height}`,
    response_format: 'b64_json',
  };
}

export function createImageEngine(engine: Engine): Adapter<'imageEngine'> {
  return {
    isPreview: false,
    make: (brief, timeoutMs) =>
      askEngine(
        engine,
        { job: 'image', route: '/v1/images/generations', timeoutMs, json: imageFields(brief) },
        fileAnswer,
      ),
  };
}

export function createRenderEngine(engine: Engine): Adapter<'renderEngine'> {
  return {
    isPreview: false,
    make(brief, timeoutMs) {
      const image = new File([brief.photo.bytes], 'photo.jpg', { type: 'image/jpeg' });
      const form = { ...imageFields(brief, KEEP_THE_ROOM), image };
      return askEngine(
        engine,
        { job: 'render', route: '/v1/images/edits', timeoutMs, form },
        fileAnswer,
      );
    },
  };
}

export function createVideoEngine(engine: Engine): Adapter<'videoEngine'> {
  return {
    isPreview: false,
    make({ prompt, startImage, width, height, seconds, fps }, timeoutMs) {
      const json = {
        prompt: prompt || 'The camera moves slowly into the room',
        start_image: startImage.bytes.toString('base64'),
        width,
        height,
        fps,
        seconds: String(seconds),
        // LocalAI hands its backends a count of frames, not the seconds.
        num_frames: seconds * fps,
        response_format: 'b64_json',
      };
      return askEngine(engine, { job: 'video', route: '/video', timeoutMs, json }, fileAnswer);
    },
  };
}

export function createDepthEngine(engine: Engine): Adapter<'depthEngine'> {
  return {
    isPreview: false,
    async make({ bytes }, timeoutMs) {
      const json = { image: `data:image/jpeg;base64,${bytes.toString('base64')}` };
      const { intrinsics, ...map } = await askEngine(
        engine,
        { job: 'depth', route: '/v1/depth', timeoutMs, json },
        depthAnswer,
      );
      return { ...map, focalPx: intrinsics?.[0] || null };
    },
  };
}
