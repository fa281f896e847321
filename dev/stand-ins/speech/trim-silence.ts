const QUIET_SHARE_OF_PEAK = 0.05;
const MARGIN_SEC = 0.15;

/** The decoder levels a recording by its average, which long silence at either end would skew. */
export function trimSilence(samples: Float32Array, sampleRate: number) {
  const peak = samples.reduce((loudest, sample) => Math.max(loudest, Math.abs(sample)), 0);
  const isLoud = (sample: number) => Math.abs(sample) > peak * QUIET_SHARE_OF_PEAK;
  const margin = MARGIN_SEC * sampleRate;

  return samples.subarray(
    Math.max(0, samples.findIndex(isLoud) - margin),
    samples.findLastIndex(isLoud) + margin,
  );
}
