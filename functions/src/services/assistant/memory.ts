import { z } from 'zod';

export const RECORD_TYPES = ['projects', 'deals', 'contacts', 'leads', 'deadlines'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

const refSchema = z.object({
  type: z.enum([...RECORD_TYPES, 'phases', 'documents', 'members']),
  id: z.string(),
  /** For a record that is yet to be added, whose name stands in for its id. */
  isPlanned: z.boolean().optional(),
});
/** Anything that a message can name. */
export type Ref = z.infer<typeof refSchema>;

const spanSchema = z.object({ start: z.number(), end: z.number() });
export type Span = z.infer<typeof spanSchema>;

const requestSchema = z.object({
  text: z.string(),
  /** Stretches of the text that stand for one exact record. */
  pins: z.array(refSchema.extend(spanSchema.shape)),
});
export type Request = z.infer<typeof requestSchema>;

const callSchema = z.object({ tool: z.string(), input: z.record(z.string(), z.unknown()) });
export type StoredCall = z.infer<typeof callSchema>;

/** What one reply leaves for the next, in the `memory` field of its document. */
export const memorySchema = z.object({
  /** What "it" and "them" mean. */
  focus: z.array(refSchema).default([]),
  /** The last question or change: what "and last month?" or "same for Oak Barn" repeats. */
  lastQuery: callSchema.nullable().default(null),
  /** What "undo that" takes back. */
  lastActionIds: z.array(z.string()).default([]),
  /** What "yes" agrees to. */
  offer: z.array(callSchema).default([]),
  /** A request that waits for one of `options` to stand at `span`, or else for its last words. */
  question: requestSchema
    .extend({
      span: spanSchema.nullable(),
      takesSentence: z.boolean().optional(),
      options: z.array(refSchema.extend({ label: z.string() })),
    })
    .nullable()
    .default(null),
});
export type Memory = z.infer<typeof memorySchema>;

/** An offer or a question holds for one message, from the person to whom it was put. */
export function withoutOpenQuestions(memory: Memory): Memory {
  return { ...memory, offer: [], question: null };
}
