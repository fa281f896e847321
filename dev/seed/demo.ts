import type { StudioWriter } from '@dev/seed/studio-writer';
import type { Day } from '@domain/rules/dates';
import type { Ports } from '@server/ports/ports';
import type { StudioContext } from '@server/services/studio/context';

/** Nora owns the studio. */
export type DemoPerson = 'nora' | 'tomas' | 'priya' | 'callum';

/** What each part of the seed works with. */
export type Demo = StudioWriter & {
  ports: Ports;
  /** Of the gallery, which takes most of the seed's time at full size. */
  pictureScale: number;
  /** A day, counted from today: `day(-1)` is yesterday. */
  day: (offset: number) => Day;
  /** An instant that many days back. */
  ago: (days: number) => number;
  /** For running the server's own services as that person. */
  as: (person: DemoPerson) => Promise<StudioContext>;
};
