/** Pictures that every platform draws. HEIC and CAD files are `image/` too, and browsers do not. */
export function isPreviewable(mime: string) {
  return /^image\/(jpeg|png|webp|gif|avif)$/.test(mime);
}
