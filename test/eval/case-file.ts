import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { DEAL_STAGES, LEAD_STATUSES } from '@domain/schemas/crm';
import { currencyField, dayField } from '@domain/schemas/fields';
import { PROJECT_STATUSES } from '@domain/schemas/projects';
import { ROLES } from '@domain/schemas/studio';

const name = z.string();
const link = z.string().nullish();

/** Other fields of a record, such as `email` or `notes`, pass through under their own names. */
function records<Shape extends z.ZodRawShape>(shape: Shape) {
  return z
    .array(z.looseObject({ ...shape, owner: link, created: dayField.optional() }))
    .default([]);
}

const caseSchema = z.object({
  /** A role, for its first member, or a member's name. */
  as: z.string().default('owner'),
  /** Several messages make one conversation, of which the last reply is graded. */
  say: z.union([z.string(), z.array(z.string()).min(1)]),
  replyHas: z.array(z.string()).default([]),
  replyLacks: z.array(z.string()).default([]),
  changes: z
    .array(
      z.object({
        in: z.string(),
        op: z.enum(['create', 'update', 'delete']),
        has: z.record(z.string(), z.unknown()).default({}),
      }),
    )
    .default([]),
  pending: z.int().min(0).default(0),
});

export const caseFileSchema = z.object({
  today: dayField,
  timeZone: z.string(),
  currency: currencyField,
  studio: z.object({
    members: z.array(z.looseObject({ name, role: z.enum(ROLES) })).min(1),
    leads: records({ name, status: z.enum(LEAD_STATUSES).default('new') }),
    contacts: records({ name, email: z.string().default('') }),
    deals: records({
      title: name,
      contact: link,
      value: z.number().default(0),
      currency: currencyField.optional(),
      stage: z.enum(DEAL_STAGES).default('proposal'),
    }),
    projects: records({
      name,
      client: link,
      phases: z.array(z.looseObject({ name, percent: z.number() })).default([]),
      status: z.enum(PROJECT_STATUSES).default('active'),
    }),
    deadlines: records({ title: name, project: link, dueAt: dayField }),
    invoices: records({
      project: name,
      amount: z.number(),
      status: z.enum(['draft', 'sent', 'paid', 'overdue']),
      issued: dayField.nullish(),
      dueAt: dayField.nullish(),
    }),
  }),
  cases: z.array(caseSchema),
});

export type CaseFile = z.output<typeof caseFileSchema>;
export type Setting = Omit<CaseFile, 'cases'>;
export type Case = z.output<typeof caseSchema>;

export async function readCaseFile(path: string) {
  const parsed = caseFileSchema.safeParse(JSON.parse(await readFile(path, 'utf8')));
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  return parsed.data;
}
