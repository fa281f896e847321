export const CREDIT_COSTS = { image: 2, render: 5, video: 20, world3d: 30 } as const;
/** Studio owners are told when the balance falls below this. */
export const LOW_BALANCE_CREDITS = 20;

/** One credit for each started minute. */
export function voiceCost(durationSec: number) {
  return Math.max(1, Math.ceil(durationSec / 60));
}

export function notEnoughCreditsMessage(cost: number, balance: number) {
  return `Not enough credits. This costs ${cost} and the studio has ${balance}. A studio owner can ask your Lintel operator for more.`;
}
