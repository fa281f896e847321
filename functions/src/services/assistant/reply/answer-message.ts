import { setTimeout as delay } from 'node:timers/promises';

import type { Timestamp } from 'firebase-admin/firestore';

import { isAddressedToColleague } from '@domain/rules/mentions';
import type { Message } from '@domain/schemas/conversations';
import type { Ports } from '@server/ports/ports';
import { readHistory } from '@server/services/assistant/reply/read-history';
import type { Place } from '@server/services/assistant/reply/reply-document';
import { createReplyWriter } from '@server/services/assistant/reply/reply-writer';
import { writeReply } from '@server/services/assistant/reply/write-reply';
import { admitMentioned } from '@server/services/conversations/admit-mentioned';
import { previewMessage } from '@server/services/conversations/update-preview';
import { findRecord } from '@server/services/store/records';
import { findActiveMember, loadStudio } from '@server/services/studio/context';

/** An answer that comes sooner is the conversation's preview, and its question need not be. */
const PREVIEW_DELAY_MS = 1000;

/** `replacedAt` is the update time of the ended reply that a retry replaces. */
export async function answerMessage(
  ports: Ports,
  place: Place,
  message: Message,
  replacedAt?: Timestamp,
) {
  const { studioId, conversationId } = place;
  const [{ studio, members }, past, found] = await Promise.all([
    loadStudio(studioId),
    readHistory(ports, place, message),
    findRecord({ studio: { id: studioId } }, 'conversations', conversationId),
  ]);
  const me = findActiveMember(members, message.authorId);
  if (!studio || !me || !found?.participantIds.includes(me.id)) return;

  const context = { ports, studio, me, members };
  const conversation = message.mentions.some(({ type }) => type === 'member')
    ? await admitMentioned(context, conversationId, message)
    : found;
  if (!conversation) return;

  const answering =
    !isAddressedToColleague(message) &&
    writeReply(
      context,
      { ...past, message, conversation },
      createReplyWriter(place, message, replacedAt),
    );
  const isPreviewed = await Promise.race([answering, delay(PREVIEW_DELAY_MS)]);
  if (!isPreviewed)
    await Promise.all([answering, previewMessage(context, conversationId, message)]);
}
