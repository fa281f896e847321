import { confirmSharing } from '@/stores/assistant/confirm-sharing';
import { TOO_MANY_FILES_MESSAGE } from '@/stores/assistant/draft-attachments';
import { changeDraft, type Draft, EMPTY_DRAFT, readDraft } from '@/stores/assistant/draft-store';
import { sendMessage } from '@/stores/assistant/send-message';
import { Refusal } from '@domain/contracts/errors';
import { ATTACHMENTS_MAX, MENTIONS_MAX, MESSAGE_MAX_CHARS } from '@domain/limits/conversations';
import { mentionsIn } from '@domain/rules/mentions';
import { countOf } from '@domain/rules/words';
import type { Conversation } from '@domain/schemas/conversations';

/** What the user must change before the draft can go. */
export function draftProblem(draft: Draft) {
  const excess = draft.text.trim().length - MESSAGE_MAX_CHARS;
  if (excess > 0)
    return `This is ${countOf(excess, 'character')} too long. Shorten it, or attach it as a file.`;
  if (mentionsIn(draft).length > MENTIONS_MAX)
    return `A message can have up to ${MENTIONS_MAX} mentions.`;
  if (draft.attachments.length > ATTACHMENTS_MAX) return TOO_MANY_FILES_MESSAGE;
  return null;
}

function putBack(key: string, unsent: Draft) {
  const since = readDraft(key);
  changeDraft(key, {
    ...unsent,
    text: [unsent.text, since.text].filter(Boolean).join('\n'),
    mentions: [...unsent.mentions, ...since.mentions],
    attachments: [...unsent.attachments, ...since.attachments],
  });
}

/** Resolves to the conversation's id, or to null where nothing was sent. A failure keeps the draft. */
export async function sendDraft(key: string, conversation: Conversation | undefined) {
  const draft = readDraft(key);
  const text = draft.text.trim();
  const mentions = mentionsIn(draft);
  const attachments = draft.attachments.flatMap(({ stored }) => stored ?? []);
  const isUploaded = attachments.length === draft.attachments.length;

  const problem = isUploaded ? draftProblem(draft) : 'Not every file is uploaded yet.';
  if (problem) throw new Refusal('invalid-argument', problem);
  if (!text && attachments.length === 0) return null;
  if (!(await confirmSharing(conversation, mentions))) return null;

  changeDraft(key, EMPTY_DRAFT);
  try {
    const { voiceReceipt } = draft;
    return await sendMessage(conversation?.id, { text, mentions, attachments, voiceReceipt });
  } catch (error) {
    putBack(key, draft);
    throw error;
  }
}
