import { setTimeout as delay } from 'node:timers/promises';

import { addConversation } from '@dev/seed/conversation-writer';
import type { Demo, DemoPerson } from '@dev/seed/demo';
import { isAddressedToColleague, mentionsIn } from '@domain/rules/mentions';
import type { Mention } from '@domain/schemas/conversations';
import { findRecord } from '@server/services/store/records';

const GAP_MS = 4 * 60_000;
const POLL_MS = 100;
const ANSWER_WAIT_MS = 60_000;

const MENTIONS: Mention[] = [
  { type: 'client', id: 'whitlock', label: 'Helen Whitlock' },
  { type: 'project', id: 'moreau-bakery', label: 'Moreau Bakery' },
  { type: 'member', id: 'nora', label: 'Nora Lindqvist' },
  { type: 'member', id: 'tomas', label: 'Tomás Ferreira' },
];

type Line = [author: DemoPerson, text: string];
type Script = { id: string; title: string; daysAgo: number; lines: [Line, ...Line[]] };

const SCRIPTS: Script[] = [
  {
    id: 'pipeline',
    title: 'Leads and open deals',
    daysAgo: 0.1,
    lines: [
      ['nora', 'How many leads do we have?'],
      ['nora', 'List the open deals'],
    ],
  },
  { id: 'week-ahead', title: 'My week', daysAgo: 0.08, lines: [['tomas', 'Brief me']] },
  {
    id: 'bakery-review',
    title: 'Moreau Bakery before the client meeting',
    daysAgo: 0.05,
    lines: [
      ['tomas', 'How is @Moreau Bakery going?'],
      [
        'tomas',
        '@Nora Lindqvist could you look over the counter details before I show them to Inès?',
      ],
      ['nora', '@Tomás Ferreira yes, bring the 1:5 sections and the terrazzo samples after lunch.'],
    ],
  },
  {
    id: 'mail-to-helen',
    title: 'Joinery samples for Helen',
    daysAgo: 0,
    lines: [
      [
        'nora',
        'Email @Helen Whitlock saying the oak joinery samples have arrived and are ready to see at the studio',
      ],
    ],
  },
];

/** A slow answer only arrives later, so the seed goes on without it. */
async function waitForPreview(demo: Demo, id: string, fromMs: number) {
  const deadline = Date.now() + ANSWER_WAIT_MS;
  while (Date.now() < deadline) {
    const conversation = await findRecord(demo, 'conversations', id);
    if (conversation && conversation.lastMessageAt >= fromMs) return;
    await delay(POLL_MS);
  }
}

/** The assistant itself writes the replies, so their figures are true of the seeded studio. */
async function play(demo: Demo, { id, title, daysAgo, lines }: Script) {
  const startedAt = demo.ago(daysAgo);
  const conversation = await addConversation(demo, lines[0][0], {
    id,
    title,
    createdAt: startedAt,
  });

  for (const [index, [authorId, text]] of lines.entries()) {
    const createdAt = startedAt + index * GAP_MS;
    const mentions = mentionsIn({ text, mentions: MENTIONS });
    const message = await conversation.say({ authorId, text, mentions, createdAt });
    // A reply is dated just after its message.
    await waitForPreview(demo, id, createdAt + (isAddressedToColleague(message) ? 0 : 1));
  }
}

export async function seedConversations(demo: Demo) {
  for (const script of SCRIPTS) await play(demo, script);
}
