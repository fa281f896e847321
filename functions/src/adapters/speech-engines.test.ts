import { buffer } from 'node:stream/consumers';

import { describe, expect, test } from 'vitest';

import { createEngineRecogniser, createEngineSpeaker } from '@server/adapters/speech-engines';
import { configureSpeech } from '@server/config/speech';
import { serve } from '@test/support/serve';

const RECORDING = { bytes: Buffer.from('sound'), extension: 'webm', mime: 'audio/webm' };

/** With no answer given, it hangs. */
async function engineAnswering(answer, status = 200) {
  const requests = [];
  const origin = await serve(async (request, response) => {
    const { url, headers } = request;
    requests.push({ url, headers, body: new Response(await buffer(request), { headers }) });
    if (answer) response.writeHead(status).end(answer);
  });
  return { url: origin, model: 'small', key: 'k', requests };
}

test('a recording goes as a named file, with the likely names', async () => {
  const engine = await engineAnswering('{"text": "Brief me[BLANK_AUDIO]"}');
  expect(await createEngineRecogniser(engine).transcribe(RECORDING, ['Ida', 'Mill'])).toBe(
    'Brief me',
  );

  const [{ url, headers, body }] = engine.requests;
  const { file, ...fields } = Object.fromEntries(await body.formData());
  expect([url, headers.authorization]).toEqual(['/v1/audio/transcriptions', 'Bearer k']);
  expect([file.name, await file.text()]).toEqual(['recording.webm', 'sound']);
  expect(fields).toEqual({ model: 'small', prompt: 'Ida, Mill', response_format: 'json' });
});

describe.each([
  [
    'in',
    (engine, timeoutMs) => createEngineRecogniser(engine, timeoutMs).transcribe(RECORDING, []),
  ],
  ['out', (engine, timeoutMs) => createEngineSpeaker(engine, 'amy', timeoutMs).speak('Hello')],
])('the engine for speech %s', (_direction, ask) => {
  test.each([
    ['{"error": "failed to read audio data"}', 200, 'no usable answer'],
    ['<html>', 200, 'no usable answer'],
    ['busy', 503, 'error 503'],
  ])('fails with a reason on the answer %s with status %i', async (answer, status, message) => {
    await expect(ask(await engineAnswering(answer, status))).rejects.toThrow(message);
  });

  test('fails with a reason on a dropped connection', async () => {
    const url = await serve((_request, response) => response.destroy());
    await expect(ask({ url, model: 'small' })).rejects.toThrow('could not be reached');
  });

  test('is given up on when it hangs', async () => {
    await expect(ask(await engineAnswering(), 50)).rejects.toThrow('took too long');
  });
});

test('speech is asked for as WAV', async () => {
  const engine = await engineAnswering('RIFF....WAVEfmt ');
  expect(String(await createEngineSpeaker(engine, 'amy').speak('Hello'))).toBe('RIFF....WAVEfmt ');
  expect(await engine.requests[0].body.json()).toEqual({
    model: 'small',
    input: 'Hello',
    voice: 'amy',
    response_format: 'wav',
  });
});

test('an engine with no address is absent', () => {
  expect(configureSpeech({})).toStrictEqual({});
});
