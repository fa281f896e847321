import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { expect, onTestFinished, test } from 'vitest';

import { createEngineRecogniser, createEngineSpeaker } from '@server/adapters/speech-engines';
import { configureSpeech } from '@server/config/speech';

const RECORDING = { bytes: Buffer.from('sound'), extension: 'webm', mime: 'audio/webm' };

/** With no answer given, it hangs. */
async function engineAnswering(answer, status = 200) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    requests.push({ url, headers, body: new Response(await buffer(request), { headers }) });
    if (answer) response.writeHead(status).end(answer);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return { url: `http://127.0.0.1:${server.address().port}`, model: 'small', key: 'k', requests };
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

test.each([
  ['{"error": "failed to read audio data"}', 200, 'no usable answer'],
  ['<html>', 200, 'no usable answer'],
  ['busy', 503, 'error 503'],
])('the answer %s with status %i is a refusal', async (answer, status, message) => {
  const recogniser = createEngineRecogniser(await engineAnswering(answer, status));
  await expect(recogniser.transcribe(RECORDING, [])).rejects.toThrow(message);
});

test('an engine that hangs is given up on', async () => {
  const recogniser = createEngineRecogniser(await engineAnswering(), 50);
  await expect(recogniser.transcribe(RECORDING, [])).rejects.toThrow('took too long');
});

test('speech is asked for as WAV, and nothing else is accepted', async () => {
  const engine = await engineAnswering('RIFF....WAVEfmt ');
  expect(String(await createEngineSpeaker(engine, 'amy').speak('Hello'))).toBe('RIFF....WAVEfmt ');
  expect(await engine.requests[0].body.json()).toEqual({
    model: 'small',
    input: 'Hello',
    voice: 'amy',
    response_format: 'wav',
  });

  const speaker = createEngineSpeaker(await engineAnswering('{"error": "no voice"}'));
  await expect(speaker.speak('Hello')).rejects.toThrow('did not answer with audio');
});

test('an engine with no address is absent', () => {
  expect(configureSpeech({})).toStrictEqual({});
});
