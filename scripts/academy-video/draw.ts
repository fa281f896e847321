import { writeFileSync } from 'node:fs';

import sharp from 'sharp';

import { COLORS } from '@/constants/theme';
import { outlineText } from '@server/services/marketing/outline-text';
import { loadSlideFonts, type SlideFonts } from '@server/services/marketing/slide-fonts';
import { encodeMp4 } from '@server/services/visuals/encode-mp4';

import { type Camera, project } from './camera';
import { ROOM } from './room';

const [WIDTH, HEIGHT, VIEW_HEIGHT, FOCAL_PX] = [800, 600, 490, 560];
const FPS = 24;
const STEP_SEC = 4;
const MOVE = { startSec: 1, lengthSec: 1.8 };

const SNAPSHOT: Camera = { height: 1.7, depth: 1.7, tilt: 19, turn: 13 };

type Step = { title: string; note: string; move: Partial<Camera> };

const STEPS: Step[] = [
  { title: 'The usual snapshot', note: 'Too high, too close, and the walls lean.', move: {} },
  { title: '1. Level the phone', note: 'Upright lines now follow the grid.', move: { tilt: 0 } },
  {
    title: '2. Lower it to chest height',
    note: 'Less ceiling, more of the furniture.',
    move: { height: 1.2 },
  },
  {
    title: '3. Face the wall squarely',
    note: 'Its top and bottom now run level.',
    move: { turn: 0 },
  },
  { title: '4. Step back', note: 'Show floor, ceiling and both side walls.', move: { depth: 0.2 } },
  { title: 'Ready for a render', note: 'Level, chest high, square and well back.', move: {} },
];

function between(from: Camera, to: Camera, timeSec: number): Camera {
  const part = Math.min(1, Math.max(0, (timeSec - MOVE.startSec) / MOVE.lengthSec));
  const eased = (key: keyof Camera) =>
    from[key] + (to[key] - from[key]) * part ** 2 * (3 - 2 * part);
  return {
    height: eased('height'),
    depth: eased('depth'),
    tilt: eased('tilt'),
    turn: eased('turn'),
  };
}

function frameSvg(camera: Camera, { title, note }: Step, fonts: SlideFonts) {
  const faces = ROOM.map(
    ({ corners, fill }) =>
      `<polygon fill="${fill}" points="${project(corners, camera, FOCAL_PX)}"/>`,
  );
  const grid = [1, 2].map(
    (third) => `M${(WIDTH * third) / 3} 0v${VIEW_HEIGHT}M0 ${(VIEW_HEIGHT * third) / 3}h${WIDTH}`,
  );
  const write = (text: string, y: number, sizePx: number, fill: string) =>
    outlineText(
      { text, x: 28, y, sizePx, fill, anchor: 'start', typeface: 'sans', trackingPx: 0 },
      fonts,
    );

  // The words go on top, where a player's controls do not cover them.
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <g transform="translate(0 ${HEIGHT - VIEW_HEIGHT})" stroke="${COLORS.onBright}">
      <g transform="translate(${WIDTH / 2} ${VIEW_HEIGHT / 2})" stroke-opacity="0.3" stroke-linejoin="round">${faces.join('')}</g>
      <path d="${grid.join('')}" stroke-opacity="0.6" stroke-width="1.5" stroke-dasharray="8 8"/>
    </g>
    <rect width="${WIDTH}" height="${HEIGHT - VIEW_HEIGHT}" fill="${COLORS.card}"/>
    ${write(title, 48, 36, COLORS.lavender)}${write(note, 88, 28, COLORS.ink)}
  </svg>`;
}

async function* frames() {
  const fonts = await loadSlideFonts();
  let from = SNAPSHOT;
  for (const step of STEPS) {
    const to = { ...from, ...step.move };
    for (let frame = 0; frame < STEP_SEC * FPS; frame += 1)
      yield await sharp(Buffer.from(frameSvg(between(from, to, frame / FPS), step, fonts)))
        .raw()
        .toBuffer();
    from = to;
  }
}

void encodeMp4({ width: WIDTH, height: HEIGHT, fps: FPS, frames: frames() }).then((video) =>
  writeFileSync('assets/academy/place-the-camera.mp4', video),
);
