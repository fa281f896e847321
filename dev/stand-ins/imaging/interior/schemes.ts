import { DUSK, type Hour, MORNING, SUNSET } from '@dev/stand-ins/imaging/interior/daylight';
import {
  boards,
  bricks,
  cloth,
  marble,
  plain,
  plaster,
  screed,
  tiles,
  timber,
} from '@dev/stand-ins/imaging/interior/materials';
import type { Material } from '@dev/stand-ins/imaging/tracer/scene';
import type { StylePreset } from '@domain/schemas/visuals';

type Surface = 'wall' | 'backWall' | 'floor' | 'wood' | 'stone' | 'metal' | 'frame';
/** `main` covers the largest piece in the room: the sofa, the bed's throw, the cabinets. */
type Fabric = 'main' | 'accent' | 'linen' | 'rug';
export type Feature = 'arches' | 'beams' | 'slats' | 'panelling' | 'steelWindows' | 'sea';

export type Scheme = Record<Surface | Fabric, Material> & { hour: Hour; features: Feature[] };

export const BRASS = plain(0xb08d4c, { gloss: 1 });
const BLACK_STEEL = plain(0x2a2928);

const NORDIC: Scheme = {
  wall: plain(0xeeebe5),
  backWall: plain(0xe9e6df),
  floor: boards(0xc4a47c),
  wood: timber(0xc29f72),
  stone: marble(0xefece6),
  metal: BLACK_STEEL,
  frame: plain(0xdcd9d2),
  main: cloth(0x93a3a8),
  accent: cloth(0xc48a4a),
  linen: cloth(0xece6da),
  rug: cloth(0xcfc6b6),
  hour: MORNING,
  features: ['panelling'],
};

export const SCHEMES: Record<StylePreset, Scheme> = {
  scandinavian: NORDIC,
  japandi: {
    ...NORDIC,
    wall: plaster(0xdfd4c3),
    backWall: plaster(0xd0c1aa, 0.2),
    floor: boards(0xb4966f),
    wood: timber(0x7d5a3c),
    stone: marble(0xd9cdb8),
    frame: plain(0x4a3828),
    main: cloth(0xd6ccba),
    accent: cloth(0x6c7254),
    rug: cloth(0xc4b08c),
    features: ['slats'],
  },
  mediterranean: {
    ...NORDIC,
    wall: plaster(0xf3ece0),
    backWall: plaster(0xf1e7d7, 0.18),
    floor: tiles(0xbd7f5a, 0.32),
    wood: timber(0x966a42),
    stone: marble(0xe6d8c0),
    metal: BRASS,
    frame: plain(0x3f6a80),
    main: cloth(0xe8dfcd),
    accent: cloth(0x3d6788),
    rug: cloth(0xc9b393),
    features: ['arches', 'beams', 'sea'],
  },
  industrial: {
    ...NORDIC,
    wall: plaster(0xb9b7b2, 0.35),
    backWall: bricks(0x96604a),
    floor: screed(0x94928e),
    wood: timber(0x75533a),
    stone: marble(0x565554),
    frame: BLACK_STEEL,
    main: plain(0x4a5054),
    accent: plain(0xa8662f, { gloss: 0.6 }),
    linen: cloth(0xcfc9bf),
    rug: cloth(0xb5ad9f),
    features: ['steelWindows', 'beams'],
  },
  golden_hour: {
    ...NORDIC,
    backWall: plaster(0xe8ddce),
    floor: boards(0xb88f62),
    wood: timber(0x946740),
    metal: BRASS,
    frame: BLACK_STEEL,
    main: cloth(0xa85c3c),
    accent: cloth(0x77794f),
    hour: SUNSET,
    features: [],
  },
  evening: {
    ...NORDIC,
    wall: plaster(0xcfc6b8),
    backWall: plain(0x56706b),
    floor: boards(0x8f6a48),
    wood: timber(0x74503a),
    metal: BRASS,
    frame: BLACK_STEEL,
    main: cloth(0xb9803c),
    accent: cloth(0x8f4a3c),
    hour: DUSK,
  },
  ink_sketch: { ...NORDIC, frame: BLACK_STEEL, features: ['panelling', 'beams'] },
  watercolour: { ...NORDIC, frame: plain(0x55707c), main: cloth(0x5c8ca3), features: ['arches'] },
};
