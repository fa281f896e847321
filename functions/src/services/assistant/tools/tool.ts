import { z } from 'zod';

import { dayField } from '@domain/schemas/fields';
import { RECORD_TYPES, type Ref } from '@server/services/assistant/memory';
import type { Turn } from '@server/services/assistant/turn';

export type ToolResult = {
  /** Markdown that can stand as the reply. */
  text: string;
  focus?: Ref[];
  choices?: string[];
};

/** `callKey` is the same whenever this message leads to this call, so a retry acts once. */
export type ToolTurn = Turn & { callKey: string };

export type Tool<Input extends z.ZodType> = {
  description: string;
  /** `finance` needs a conversation in which everybody is a studio owner. */
  access: 'members' | 'finance';
  effect: 'reads' | 'changes';
  /** Formats, patterns and lengths break some servers' grammars, so checks are refinements. */
  input: Input;
  run(turn: ToolTurn, input: z.output<Input>): Promise<ToolResult>;
};

export function defineTool<Input extends z.ZodType>(tool: Tool<Input>) {
  return tool;
}

export const dayInput = z
  .string()
  .refine((text) => dayField.safeParse(text).success, 'Use a date as YYYY-MM-DD');

export const topInput = z.number().optional().describe('how many, with a superlative show');
export const periodInput = { from: dayInput.optional(), to: dayInput.optional() };
export const recordsInput = { type: z.enum(RECORD_TYPES), records: z.array(z.string()) };
