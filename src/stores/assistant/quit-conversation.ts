import { showToast } from '@/services/feedback/toast';
import { requireOpenStudio } from '@/stores/copy-store';
import { askToConfirm } from '@/stores/dialog-store';
import { call } from '@/stores/server-calls';
import type { Conversation } from '@domain/schemas/conversations';

const DELETING = {
  callName: 'deleteConversation',
  title: 'Delete this conversation?',
  message:
    'Its messages and attachments go for good, for everyone in it. What the assistant did stays done.',
  confirmLabel: 'Delete',
  doneMessage: 'Conversation deleted',
} as const;

const LEAVING = {
  callName: 'leaveConversation',
  title: 'Leave this conversation?',
  message: 'You can read it again only if someone in it mentions you.',
  confirmLabel: 'Leave',
  doneMessage: 'You left the conversation',
} as const;

/** Its creator deletes a conversation, and anyone else leaves it, after a question. */
export async function quitConversation({ id, createdBy }: Conversation, onConfirmed: () => void) {
  const { callName, doneMessage, ...question } =
    createdBy === requireOpenStudio().userId ? DELETING : LEAVING;
  if (!(await askToConfirm({ ...question, isDestructive: true }))) return;

  // The screen closes first, or it would show its own access being taken away.
  onConfirmed();
  await call(callName, { conversationId: id });
  showToast(doneMessage);
}
