import { once } from 'node:events';

import { beforeAll, describe, expect, test } from 'vitest';

import { HISTORY_MAX_CHARS, MODEL_MAX_STEPS, REPLY_MAX_CHARS } from '@domain/limits/assistant';
import { draftText } from '@server/services/assistant/draft-text';
import { retryReply, stopReply } from '@server/services/assistant/reply/reply-controls';
import { createAssistantStudio } from '@test/support/assistant';
import {
  calls,
  refuses,
  repeatsResults,
  says,
  serveModel,
  streams,
  toolCall,
  toolResults,
  writeChunk,
} from '@test/support/model-server';

const FOR_THE_MODEL = 'Sort out the boathouse enquiry';
const NEW_LEAD = { type: 'leads', records: [{ name: 'Boathouse' }] };

let shared;
beforeAll(async () => void (shared = await createAssistantStudio()));

async function talkTo(answers, { studio = shared, timeoutMs = undefined } = {}) {
  const server = await serveModel(answers, timeoutMs);
  const ports = { chatModel: server.chatModel };
  const chat = await studio.chatAs(studio.owner, ports);
  return { ...server, ...chat, context: await studio.contextOf(studio.owner, ports) };
}

describe('a tool call runs once when it comes', () => {
  const call = toolCall('createRecords', NEW_LEAD);
  const fragments = call.function.arguments
    .match(/.{1,5}/g)
    .map((piece) => ({ tool_calls: [{ index: 0, function: { arguments: piece } }] }));
  const asText = JSON.stringify({ name: 'createRecords', arguments: NEW_LEAD });
  const reordered = { records: NEW_LEAD.records, owner: null, type: 'leads' };

  test.each([
    [
      'as a name, then arguments in fragments',
      [streams([{ tool_calls: [toolCall('createRecords', '')] }, ...fragments], 'tool_calls')],
    ],
    ['whole in one chunk', [calls(['createRecords', NEW_LEAD])]],
    ['with the finish reason "stop"', [streams([{ tool_calls: [call] }], 'stop')]],
    ['at two indexes', [calls(['createRecords', NEW_LEAD], ['createRecords', NEW_LEAD])]],
    [
      'again in a later step, reordered',
      [calls(['createRecords', NEW_LEAD]), calls(['createRecords', reordered])],
    ],
    [
      'as JSON in the text',
      [says('<tool_call>', asText.slice(0, 9), asText.slice(9), '</tool_call>')],
    ],
  ])('%s', async (_how, answers) => {
    const studio = await createAssistantStudio();
    const { ask } = await talkTo([...answers, says('It is ', 'added.')], { studio });

    const reply = await ask(FOR_THE_MODEL);

    expect(reply).toMatchObject({
      state: 'done',
      text: 'It is added.',
      actionIds: [expect.any(String)],
    });
    expect((await studio.list('leads')).filter(({ name }) => name === 'Boathouse')).toHaveLength(1);
  });
});

test('the request goes to the configured server, small and with plain schemas', async () => {
  const { ask, requests } = await talkTo([says('Hello.')]);
  await ask(FOR_THE_MODEL);

  const [request] = requests;
  expect(request).toMatchObject({
    url: '/v1/chat/completions',
    model: 'scripted',
    stream: true,
    headers: { authorization: 'Bearer test-key' },
  });
  expect(JSON.stringify(request.tools)).not.toMatch(/"(format|pattern|maxLength|\$ref)":/);
  expect(JSON.stringify([request.tools, request.messages]).length).toBeLessThan(15_000);
});

test('a question that the interpreter reads in full never reaches the model; a change does', async () => {
  const { ask, requests } = await talkTo([says('From the model.')]);

  expect((await ask('How many leads do I have?')).text).toContain('1 lead');
  expect(requests).toEqual([]);
  expect((await ask('How many leads seem promising?')).text).toBe('From the model.');
  expect((await ask('Delete Tanyard Cottage')).text).toBe('From the model.');
});

test('the model is told of a bad call, and can mend it', async () => {
  const { ask, requests } = await talkTo([
    calls(['findDeadlines', { from: 'soon' }], ['noSuchTool', {}], ['findLeads', '{"show":']),
    calls(['findLeads', { show: 'count' }]),
    repeatsResults,
  ]);

  const reply = await ask(FOR_THE_MODEL);

  expect(toolResults(requests[1]).join()).toContain('YYYY-MM-DD');
  expect(reply).toMatchObject({ state: 'done', text: expect.stringContaining('1 lead') });
});

describe('the reply fails and says why when the server', () => {
  const begins = (end) => async (response) => {
    await writeChunk(response, { content: 'You have' });
    end(response);
  };

  test.each([
    ['ends the stream early', begins((response) => response.end()), 'broke off'],
    ['drops the connection', begins((response) => response.destroy()), 'broke off'],
    ['hangs up at once', (response) => response.destroy(), 'could not be reached'],
    ['answers nonsense', (response) => response.end('<html>Welcome</html>'), 'broke off'],
    ['answers nothing', says(), 'empty answer'],
    ['has an error', refuses(503, 'loading model'), 'error 503'],
    ['finds the prompt too long', refuses(400, 'exceeds the context size'), 'too long'],
    ['never stops calling tools', calls(['findLeads', {}]), `${MODEL_MAX_STEPS} steps`],
  ])('%s', async (_what, answer, cause) => {
    const { ask, requests } = await talkTo([answer]);

    expect(await ask(FOR_THE_MODEL)).toMatchObject({
      state: 'failed',
      error: expect.stringContaining(cause),
    });
    expect(requests.length).toBeLessThanOrEqual(MODEL_MAX_STEPS);
  });

  test('hangs', async () => {
    const { ask } = await talkTo([() => {}], { timeoutMs: 50 });
    expect((await ask(FOR_THE_MODEL)).error).toContain('took too long');
  });
});

test('an endless answer is cut off', async () => {
  const { ask } = await talkTo([
    (response) => writeChunk(response, { content: 'on '.repeat(REPLY_MAX_CHARS) }),
  ]);
  const { state, text } = await ask(FOR_THE_MODEL);
  expect([state, text.length]).toEqual(['done', REPLY_MAX_CHARS + 1]);
});

test('history stays within its budget, and is dropped if the server still refuses', async () => {
  const long = says('word '.repeat(500));
  const { ask, requests } = await talkTo([
    long,
    long,
    long,
    long,
    refuses(400, 'too long'),
    says('Fine.'),
  ]);
  for (let turn = 0; turn < 4; turn += 1) await ask(FOR_THE_MODEL);

  expect((await ask(FOR_THE_MODEL)).text).toBe('Fine.');
  const [refused, accepted] = requests.slice(-2).map(({ messages }) =>
    messages
      .slice(1, -1)
      .map(({ content }) => content)
      .join(''),
  );
  expect(refused.length).toBeGreaterThan(0);
  expect(refused.length).toBeLessThanOrEqual(HISTORY_MAX_CHARS);
  expect(accepted).toBe('');
});

test('text shows while it streams, and Stop keeps it and its cards and ends the request', async () => {
  const studio = await createAssistantStudio();
  let closed;
  const stalls = (response) => {
    closed = once(response, 'close');
    return writeChunk(response, { content: 'So far' });
  };
  const { compose, answer, replyTo, context, conversationId } = await talkTo(
    [calls(['createRecords', NEW_LEAD]), stalls],
    { studio },
  );
  const message = compose(FOR_THE_MODEL);
  const answering = answer(message);
  await expect.poll(() => replyTo(message)).toMatchObject({ state: 'streaming', text: 'So far' });
  await studio.add('messages', message, conversationId);

  await stopReply(context, { conversationId, messageId: message.id });

  expect(await answering).toMatchObject({
    state: 'stopped',
    text: 'So far',
    actionIds: [expect.any(String)],
  });
  await closed;
});

test('Retry finishes a failed reply without doing its work twice', async () => {
  const studio = await createAssistantStudio();
  const adds = calls(['createRecords', NEW_LEAD]);
  const rewords = calls(['createRecords', { ...NEW_LEAD, records: [{ name: 'The Boat House' }] }]);
  const { compose, answer, replyTo, context, conversationId, requests } = await talkTo(
    [adds, refuses(500, 'crashed'), rewords, adds, says('Added.')],
    { studio },
  );
  const message = compose(FOR_THE_MODEL);
  const { state, actionIds } = await answer(message);
  expect(state).toBe('failed');
  await studio.add('messages', message, conversationId);

  await retryReply(context, { conversationId, messageId: message.id });

  expect(await replyTo(message)).toMatchObject({
    state: 'done',
    error: null,
    text: 'Added.',
    actionIds: [...actionIds, expect.any(String)],
  });
  expect(requests.at(-1).messages[0].content).toMatch(/Already executed.*Boathouse/);
  expect(await studio.list('leads')).toHaveLength(2);
  expect((await studio.list('actions')).map((action) => action.state).sort()).toEqual([
    'executed',
    'proposed',
  ]);
});

test('a draft comes from the model with no tools, or is null without one', async () => {
  const { chatModel, requests } = await serveModel([says('Light ', 'and oak.')]);

  expect(await draftText({ chatModel }, 'Write a caption')).toBe('Light and oak.');
  expect(requests[0].tools).toBeUndefined();
  expect(await draftText({}, 'Write a caption')).toBeNull();
});
