export const PROMPT_MAX_CHARS = 1000;
/** Checked in a photo's header, before any pixel is decoded. */
export const PHOTO_MAX_MEGAPIXELS = 64;
export const PHOTO_MIN_SIDE_PX = 64;
/** A larger photo is scaled down to this. */
export const PHOTO_KEPT_SIDE_PX = 2560;
export const PHOTOS_PER_PICK = 10;
export const PHOTOS_PER_STUDIO_PER_DAY = 1000;
/** The longest that a Firestore trigger may run. */
export const WORKER_TIMEOUT_SEC = 540;
/** All the engines of one job must answer within this, which leaves time to store or refund. */
export const ENGINES_TIMEOUT_MS = 480_000;
/** A job that stays queued, or running, for this long has lost its worker. */
export const JOB_STATE_MAX_MS = 600_000;
export const ENGINE_ANSWER_MAX_BYTES = 128 * 1024 * 1024;
