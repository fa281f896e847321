import { z } from 'zod';

import { sentenceCase } from '@domain/rules/words';
import { RECORD_TYPES, type RecordType } from '@server/services/assistant/memory';
import { lookUp } from '@server/services/assistant/records/look-up';
import { defineTool } from '@server/services/assistant/tools/tool';
import type { Turn } from '@server/services/assistant/turn';
import { bullets, linkTo, paragraphs } from '@server/services/assistant/wording/markdown';
import { FACTS_OF } from '@server/services/assistant/wording/record-facts';
import { memberName } from '@server/services/assistant/wording/record-lines';

export const DETAILS = [
  'phone',
  'email',
  'address',
  'company',
  'source',
  'notes',
  'client',
  'owner',
] as const;

async function readFacts<T extends RecordType>(turn: Turn, type: T, nameOrId: string) {
  const record = await lookUp(turn, type, nameOrId);
  return { record, ...(await FACTS_OF[type](turn, record)) };
}

export const describeRecord = defineTool({
  description: 'Everything about one record, or only some of its details.',
  access: 'members',
  effect: 'reads',
  input: z.object({
    type: z.enum(RECORD_TYPES),
    record: z.string(),
    only: z.array(z.enum(DETAILS)).optional(),
  }),
  async run(turn, { type, only = [], ...input }) {
    const { record, summary, ...facts } = await readFacts(turn, type, input.record);
    const details: Record<string, string> = {
      ...facts.details,
      owner: memberName(turn, record.ownerId),
    };
    const name = linkTo(turn, type, record);

    const asked = only
      .filter((detail) => detail in details)
      .map((detail) =>
        details[detail]
          ? `${sentenceCase(detail)} of ${name}: ${details[detail]}`
          : `${name} has no ${detail} on file.`,
      );
    const everything = [
      `${name} ${summary}.`,
      bullets(
        Object.entries(details).filter(([, text]) => text),
        ([detail, text]) => `${sentenceCase(detail)}: ${text}`,
      ),
    ];
    return {
      text: paragraphs(...(asked.length > 0 ? asked : everything)),
      focus: [{ type, id: record.id }],
    };
  },
});
