import { randomUUID } from 'node:crypto';

import type { LanguageModelV3Middleware, LanguageModelV3StreamPart } from '@ai-sdk/provider';
import { z } from 'zod';

type Part = LanguageModelV3StreamPart;

const MAY_BE_CALL = /^\s*([{[<`]|$)/;
const IS_PROSE = /^\s*\[\s*[^\s{]/;
const WRAPPING = /<\/?tool_call>|```(json)?/g;

const callSchema = z.object({
  name: z.string(),
  arguments: z.union([z.string(), z.looseObject({}).transform((input) => JSON.stringify(input))]),
});

function callsIn(text: string): Part[] | null {
  try {
    const calls = z.array(callSchema).parse([JSON.parse(text.replace(WRAPPING, ''))].flat());
    return calls.map((call) => ({
      type: 'tool-call',
      toolCallId: randomUUID(),
      toolName: call.name,
      input: call.arguments,
    }));
  } catch {
    return null;
  }
}

/** Holds text back for as long as it could be a call, so that no JSON reaches the reply. */
function sortOutCalls() {
  const held: Part[] = [];
  let text = '';
  let isHolding = true;

  return new TransformStream<Part, Part>({
    transform(part, output) {
      const isLast = part.type === 'finish';
      if (!isHolding || !(isLast || part.type.startsWith('text-'))) return output.enqueue(part);

      if (part.type === 'text-delta') text += part.delta;
      isHolding = !isLast && MAY_BE_CALL.test(text) && !IS_PROSE.test(text);
      if (isHolding) held.push(part);
      else
        for (const ready of [...((isLast && callsIn(text)) || held), part]) output.enqueue(ready);
    },
  });
}

/** Some servers put a tool call in the text as JSON. This makes it the call that it was meant as. */
export const toolCallsInText: LanguageModelV3Middleware = {
  specificationVersion: 'v3',
  async wrapStream({ doStream, params }) {
    const result = await doStream();
    return params.tools ? { ...result, stream: result.stream.pipeThrough(sortOutCalls()) } : result;
  },
};
