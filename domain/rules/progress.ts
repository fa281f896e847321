/** The rounded mean of the phases' percentages. */
export function projectProgress(phases: readonly { percent: number }[]) {
  if (phases.length === 0) return 0;
  return Math.round(phases.reduce((sum, phase) => sum + phase.percent, 0) / phases.length);
}
