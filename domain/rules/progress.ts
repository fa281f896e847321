import Big from 'big.js';

import { sumOf } from '@domain/rules/sum';

/** The rounded mean of the phases' percentages. */
export function projectProgress(phases: readonly { percent: number }[]) {
  if (phases.length === 0) return 0;
  return Math.round(sumOf(phases, (phase) => phase.percent) / phases.length);
}

/** The first phase that is not finished. */
export function currentPhase<T extends { percent: number }>(phases: readonly T[]) {
  return phases.find((phase) => phase.percent < 100);
}

/** How much of the fee the phases share out, in per cent. */
export function totalShare(phases: readonly { share: number }[]) {
  return phases.reduce((sum, phase) => sum.plus(phase.share), new Big(0)).toNumber();
}
