import type { Autonomy } from '@domain/schemas/studio';
import { collectionRef, studioRef, touched } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

export async function setAutonomy({ studio }: StudioContext, { autonomy }: { autonomy: Autonomy }) {
  await studioRef(studio.id).update({ autonomy, ...touched() });
}

export async function setAcceptsEdits(
  { studio, me }: StudioContext,
  { acceptsEdits }: { acceptsEdits: boolean },
) {
  await collectionRef(studio.id, 'members')
    .doc(me.id)
    .update({ acceptsEdits, ...touched() });
}
