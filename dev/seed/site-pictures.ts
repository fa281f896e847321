import sharp from 'sharp';

const STONES = ['#c9b48c', '#bfa87e', '#d2bf9b', '#b79f76', '#c4ae87'];

function block(x: number, y: number, width: number, height: number, fill: string | undefined) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
}

function repeat(count: number, draw: (index: number) => string) {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

function wall(top: number) {
  const course = (row: number) =>
    repeat(9, (column) =>
      block(
        column * 100 - (row % 2) * 50,
        top + row * 40,
        96,
        36,
        STONES[(row * 7 + column * column) % 5],
      ),
    );
  return block(0, top, 800, 600, '#8d8270') + repeat(15, course);
}

const SKY = block(0, 0, 800, 600, '#b9d2e4');
const GROUND = block(0, 540, 800, 60, '#6b6258');

const SCENES = {
  lintel: [
    wall(0),
    block(200, 200, 400, 340, '#27241f'),
    block(160, 160, 480, 40, '#8c3b2b'),
    block(160, 170, 480, 20, '#732f22'),
    repeat(2, (index) => block(300 + index * 190, 200, 10, 340, '#9aa3a8')),
  ],
  rafters: [
    SKY,
    wall(400),
    repeat(12, (index) => `<path d="M${index * 72 - 50} 400l90 -270h14l-90 270z" fill="#c08d52"/>`),
    block(0, 116, 800, 18, '#a8763f'),
    block(0, 386, 800, 16, '#a8763f'),
  ],
  studs: [
    block(0, 0, 800, 600, '#d9d4cb'),
    block(470, 140, 220, 250, '#b9d2e4'),
    repeat(8, (index) => block(30 + index * 104, 40, 18, 500, '#c99a5e')),
    repeat(3, (index) => block(30, 40 + index * 242, 746, 16, '#b5854a')),
  ],
};

type SiteScene = keyof typeof SCENES;

/** A drawn picture of work on site, as a JPEG. */
export function drawSitePicture(scene: SiteScene) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">${SCENES[scene].join('')}${GROUND}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
