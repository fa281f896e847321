import { expect, test } from 'vitest';

import { speakWithFlite } from '@dev/stand-ins/speech/flite';
import { recognise } from '@dev/stand-ins/speech/recognise';

const NAMES = ['Saltmarsh Hotel', 'Søren Kjær', 'Moreau & Fille', '東京', 'Unit 4', 'a | <b>;'];

test.each([
  ['Tell me about Saltmarsh Hotel', 'Tell me about Saltmarsh Hotel'],
  ['The weather in Paris is lovely in spring', ''],
])('"%s" is heard as "%s"', async (said, heard) => {
  expect(await recognise({ bytes: await speakWithFlite(said, 'rms') }, NAMES)).toBe(heard);
});
