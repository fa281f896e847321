import type { DemoPerson } from '@dev/seed/demo';
import type { Asset } from '@domain/schemas/visuals';
import type { Jpeg } from '@server/ports/imaging';
import type { AssetResult } from '@server/services/visuals/asset-files';

type Shot = Pick<Asset, 'id' | 'kind' | 'prompt' | 'stylePreset'> & { daysAgo: number };

/** The first shot is drawn, and is the source of the others. */
export type Shoot = { projectId: string; by: DemoPerson; shots: Shot[] };
export type MadeShot = { shot: Shot; source: Jpeg | null; result: AssetResult };

function shot(
  id: string,
  kind: Shot['kind'],
  stylePreset: Shot['stylePreset'],
  daysAgo: number,
  prompt: string,
): Shot {
  return { id, kind, stylePreset, daysAgo, prompt };
}

/** The slowest come first, so that the workers finish together. */
export const SHOOTS: Shoot[] = [
  {
    projectId: 'saltmarsh',
    by: 'nora',
    shots: [
      shot('saltmarsh-bedroom', 'image', 'japandi', 19, 'Guest bedroom, rust throw, estuary view'),
      shot('saltmarsh-film', 'video', null, 2.2, 'Into the guest bedroom'),
    ],
  },
  {
    projectId: 'moreau-bakery',
    by: 'tomas',
    shots: [
      shot(
        'moreau-counter',
        'image',
        'scandinavian',
        12,
        'Bakery counter, teal, chequered floor, brass',
      ),
      shot('moreau-watercolour', 'render', 'watercolour', 1.1, 'Shop interior study'),
    ],
  },
  {
    projectId: 'tanner-row',
    by: 'tomas',
    shots: [
      shot(
        'tanner-kitchen',
        'image',
        'scandinavian',
        16,
        'Sage kitchen, oak island, marble and brass',
      ),
      shot('tanner-sketch', 'render', 'ink_sketch', 5, 'Kitchen joinery study'),
    ],
  },
  {
    projectId: 'kiln-yard',
    by: 'callum',
    shots: [
      shot('kiln-gallery', 'photo', 'industrial', 34, 'Main gallery at handover, white brick'),
      shot('kiln-opening', 'render', 'golden_hour', 9, 'Gallery in late sun'),
    ],
  },
  {
    projectId: 'saltmarsh',
    by: 'priya',
    shots: [
      shot(
        'saltmarsh-lounge',
        'image',
        'mediterranean',
        26,
        'Sea lounge, linen sofa, arched windows',
      ),
      shot('saltmarsh-world', 'world3d', null, 3, 'Inside the sea lounge'),
    ],
  },
  {
    projectId: 'tanner-row',
    by: 'nora',
    shots: [
      shot(
        'tanner-living',
        'image',
        'golden_hour',
        0.2,
        'Garden living room, green sofa, ochre chair',
      ),
    ],
  },
  {
    projectId: 'saltmarsh',
    by: 'nora',
    shots: [
      shot('saltmarsh-evening', 'image', 'evening', 4, 'The snug after dark, panelled walls'),
    ],
  },
  {
    projectId: 'mill-lane',
    by: 'priya',
    shots: [
      shot('mill-dining', 'image', 'industrial', 7, 'Barn dining room, oak table, stone floor'),
    ],
  },
  {
    projectId: 'mill-lane',
    by: 'priya',
    shots: [
      shot('mill-bathroom', 'image', 'japandi', 11, 'Main bathroom, limestone, arched window'),
    ],
  },
];
