import type { Timestamp } from 'firebase-admin/firestore';

import type { Message } from '@domain/schemas/conversations';
import type { Ports } from '@server/ports/ports';
import { readHistory } from '@server/services/assistant/reply/read-history';
import {
  blankReply,
  nullIfOvertaken,
  type Place,
  replyRef,
} from '@server/services/assistant/reply/reply-document';
import { writeReply } from '@server/services/assistant/reply/write-reply';
import { admitMessage } from '@server/services/conversations/admit-message';
import { previewMessage } from '@server/services/conversations/update-preview';
import { findActiveMember, loadStudio } from '@server/services/studio/context';

/**
 * Whoever writes the blank reply answers, so a repeated trigger or a second tap on Retry does nothing.
 * `lastUpdateTime` is that of the ended reply which a retry replaces.
 */
export async function answerMessage(
  ports: Ports,
  place: Place,
  message: Message,
  lastUpdateTime?: Timestamp,
) {
  const [{ studio, members }, past] = await Promise.all([
    loadStudio(place.studioId),
    readHistory(ports, place, message),
  ]);
  const me = findActiveMember(members, message.authorId);
  if (!studio || !me) return;

  const context = { ports, studio, me, members };
  const admission = await admitMessage(context, place.conversationId, message);
  if (!admission) return;
  const { conversation, shouldAnswer } = admission;

  async function answer() {
    const ref = replyRef(place, message.id);
    // A worker lives in real time, whatever day the studio's clock is set to.
    const blank = blankReply(message, Date.now());
    const claiming = lastUpdateTime ? ref.update(blank, { lastUpdateTime }) : ref.create(blank);
    const claimed = await claiming.catch(nullIfOvertaken);
    if (!claimed) return;

    await writeReply(
      context,
      { ...past, message, conversation },
      { ref, attempt: blank.attempt, writeTime: claimed.writeTime },
    );
  }

  // The answer does not wait for the conversation list.
  await Promise.all([shouldAnswer && answer(), previewMessage(context, conversation.id, message)]);
}
