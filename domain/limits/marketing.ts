/** `firestore.rules` holds the same lengths and counts. */
export const PIECE_TITLE_MAX_CHARS = 48;
export const HEADLINE_MAX_CHARS = 120;
export const CAPTION_MAX_CHARS = 2200;
export const SLIDES_MAX = 10;
export const SLIDE_COUNTS = {
  post: { min: 1, max: 1 },
  carousel: { min: 2, max: SLIDES_MAX },
  reel: { min: 1, max: 6 },
};
export const LOGO_MAX_PX = 800;
export const LOGO_TYPES = ['image/png', 'image/jpeg', 'image/webp'];
export const APPROVALS_PER_STUDIO_PER_DAY = 100;
export const REEL_SLIDE_SEC = 3;
/** How long the app waits for a reel to be made, or for a model to write a caption. */
export const SLOW_CALL_TIMEOUT_MS = 300_000;
export const CAPTIONS_PER_STUDIO_PER_DAY = 200;
export const RETURN_NOTE_MAX_CHARS = 500;
