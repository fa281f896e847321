import { onDocumentCreated } from 'firebase-functions/firestore';

import type { assistantCalls } from '@domain/contracts/assistant';
import { REPLY_MAX_SEC } from '@domain/limits/assistant';
import type { Area } from '@server/handlers/area';
import { reviseMail } from '@server/services/assistant/mail/revise-mail';
import { failStuckReplies } from '@server/services/assistant/reply/fail-stuck-replies';
import { receiveMessage } from '@server/services/assistant/reply/receive-message';
import { retryReply, stopReply } from '@server/services/assistant/reply/reply-controls';

export const assistantArea: Area<typeof assistantCalls> = {
  calls: { stopReply, retryReply, reviseMail },
  triggers: (ports) => ({
    reply: onDocumentCreated(
      {
        document: 'studios/{studioId}/conversations/{conversationId}/messages/{messageId}',
        memory: '1GiB',
        timeoutSeconds: REPLY_MAX_SEC,
        retry: true,
      },
      ({ params, data }) => data && receiveMessage(ports, params, data),
    ),
  }),
  sweeps: [failStuckReplies],
};
