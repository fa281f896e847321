import { setTimeout as delay } from 'node:timers/promises';

import { getFirestore, GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';

import { Refusal } from '@domain/contracts/errors';

const MAX_ATTEMPTS = 60;
const MAX_BACKOFF_MS = 400;
const LOST_RACE: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.ABORTED,
];

/**
 * For documents that many requests write at once, where transactions would queue on locks.
 * `fill` reads, then writes with `create` or a `lastUpdateTime` precondition, and runs again if it lost.
 */
export async function commitOptimistically<T>(fill: (batch: WriteBatch) => Promise<T>): Promise<T> {
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt += 1) {
    const batch = getFirestore().batch();
    const result = await fill(batch);
    try {
      await batch.commit();
      return result;
    } catch (error) {
      if (!LOST_RACE.includes((error as { code?: unknown }).code)) throw error;
      await delay(Math.random() * Math.min(MAX_BACKOFF_MS, attempt * 20));
    }
  }
  throw new Refusal('unavailable', 'The studio is busy. Try again in a moment.');
}
