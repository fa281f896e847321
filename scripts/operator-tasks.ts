import { getFirestore } from 'firebase-admin/firestore';

import { Refusal } from '@domain/contracts/errors';
import { studioPath } from '@domain/contracts/paths';
import { studioOwnerIds } from '@domain/rules/approval';
import { countOf, joinFacts } from '@domain/rules/words';
import { postCreditEntry } from '@server/services/credits/ledger';
import { notify } from '@server/services/notifications/notify';
import { studioRef, touched } from '@server/services/store/records';
import { loadStudio } from '@server/services/studio/context';

const GRANT_REASON = 'Granted by the operator';

async function requireStudio(studioId: string) {
  const { studio, members } = await loadStudio(studioId);
  if (!studio) throw new Refusal('not-found', `There is no studio with the ID ${studioId}.`);
  return { studio, members, ports: { now: Date.now } };
}

export async function describeStudio(studioId: string) {
  const { studio, members } = await requireStudio(studioId);
  return joinFacts(
    studio.id,
    // Quoted, so that a name cannot send escape codes to the terminal.
    JSON.stringify(studio.name),
    countOf(members.filter((member) => member.active).length, 'member'),
    countOf(studio.creditBalance, 'credit'),
    studio.mailAllowed ? 'mail allowed' : 'mail not allowed',
  );
}

export async function describeStudiosOf(email: string) {
  const users = await getFirestore().collection('users').where('email', '==', email).get();
  const studioIds = users.docs.flatMap((user) => user.get('studioIds') as string[]);
  return (
    (await Promise.all(studioIds.map(describeStudio))).join('\n') || `${email} is in no studio.`
  );
}

/** A second grant with the same `reference` adds nothing. */
export async function grantCredits(studioId: string, credits: number, reference: string) {
  const context = await requireStudio(studioId);
  const entry = {
    id: `grant-${reference}`,
    delta: credits,
    reason: GRANT_REASON,
    refId: reference,
    userId: null,
  };
  const isNew = await postCreditEntry(context, entry, (batch) =>
    notify(batch, context, studioOwnerIds(context.members), {
      type: 'changed',
      title: `${countOf(credits, 'credit')} added`,
      body: GRANT_REASON,
      targetPath: studioPath(studioId, 'settings/credits'),
    }),
  );
  return `${isNew ? 'Granted' : 'Already granted'} as ${reference}.\n${await describeStudio(studioId)}`;
}

export async function setMailAllowed(studioId: string, mailAllowed: boolean) {
  await requireStudio(studioId);
  await studioRef(studioId).update({ mailAllowed, ...touched() });
  return describeStudio(studioId);
}
