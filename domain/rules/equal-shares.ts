/** One of `count` shares in whole per cent, as near equal as adding up to 100 allows. */
export function equalShare(index: number, count: number) {
  return Math.floor(100 / count) + (index < 100 % count ? 1 : 0);
}
