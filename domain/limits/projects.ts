/** As many as the security rules can check in one request. */
export const NOTE_PHOTOS_MAX = 5;
/** Files that one choice in the picker may add to a project. */
export const DOCUMENTS_PER_UPLOAD_MAX = 20;
/** Of a collection that the device does not keep whole, search reads only this many of the newest. */
export const SEARCHED_RECENT_MAX = 100;
