/** `firestore.rules` repeats the first three. */
export const MESSAGE_MAX_CHARS = 8000;
export const ATTACHMENTS_MAX = 5;
export const MENTIONS_MAX = 20;
export const PREVIEW_MAX_CHARS = 140;
export const AUTO_TITLE_MAX_CHARS = 60;

export const RECORDING_MAX_SEC = 120;
export const RECORDING_MAX_BYTES = 8 * 1024 * 1024;
export const RECORDINGS_PER_USER_PER_MINUTE = 20;
/** A longer reply is read up to here, and the rest is left to the screen. */
export const SPOKEN_MAX_CHARS = 900;
/** Playing a reply again is free, so it needs a cap of its own. */
export const SPOKEN_REPLIES_PER_USER_PER_DAY = 300;
/** Names of people and records that go with a recording, to help the recogniser. */
export const VOICE_NAMES_MAX = 100;
