import { z } from 'zod';

import { lookUpAll } from '@server/services/assistant/records/look-up';
import { requestActions } from '@server/services/assistant/tools/request-actions';
import { defineTool } from '@server/services/assistant/tools/tool';

export const sendEmail = defineTool({
  description:
    'Propose an email to a contact or lead, with project documents attached. It leaves only after approval.',
  access: 'members',
  effect: 'changes',
  input: z.object({
    type: z.enum(['contacts', 'leads']),
    record: z.string(),
    subject: z.string(),
    body: z.string(),
    documents: z.array(z.string()).optional(),
  }),
  async run(turn, { type, record, subject, body, documents = [] }) {
    const documentIds = (await lookUpAll(turn, 'documents', documents)).map(({ id }) => id);
    const wishes = (await lookUpAll(turn, type, [record])).map(({ id }) => ({
      payload: { collection: type, id, subject, body, documentIds },
    }));
    return requestActions(turn, 'mail.send', type, wishes);
  },
});
