import { json } from 'node:stream/consumers';

import { createChatModel } from '@server/adapters/chat-model';
import { serve } from '@test/support/serve';

export function writeChunk(response, delta, finish_reason: string | null = null) {
  if (!response.headersSent) response.writeHead(200, { 'content-type': 'text/event-stream' });
  const chunk = {
    id: 'chat',
    object: 'chat.completion.chunk',
    choices: [{ index: 0, delta, finish_reason }],
  };
  return new Promise((resolve) => response.write(`data: ${JSON.stringify(chunk)}\n\n`, resolve));
}

/** One answer of the server: these deltas, then a proper end. */
export const streams =
  (deltas, finishReason = 'stop') =>
  async (response) => {
    for (const delta of deltas) await writeChunk(response, delta);
    await writeChunk(response, {}, finishReason);
    response.end('data: [DONE]\n\n');
  };

export const toolCall = (name, input, index = 0) => ({
  index,
  id: `call-${index}`,
  type: 'function',
  function: { name, arguments: typeof input === 'string' ? input : JSON.stringify(input) },
});

export const says = (...pieces) => streams(pieces.map((content) => ({ content })));

export const calls = (...wanted: [name: string, input: unknown][]) =>
  streams(
    [{ tool_calls: wanted.map(([name, input], index) => toolCall(name, input, index)) }],
    'tool_calls',
  );

export const refuses = (status, message) => (response) =>
  response
    .writeHead(status, { 'content-type': 'application/json' })
    .end(JSON.stringify({ error: { message } }));

export const toolResults = (request) =>
  request.messages.filter(({ role }) => role === 'tool').map(({ content }) => content);

export const repeatsResults = (response, request) =>
  says(toolResults(request).join('\n\n'))(response);

/** A local chat server that gives these answers in turn, and the last for ever. It ends with the test. */
export async function serveModel(answers, timeoutMs?: number) {
  const requests: Record<string, never>[] = [];
  const url = await serve(async (incoming, response) => {
    const request = {
      ...((await json(incoming)) as object),
      url: incoming.url,
      headers: incoming.headers,
    };
    const answer = answers[requests.length] ?? answers.at(-1);
    requests.push(request as never);
    await answer(response, request);
  });
  return {
    requests,
    chatModel: createChatModel({ url, model: 'scripted', key: 'test-key' }, timeoutMs),
  };
}
