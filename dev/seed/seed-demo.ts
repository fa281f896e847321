import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createLocalPorts } from '@dev/functions/local-ports';
import { DEMO_LOGINS } from '@dev/logins';
import { seedAcademy } from '@dev/seed/academy';
import { seedApprovals } from '@dev/seed/approvals';
import { seedConversations } from '@dev/seed/conversations';
import { seedCrm } from '@dev/seed/crm';
import type { Demo } from '@dev/seed/demo';
import { seedFinance } from '@dev/seed/finance';
import { seedMarketing } from '@dev/seed/marketing';
import { seedPeople } from '@dev/seed/people';
import { seedProjects } from '@dev/seed/projects';
import { addPerson, addStudio } from '@dev/seed/studio-writer';
import { seedVisuals } from '@dev/seed/visuals';
import { addDays, dayIn } from '@domain/rules/dates';
import { postCreditEntry } from '@server/services/credits/ledger';
import { studioRef } from '@server/services/store/records';
import { loadStudioContext } from '@server/services/studio/context';

export const DEMO_STUDIO_ID = 'fieldstone';
const DEMO_CREDITS = 2000;
const DAY_MS = 86_400_000;
const DONE_MARK = 'local/seeded';

const { password } = DEMO_LOGINS.owner;
const PEOPLE = [
  { id: 'nora', name: 'Nora Lindqvist', email: DEMO_LOGINS.owner.email, password },
  { id: 'tomas', name: 'Tomás Ferreira', email: DEMO_LOGINS.member.email, password },
  { id: 'priya', name: 'Priya Raman', email: 'priya@fieldstone.example', password },
  { id: 'callum', name: 'Callum Boyd', email: 'callum@fieldstone.example', password },
];

/** In order: a later part may use the records of an earlier one. */
const PARTS = [
  seedPeople,
  seedCrm,
  seedProjects,
  seedFinance,
  seedVisuals,
  seedMarketing,
  seedAcademy,
  seedApprovals,
  seedConversations,
];

export async function isSeeded() {
  return (await getFirestore().doc(DONE_MARK).get()).exists;
}

export async function seedDemo({ pictureScale = 1 } = {}) {
  // Clears what an interrupted seed left behind.
  await getFirestore().recursiveDelete(studioRef(DEMO_STUDIO_ID));
  await getAuth().deleteUsers(PEOPLE.map(({ id }) => id));

  const ports = createLocalPorts({
    LINTEL_PORT: process.env.LINTEL_PORT,
    LINTEL_MEDIA_DIR: process.env.LINTEL_MEDIA_DIR,
  });
  const ago = (days: number) => Math.round(Date.now() - days * DAY_MS);
  const writer = await addStudio(
    { id: DEMO_STUDIO_ID, name: 'Fieldstone Studio', createdAt: ago(400) },
    'nora',
  );
  for (const person of PEOPLE)
    await writer.join(await addPerson(person), {
      role: person.id === 'nora' ? 'owner' : 'member',
      createdAt: ago(400),
    });

  const demo: Demo = {
    ...writer,
    ports,
    pictureScale,
    ago,
    day: (offset) => addDays(dayIn(writer.studio.timeZone, Date.now()), offset),
    as: (person) => loadStudioContext(ports, DEMO_STUDIO_ID, person),
  };
  await postCreditEntry(
    { ...(await demo.as('nora')), ports: { now: () => ago(90) } },
    {
      id: 'demo-grant',
      delta: DEMO_CREDITS,
      reason: 'Granted by the operator',
      refId: '',
      userId: null,
    },
  );

  for (const seedPart of PARTS) await seedPart(demo);
  await getFirestore().doc(DONE_MARK).set({});
}
