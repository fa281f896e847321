import { ASSET_TYPES } from '@domain/rules/assets';
import { sentenceCase } from '@domain/rules/words';
import type { Asset } from '@domain/schemas/visuals';

type Job = Pick<Asset, 'id' | 'kind' | 'title' | 'creditCost' | 'createdBy'>;

// Each entry's id derives from the job's, so the ledger takes it only once.

export function chargeFor({ id, kind, title, creditCost, createdBy }: Job) {
  const reason = `${sentenceCase(ASSET_TYPES[kind].noun)}: ${title}`;
  return { id: `charge-${id}`, delta: -creditCost, reason, refId: id, userId: createdBy };
}

export function refundFor({ id, kind, title, creditCost, createdBy }: Job) {
  const reason = `Refund for failed ${ASSET_TYPES[kind].noun}: ${title}`;
  return { id: `refund-${id}`, delta: creditCost, reason, refId: id, userId: createdBy };
}

export function failureMessage({ error, creditCost }: Pick<Asset, 'error' | 'creditCost'>) {
  return `${error} The ${creditCost} credits were refunded.`;
}
