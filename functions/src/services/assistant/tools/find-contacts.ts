import { z } from 'zod';

import { findContacts as queryContacts } from '@domain/queries/contacts';
import { idOf } from '@server/services/assistant/records/look-up';
import { defineTool } from '@server/services/assistant/tools/tool';
import { listing } from '@server/services/assistant/wording/listing';
import { escapeMarkdown } from '@server/services/assistant/wording/markdown';
import { contactLine, memberName } from '@server/services/assistant/wording/record-lines';

const detailInput = z.enum(['email', 'phone']).optional();

export const findContacts = defineTool({
  description: 'Count or list contacts (clients). search covers name, company, email and phone.',
  access: 'members',
  effect: 'reads',
  input: z.object({
    show: z.enum(['list', 'count']).optional(),
    search: z.string().optional(),
    owner: z.string().optional(),
    having: detailInput,
    lacking: detailInput,
  }),
  async run(turn, { show, search, owner, having, lacking }) {
    const ownerId = await idOf(turn, 'members', owner);
    const contacts = queryContacts(await turn.records.of('contacts'), { search, ownerId });

    return listing(turn, {
      type: 'contacts',
      records: contacts.filter((one) => (!having || one[having]) && !(lacking && one[lacking])),
      qualifiers: [
        search && `matching “${escapeMarkdown(search)}”`,
        ownerId && `owned by ${memberName(turn, ownerId)}`,
        having && `whose ${having} is on file`,
        lacking && `with no ${lacking} on file`,
      ],
      onlyCounts: show === 'count',
      lineOf: (contact) => contactLine(turn, contact),
    });
  },
});
