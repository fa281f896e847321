import { fraction, mix, ramp, type Vec, vec } from '@dev/stand-ins/imaging/maths/vector';
import { decodePicture, type Picture } from '@dev/stand-ins/imaging/picture';
import type { Size, VideoBrief } from '@server/ports/imaging';
import { encodeMp4 } from '@server/services/visuals/encode-mp4';

/** From one framing to another. x and y place the frame within the picture, from 0 to 1; z is the zoom. */
type Move = [Vec, Vec];

const CLOSE_ZOOM = 1.25;
const PUSH_IN: Move = [vec(0.5, 0.5, 1), vec(0.5, 0.6, CLOSE_ZOOM)];
const MOVES: [RegExp, Move][] = [
  [/\b(to|pan|track|move)( the)? left\b/i, [vec(1, 0.55, CLOSE_ZOOM), vec(0, 0.55, CLOSE_ZOOM)]],
  [/\b(pan|track|right|across)\b/i, [vec(0, 0.55, CLOSE_ZOOM), vec(1, 0.55, CLOSE_ZOOM)]],
  [/\b(tilt|rise|upwards?)\b/i, [vec(0.5, 1, CLOSE_ZOOM), vec(0.5, 0, CLOSE_ZOOM)]],
  [/\b(pull|zoom out|reveal)\b/i, [PUSH_IN[1], PUSH_IN[0]]],
];

/** Resampled here, since sharp crops only by whole pixels, which makes a slow move judder. */
function frameOf(picture: Picture, { width, height }: Size, framing: Vec) {
  const { pixels } = picture;
  const rowBytes = picture.width * 3;
  const stepX = (picture.width - 1) / width / framing.z;
  const stepY = (picture.height - 1) / height / framing.z;
  const left = framing.x * (picture.width - 1 - stepX * width);
  const top = framing.y * (picture.height - 1 - stepY * height);
  const frame = new Uint8Array(width * height * 4);
  const line = new Float32Array(rowBytes);

  for (let y = 0; y < height; y += 1) {
    const above = Math.floor(top + y * stepY) * rowBytes;
    const down = fraction(top + y * stepY);
    for (let at = 0; at < rowBytes; at += 1)
      line[at] = pixels[above + at]! * (1 - down) + pixels[above + rowBytes + at]! * down;

    for (let x = 0; x < width; x += 1) {
      const from = Math.floor(left + x * stepX) * 3;
      const across = fraction(left + x * stepX);
      const to = (y * width + x) * 4;
      for (let channel = 0; channel < 3; channel += 1)
        frame[to + channel] =
          line[from + channel]! * (1 - across) + line[from + channel + 3]! * across;
    }
  }
  return frame;
}

export async function filmCameraMove(brief: VideoBrief) {
  const { prompt, startImage, width, height, seconds, fps } = brief;
  const picture = await decodePicture(startImage.bytes, {
    width: Math.round(width * CLOSE_ZOOM),
    height: Math.round(height * CLOSE_ZOOM),
  });
  const [from, to] = MOVES.find(([words]) => words.test(prompt))?.[1] ?? PUSH_IN;
  const frameCount = seconds * fps;

  function* frames() {
    for (let index = 0; index < frameCount; index += 1)
      yield frameOf(picture, brief, mix(from, to, ramp(0, frameCount - 1, index)));
  }
  return encodeMp4({ width, height, fps, frames: frames() });
}
