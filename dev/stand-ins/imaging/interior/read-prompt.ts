import { DUSK, SUNSET } from '@dev/stand-ins/imaging/interior/daylight';
import {
  boards,
  bricks,
  cloth,
  marble,
  plain,
  screed,
  tiles,
  timber,
} from '@dev/stand-ins/imaging/interior/materials';
import { BEDROOM, LIVING_ROOM, STUDY } from '@dev/stand-ins/imaging/interior/rooms/living-rooms';
import { CAFE, GALLERY } from '@dev/stand-ins/imaging/interior/rooms/public-rooms';
import {
  BATHROOM,
  DINING_ROOM,
  KITCHEN,
} from '@dev/stand-ins/imaging/interior/rooms/working-rooms';
import { BRASS, type Feature, type Scheme, SCHEMES } from '@dev/stand-ins/imaging/interior/schemes';
import type { StylePreset } from '@domain/schemas/visuals';

const ROOMS = [LIVING_ROOM, BEDROOM, KITCHEN, DINING_ROOM, BATHROOM, STUDY, CAFE, GALLERY];

const COLOURS: Record<string, number> = {
  green: 0x4d6b52,
  sage: 0x94a389,
  olive: 0x74784a,
  teal: 0x356b6e,
  blue: 0x53789b,
  navy: 0x2c3c5a,
  red: 0xa03f34,
  rust: 0xa85a38,
  orange: 0xcc7a3a,
  yellow: 0xd9b04a,
  mustard: 0xc39a3a,
  ochre: 0xc48f3f,
  pink: 0xd6a39a,
  purple: 0x6b4d6e,
  brown: 0x77543c,
  grey: 0x96958f,
  gray: 0x96958f,
  black: 0x2f2e2d,
  cream: 0xe8dfcb,
  beige: 0xd3c3a8,
  white: 0xefece5,
};
const COLOUR_PHRASE = new RegExp(
  `\\b(${Object.keys(COLOURS).join('|')})\\b( (?:\\w+ )?walls?)?`,
  'g',
);

const FINISHES: [RegExp, Partial<Scheme>][] = [
  [/\boak\b/, { wood: timber(0xbf9a6a), floor: boards(0xc9a97e) }],
  [/\bwalnut\b/, { wood: timber(0x6e4a32) }],
  [/\b(concrete|screed)\b/, { floor: screed(0xaaa7a1) }],
  [/\b(stone|limestone|travertine)\b/, { floor: tiles(0xcbbfa9, 0.7) }],
  [/\bterracotta\b/, { floor: SCHEMES.mediterranean.floor }],
  [/\b(chequer|checker)/, { floor: tiles(0xe4dccb, 0.36, 0xa5654a) }],
  [/\bmarble\b/, { stone: marble(0xf1eee8) }],
  [/\bbrick/, { backWall: bricks(0xa2694f) }],
  [/\b(white|painted|whitewashed) brick/, { backWall: bricks(0xebe7df, 0.1) }],
  [/\bbrass\b/, { metal: BRASS }],
  [/\bleather\b/, { main: plain(0x9a5c30, { gloss: 0.6 }) }],
  [/\b(sunset|sunrise)\b/, { hour: SUNSET }],
  [/\b(night|dusk|evening)\b/, { hour: DUSK }],
];

const FEATURES: [RegExp, Feature][] = [
  [/\barch(es|ed)?\b/, 'arches'],
  [/\b(beams?|barn|rafters)\b/, 'beams'],
  [/\bslat/, 'slats'],
  [/\bpanel/, 'panelling'],
  [/\b(steel|loft|warehouse)\b/, 'steelWindows'],
  [/\b(sea|coast|coastal|ocean|beach|lake|estuary)\b/, 'sea'],
];

function matching<T>(words: string, table: [RegExp, T][]) {
  return table.filter(([pattern]) => pattern.test(words)).map(([, value]) => value);
}

/** A colour before "wall" paints it. Of the others, the first is the main one and the next the accent. */
function readColours(words: string) {
  const colours: Partial<Scheme> = {};
  for (const [, name = '', wall] of words.matchAll(COLOUR_PHRASE)) {
    const hex = COLOURS[name] ?? 0;
    if (wall) colours.backWall = plain(hex);
    else colours[colours.main ? 'accent' : 'main'] ??= cloth(hex);
  }
  return colours;
}

/** The room that a prompt names first, in the preset's scheme as changed by the prompt's words. */
export function readPrompt(prompt: string, preset: StylePreset) {
  const words = prompt.toLowerCase();
  const [plan = LIVING_ROOM] = ROOMS.filter((room) => room.words.test(words)).sort(
    (a, b) => words.search(a.words) - words.search(b.words),
  );

  const scheme: Scheme = Object.assign(
    { ...SCHEMES[preset], features: [...SCHEMES[preset].features, ...matching(words, FEATURES)] },
    ...matching(words, FINISHES),
    readColours(words),
  );
  return { plan, scheme };
}
