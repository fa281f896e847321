import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import type { Chore } from '@server/handlers/area';
import { AREAS } from '@server/handlers/areas';
import { handleCall } from '@server/handlers/handle-call';
import type { Ports } from '@server/ports/ports';
import { guardMedia } from '@server/services/media/guard-media';

/** Runs every chore, even where one fails, and then fails if any did. */
async function runChores(chores: Chore[], ports: Ports) {
  const results = await Promise.allSettled(chores.map((chore) => chore(ports)));
  const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  if (errors.length > 0) throw new AggregateError(errors, 'Scheduled work failed');
}

/** An entry exports the result as the group `lintel`, so `api` deploys as `lintel-api`. */
export function createFunctions({ media, ...otherPorts }: Ports) {
  const ports = { ...otherPorts, media: media && guardMedia(media) };
  initializeApp();
  getFirestore().settings({ ignoreUndefinedProperties: true });

  const scheduled = (schedule: string, chores: Chore[]) =>
    onSchedule({ schedule, memory: '512MiB', timeoutSeconds: 540, retryCount: 1 }, () =>
      runChores(chores, ports),
    );

  return {
    api: onCall({ memory: '2GiB', timeoutSeconds: 300 }, (request) => handleCall(request, ports)),
    sweep: scheduled(
      'every 5 minutes',
      AREAS.flatMap((area) => area.sweeps ?? []),
    ),
    daily: scheduled(
      'every day 12:00',
      AREAS.flatMap((area) => area.daily ?? []),
    ),
    ...Object.fromEntries(AREAS.flatMap((area) => Object.entries(area.triggers?.(ports) ?? {}))),
  };
}
