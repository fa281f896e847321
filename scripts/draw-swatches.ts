import sharp from 'sharp';

import { drawInterior } from '@dev/stand-ins/imaging/stills';
import { STYLE_PRESET_NAMES } from '@domain/schemas/visuals';

const ROOM = { prompt: 'Living room', seed: 77, width: 900, height: 600 };
const DETAIL = { left: 260, top: 70, width: 620, height: 465 };
const SWATCH_WIDTH_PX = 320;

async function drawSwatches() {
  for (const stylePreset of STYLE_PRESET_NAMES) {
    await sharp(await drawInterior({ ...ROOM, stylePreset }))
      .extract(DETAIL)
      .resize(SWATCH_WIDTH_PX)
      .jpeg({ quality: 78, mozjpeg: true })
      .toFile(`assets/styles/${stylePreset}.jpg`);
  }
}

void drawSwatches();
