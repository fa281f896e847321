import { jsonSchema, tool as sdkTool, type ToolSet } from 'ai';
import { z } from 'zod';

import { parseOrRefuse, Refusal } from '@domain/contracts/errors';
import { SeveralMatches } from '@server/services/assistant/records/look-up';
import { TOOLS } from '@server/services/assistant/tools/all-tools';
import { openFinance } from '@server/services/assistant/tools/open-finance';
import type { Tool } from '@server/services/assistant/tools/tool';
import type { Turn } from '@server/services/assistant/turn';
import { escapeMarkdown } from '@server/services/assistant/wording/markdown';

type Input = Record<string, unknown>;
type AnyTool = Tool<z.ZodType<Input>>;

const OFFERED = Object.entries<AnyTool>(TOOLS).map(([name, tool]) => {
  const { $schema: _draft, ...schema } = z.toJSONSchema(tool.input, { io: 'input' });
  return { name, tool, inputSchema: jsonSchema(schema as object) };
});

/** Models write null for what they mean to leave out. */
function withoutNulls(input: unknown): unknown {
  return JSON.parse(JSON.stringify(input ?? {}), (_key, value: unknown) => value ?? undefined);
}

async function runTool(turn: Turn, name: string, tool: AnyTool, input: Input, callKey: string) {
  turn.signal.throwIfAborted();
  if (tool.effect === 'changes') await turn.claim();
  if (tool.access === 'finance') await openFinance(turn);

  const { text, focus, choices } = await tool.run({ ...turn, callKey }, input);
  const { draft } = turn;
  if (choices) draft.choices = choices;
  if (focus) draft.memory.focus = focus;
  if (tool.effect === 'reads') draft.memory.lastQuery = { tool: name, input };
  return text;
}

/** The tools of one turn. They run one after another, and a repeated call runs once. */
export function createToolSet(turn: Turn): ToolSet {
  const results = new Map<string, Promise<string>>();

  async function execute(name: string, tool: AnyTool, rawInput: unknown) {
    try {
      // Parsing puts keys in the schema's order, so equal calls get equal keys.
      const input = parseOrRefuse(tool.input, withoutNulls(rawInput));
      const key = JSON.stringify([name, input]);
      const result =
        results.get(key) ??
        Promise.allSettled(results.values()).then(() => runTool(turn, name, tool, input, key));
      results.set(key, result);
      return await result;
    } catch (error) {
      if (error instanceof SeveralMatches) turn.draft.choices = [...new Set(error.choices)];
      if (error instanceof Refusal) return escapeMarkdown(error.message);
      throw error;
    }
  }

  return Object.fromEntries(
    OFFERED.map(({ name, tool, inputSchema }) => [
      name,
      sdkTool({
        description: tool.description,
        inputSchema,
        execute: (input) => execute(name, tool, input),
      }),
    ]),
  );
}
