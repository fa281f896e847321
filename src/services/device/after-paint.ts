/** A hidden tab paints nothing. */
const FRAME_WAIT_MAX_MS = 250;

/** Resolves once what has been rendered so far is on screen. */
export function afterPaint() {
  return new Promise<void>((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, FRAME_WAIT_MAX_MS);
  });
}
