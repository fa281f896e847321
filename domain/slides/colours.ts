const TEXT_MIN_CONTRAST = 4.5;
const LOGO_MIN_CONTRAST = 2.5;
const [WHITE, BLACK] = ['#FFFFFF', '#000000'];

function luminance(colour: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const level = parseInt(colour.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** WCAG's contrast ratio, from 1 to 21. */
export function contrast(one: string, other: string) {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** The first of the palette's colours that can be read on `ground`, or else white or black. */
export function inkOn(ground: string, palette: readonly string[]) {
  return [...palette, WHITE].find((ink) => contrast(ink, ground) >= TEXT_MIN_CONTRAST) ?? BLACK;
}

/** A logo with no one colour has a ground of its own. */
export function isLogoLostOn(ground: string, logoColour: string | null) {
  return logoColour !== null && contrast(logoColour, ground) < LOGO_MIN_CONTRAST;
}
