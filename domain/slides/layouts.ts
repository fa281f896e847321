import type { SlideLayout } from '@domain/schemas/marketing';
import type { TextStyle } from '@domain/slides/fit-text';
import type { Box, Scene, TextLine } from '@domain/slides/scene';
import { archway, rectangle, setText } from '@domain/slides/slide-parts';

export const LABEL_STYLE: TextStyle = {
  typeface: 'sans',
  maxSizePx: 24,
  leading: 1.3,
  tracking: 0.12,
};

const SHADE_REACH_PX = 340;
const BAND_RULE_PX = 12;
const ARCH_INSET_PX = 96;
const PAIR_GAP_PX = 12;
const TAB_SIZE = { width: 184, height: 56 };

/** `path` is null until a picture is chosen, or once it is deleted. */
export type Picture = { path: string | null; beforePath: string | null };

type Stage = {
  page: Box;
  /** What the margins, headline and footer leave free. */
  free: Box;
  picture: Picture;
  ground: string;
  ink: string;
  accent: string;
};

type Layout = {
  ground: 'dark' | 'light' | 'accent';
  anchor: TextLine['anchor'];
  /** The headline's size, against the usual one. */
  scale: number;
  arrange: (
    stage: Stage,
  ) => Pick<Scene, 'photos'> & Partial<Pick<Scene, 'shade' | 'shapes' | 'lines'>>;
};

export const LAYOUTS: Record<SlideLayout, Layout> = {
  cover: {
    ground: 'dark',
    anchor: 'start',
    scale: 1.25,
    arrange({ page, free, picture, ground }) {
      const top = free.top + free.height - SHADE_REACH_PX;
      return {
        photos: [{ path: picture.path, box: page }],
        shade: { box: { ...page, top, height: page.height - top }, fill: ground },
      };
    },
  },
  gallery: {
    ground: 'light',
    anchor: 'start',
    scale: 0.9,
    arrange: ({ free, picture }) => ({ photos: [{ path: picture.path, box: free }] }),
  },
  band: {
    ground: 'dark',
    anchor: 'start',
    scale: 1,
    arrange({ page, free, picture, accent }) {
      const height = free.top + free.height - BAND_RULE_PX;
      return {
        photos: [{ path: picture.path, box: { ...page, height } }],
        shapes: [{ d: rectangle({ ...page, top: height, height: BAND_RULE_PX }), fill: accent }],
      };
    },
  },
  arch: {
    ground: 'accent',
    anchor: 'middle',
    scale: 1,
    arrange({ page, free, picture, ground }) {
      const box = {
        ...free,
        left: free.left + ARCH_INSET_PX,
        width: free.width - 2 * ARCH_INSET_PX,
      };
      return {
        photos: [{ path: picture.path, box }],
        shapes: [{ d: rectangle(page) + archway(box), fill: ground }],
      };
    },
  },
  compare: {
    ground: 'light',
    anchor: 'start',
    scale: 0.75,
    arrange({ free, picture, ground, ink }) {
      const height = Math.floor((free.height - PAIR_GAP_PX) / 2);
      const halves = [
        { word: 'BEFORE', path: picture.beforePath, top: free.top },
        { word: 'AFTER', path: picture.path, top: free.top + height + PAIR_GAP_PX },
      ].map((half) => ({ ...half, tab: { left: free.left, top: half.top, ...TAB_SIZE } }));
      return {
        photos: halves.map(({ path, top }) => ({ path, box: { ...free, top, height } })),
        shapes: halves.map(({ tab }) => ({ d: rectangle(tab), fill: ground })),
        lines: halves.flatMap(
          ({ word, tab }) =>
            setText(word, LABEL_STYLE, tab, { anchor: 'middle', fill: ink, rests: 'middle' }).lines,
        ),
      };
    },
  },
};
