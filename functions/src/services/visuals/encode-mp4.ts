import { randomUUID } from 'node:crypto';

/** From 10, the finest, to 51. */
const QUANTIZATION = 25;
/** From 0, the slowest, to 10. */
const SPEED = 6;

type Clip = {
  /** Both must be even. */
  width: number;
  height: number;
  fps: number;
  /** RGBA pixels. From a generator, only one frame is in memory at a time. */
  frames: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
};

/** A silent H.264 video. */
export async function encodeMp4({ width, height, fps, frames }: Clip) {
  const { createH264MP4Encoder } = await import('@server/services/visuals/mp4-library');
  const encoder = Object.assign(await createH264MP4Encoder(), {
    // Every encoder of a process writes to one in-memory file system.
    outputFilename: `${randomUUID()}.mp4`,
    width,
    height,
    frameRate: fps,
    groupOfPictures: fps * 2,
    quantizationParameter: QUANTIZATION,
    speed: SPEED,
  });

  // The library aborts if an encoder is deleted before it is finalized, even after a failure.
  function finish() {
    encoder.finalize();
    const video = encoder.FS.readFile(encoder.outputFilename);
    encoder.FS.unlink(encoder.outputFilename);
    encoder.delete();
    return video;
  }

  encoder.initialize();
  try {
    for await (const frame of frames) encoder.addFrameRgba(frame);
  } catch (error) {
    finish();
    throw error;
  }
  return finish();
}
