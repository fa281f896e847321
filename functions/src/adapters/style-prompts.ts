import type { StylePreset } from '@domain/schemas/visuals';

const PHOTOGRAPH = 'architectural photograph with straight verticals';

/** What each preset adds to the user's words. */
export const STYLE_PROMPTS: Record<StylePreset, string> = {
  scandinavian: `Scandinavian style, pale oak, white walls, wool and linen, soft daylight, ${PHOTOGRAPH}`,
  japandi: `Japandi style, clay plaster, smoked oak, paper lanterns, muted calm tones, ${PHOTOGRAPH}`,
  mediterranean: `Mediterranean style, limewash, terracotta, olive and sea blue, strong sun, ${PHOTOGRAPH}`,
  industrial: `Industrial style, concrete, brick, blackened steel, tan leather, ${PHOTOGRAPH}`,
  golden_hour: `Golden hour, low warm sun through the windows, long shadows, ${PHOTOGRAPH}`,
  evening: `Evening, blue dusk outside, warm pools of lamplight, ${PHOTOGRAPH}`,
  ink_sketch: "Architect's sketch in black ink on cream paper, fine lines and hatching, no colour",
  watercolour: "Architect's watercolour on rough paper, loose washes over light pencil lines",
};
