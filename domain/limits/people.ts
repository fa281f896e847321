export const PASSWORD_MIN_CHARS = 8;
export const PASSWORD_MAX_CHARS = 128;
/** Deleting an account needs a sign-in that is at most this old. */
export const RECENT_SIGN_IN_MS = 5 * 60_000;
export const STUDIOS_PER_USER_MAX = 10;
export const MEMBERS_PER_STUDIO_MAX = 100;
export const INVITE_VALID_DAYS = 14;
export const INVITES_PER_SENDER_PER_DAY = 30;
export const TIME_ZONE_MAX_CHARS = 64;
/** A push goes to the devices on which its reader last opened Lintel. */
export const PUSH_DEVICES_MAX = 10;
export const GRANT_MAX_CREDITS = 1_000_000;
