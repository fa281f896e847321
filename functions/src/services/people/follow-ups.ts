import { getFirestore } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';

import type { Ports } from '@server/ports/ports';
import { inheritRecords } from '@server/services/people/inherit-records';
import { reviseProposals } from '@server/services/people/revise-proposals';
import { withdrawOwnerAccess } from '@server/services/people/withdraw-owner-access';
import { studioRef, type Writer } from '@server/services/store/records';
import { loadStudio } from '@server/services/studio/context';

/** Longer than any function runs. */
const REPEAT_AFTER_MS = 10 * 60_000;
const MAX_PER_SWEEP = 20;

/** The many writes that follow a changed membership or, with no `userId`, a deleted studio. */
type FollowUp = { studioId: string; userId: string | null; heirId: string | null };

function followUps() {
  return getFirestore().collection('followUps');
}

/** Works from the data as it is now, so that running it again does no harm. */
async function bringInLine(ports: Ports, { studioId, userId, heirId }: FollowUp) {
  if (userId === null) {
    await getFirestore().recursiveDelete(studioRef(studioId));
    await ports.media?.remove(`studios/${studioId}/`);
    return;
  }

  const { studio, members } = await loadStudio(studioId);
  const member = members.find(({ id }) => id === userId);
  if (!studio || !member) return;

  const context = { ports, studio, members };
  if (!member.active || member.role !== 'owner') await withdrawOwnerAccess(studioId, userId);
  await reviseProposals(context);
  if (!member.active) await inheritRecords(context, member, heirId);
}

/** Whether it finished. The change that it follows stands either way, and the sweep tries again. */
export async function followUp(ports: Ports, work: FollowUp) {
  try {
    await bringInLine(ports, work);
    return true;
  } catch (error) {
    logError('A follow-up did not finish', work, error);
    return false;
  }
}

/** Books a second run, which covers a crash and whatever a running job or reply writes late. */
export function noteFollowUp(writer: Writer, ports: Ports, work: FollowUp) {
  writer.create(followUps().doc(), { ...work, dueAt: ports.now() + REPEAT_AFTER_MS });
}

export async function sweepFollowUps(ports: Ports) {
  const due = await followUps().where('dueAt', '<=', ports.now()).limit(MAX_PER_SWEEP).get();
  for (const note of due.docs) {
    if (await followUp(ports, note.data() as FollowUp)) await note.ref.delete();
    else await note.ref.update({ dueAt: ports.now() + REPEAT_AFTER_MS });
  }
}
