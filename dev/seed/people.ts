import type { Demo } from '@dev/seed/demo';
import { studioPath } from '@domain/contracts/paths';
import { sendInvite } from '@server/services/people/send-invite';

const INVITES = [
  ['imogen@fieldstone.example', 2],
  ['rafi@fieldstone.example', 20],
] as const;

/** Reader, days ago, type, title, body and target. Those older than two days have been read. */
const NOTIFICATIONS = [
  [
    'nora',
    1,
    'assigned',
    'Priya Raman assigned a record to you',
    'Hand over project Saltmarsh Hotel',
    'projects/saltmarsh',
  ],
  ['nora', 90, 'changed', '2,000 credits added', 'Granted by the operator', 'settings/credits'],
  [
    'tomas',
    1,
    'assigned',
    'Nora Lindqvist assigned a record to you',
    'Hand over project Moreau Bakery',
    'projects/moreau-bakery',
  ],
] as const;

export async function seedPeople({ studio, ports, addAll, ago, as }: Demo) {
  const nora = await as('nora');
  for (const [email, daysAgo] of INVITES)
    await sendInvite(
      { ...nora, ports: { ...ports, now: () => ago(daysAgo) } },
      { email, role: 'member' },
    );

  await addAll(
    'notifications',
    NOTIFICATIONS.map(([userId, daysAgo, type, title, body, route]) => ({
      userId,
      type,
      title,
      body,
      targetPath: studioPath(studio.id, route),
      ownersOnly: false,
      read: daysAgo > 2,
      createdAt: ago(daysAgo),
    })),
  );
}
