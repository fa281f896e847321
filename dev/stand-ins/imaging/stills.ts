import { inkSketch, watercolour } from '@dev/stand-ins/imaging/grades/on-paper';
import { GRADES, regrade } from '@dev/stand-ins/imaging/grades/regrade';
import { composeScene } from '@dev/stand-ins/imaging/interior/compose-scene';
import { decodePicture, type Picture, toSharp } from '@dev/stand-ins/imaging/picture';
import { renderScene } from '@dev/stand-ins/imaging/tracer/render-scene';
import type { StylePreset } from '@domain/schemas/visuals';
import type { ImageBrief, RenderBrief } from '@server/ports/imaging';

function restyle(picture: Picture, preset: StylePreset) {
  if (preset === 'ink_sketch') return inkSketch(picture);
  if (preset === 'watercolour') return watercolour(picture);
  return regrade(picture, GRADES[preset]);
}

function encode(picture: Picture) {
  return toSharp(picture).png({ compressionLevel: 0 }).toBuffer();
}

export async function renderPhoto(brief: RenderBrief) {
  return encode(await restyle(await decodePicture(brief.photo.bytes, brief), brief.stylePreset));
}

export async function drawInterior(brief: ImageBrief) {
  const drawn = await renderScene(composeScene(brief), brief);
  // A room is built and lit in its style already, so only a style on paper is left to apply.
  return encode(brief.stylePreset in GRADES ? drawn : await restyle(drawn, brief.stylePreset));
}
