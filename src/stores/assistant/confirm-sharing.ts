import { findInCopy, requireOpenStudio } from '@/stores/copy-store';
import { askToConfirm } from '@/stores/dialog-store';
import { Refusal } from '@domain/contracts/errors';
import { sortMentioned } from '@domain/rules/mentions';
import type { Conversation, Mention } from '@domain/schemas/conversations';
import type { Member } from '@domain/schemas/studio';

function namesOf(members: Member[]) {
  return members.map(({ name }) => name).join(' and ');
}

/** Asks before a mention lets a colleague in. Resolves to whether the message may go. */
export async function confirmSharing(conversation: Conversation | undefined, mentions: Mention[]) {
  const authorId = requireOpenStudio().userId;
  const { joining, refused } = sortMentioned(
    conversation ?? { participantIds: [authorId], ownersOnly: false },
    { mentions, authorId },
    mentions.flatMap(({ id }) => findInCopy('members', id) ?? []),
  );
  if (refused.length > 0) {
    throw new Refusal(
      'permission-denied',
      `${namesOf(refused)} cannot join: this conversation holds finance figures, which only studio owners see.`,
    );
  }
  return (
    joining.length === 0 ||
    askToConfirm({
      title: `Add ${namesOf(joining)}?`,
      message: 'They will be notified, and can read this whole conversation from its start.',
      confirmLabel: 'Add and send',
    })
  );
}
