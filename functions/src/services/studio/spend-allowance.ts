import { Refusal } from '@domain/contracts/errors';
import { commitOptimistically } from '@server/services/store/commit-optimistically';
import { studioRef } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

const WINDOW_MS = { minute: 60_000, day: 86_400_000 };

type Allowance = { key: string; max: number; per: keyof typeof WINDOW_MS; refusal: string };

/** Counts one use against a cap, and refuses once the window's cap is reached. */
export function spendAllowance(
  { studio, ports }: StudioContext,
  { key, max, per, refusal }: Allowance,
  holder = studioRef(studio.id),
) {
  const ref = holder.collection('allowances').doc(key);
  const window = Math.floor(ports.now() / WINDOW_MS[per]);

  return commitOptimistically(async (batch) => {
    const counter = await ref.get();
    const used = counter.get('window') === window ? Number(counter.get('used')) : 0;
    if (used >= max) throw new Refusal('resource-exhausted', refusal);

    if (counter.exists)
      batch.update(ref, { window, used: used + 1 }, { lastUpdateTime: counter.updateTime });
    else batch.create(ref, { window, used: 1 });
  });
}
