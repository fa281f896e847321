import { z } from 'zod';

import { specOf } from '@domain/collections';
import { toMinor } from '@domain/rules/money';
import type { FieldValues } from '@domain/schemas/action';
import { DEAL_STAGES, LEAD_STATUSES } from '@domain/schemas/crm';
import { PROJECT_STATUSES } from '@domain/schemas/projects';
import type { RecordType } from '@server/services/assistant/memory';
import { idOf } from '@server/services/assistant/records/look-up';
import { dayInput } from '@server/services/assistant/tools/tool';
import type { Turn } from '@server/services/assistant/turn';

/** The fields of every type of record. The action refuses those that a type does not have. */
export const fieldsInput = z
  .strictObject({
    name: z.string().describe('or title'),
    email: z.string(),
    phone: z.string(),
    company: z.string(),
    address: z.string(),
    source: z.string(),
    notes: z.string().describe('replaces them; addNote adds'),
    status: z.enum([...LEAD_STATUSES, ...PROJECT_STATUSES]).describe('of a lead or project'),
    stage: z.enum(DEAL_STAGES),
    value: z.number(),
    date: dayInput.describe('due date or expected close'),
    done: z.boolean(),
    client: z.string().describe('contact of a deal or project'),
    project: z.string().describe('of a deadline'),
  })
  .partial();
export type FieldsInput = z.infer<typeof fieldsInput>;

/** The fields as that type of record stores them: its own names, ids for links, minor units. */
export async function toStoredFields(
  turn: Turn,
  type: RecordType,
  { name, address, value, date, client, project, ...plain }: FieldsInput,
  currency = turn.studio.currency,
): Promise<FieldValues> {
  const fields = {
    ...plain,
    [specOf(type).titleField ?? 'name']: name,
    [type === 'projects' ? 'siteAddress' : 'address']: address,
    [type === 'deals' ? 'expectedClose' : 'dueAt']: date,
    [type === 'projects' ? 'clientId' : 'contactId']: await idOf(turn, 'contacts', client),
    projectId: await idOf(turn, 'projects', project),
    value: value === undefined ? undefined : toMinor(value, currency),
  };
  return Object.fromEntries(Object.entries(fields).filter(([, given]) => given !== undefined));
}
