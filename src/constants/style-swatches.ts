import type { StylePreset } from '@domain/schemas/visuals';

/** One room in each style. `npx tsx scripts/draw-swatches.ts` redraws them. */
export const STYLE_SWATCHES: Record<StylePreset, number> = {
  scandinavian: require('../../assets/styles/scandinavian.jpg'),
  japandi: require('../../assets/styles/japandi.jpg'),
  mediterranean: require('../../assets/styles/mediterranean.jpg'),
  industrial: require('../../assets/styles/industrial.jpg'),
  golden_hour: require('../../assets/styles/golden_hour.jpg'),
  evening: require('../../assets/styles/evening.jpg'),
  ink_sketch: require('../../assets/styles/ink_sketch.jpg'),
  watercolour: require('../../assets/styles/watercolour.jpg'),
};
