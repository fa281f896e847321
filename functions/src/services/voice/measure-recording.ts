import { Refusal } from '@domain/contracts/errors';
import { RECORDING_MAX_SEC } from '@domain/limits/conversations';
import type { Recording } from '@server/ports/speech';

/** A recorder stops a moment after it is told to. That moment is neither refused nor charged. */
const OVERRUN_SEC = 2;

async function readContainer(bytes: Recording['bytes']) {
  const { BufferSource, Input, MP4, OGG, WAVE, WEBM } = await import('mediabunny');
  const kinds = [
    { format: WEBM, extension: 'webm', mime: 'audio/webm' },
    { format: MP4, extension: 'm4a', mime: 'audio/mp4' },
    { format: OGG, extension: 'ogg', mime: 'audio/ogg' },
    { format: WAVE, extension: 'wav', mime: 'audio/wav' },
  ];
  const input = new Input({
    source: new BufferSource(bytes),
    formats: kinds.map(({ format }) => format),
  });

  try {
    const found = await input.getFormat();
    const kind = kinds.find(({ format }) => format === found);
    return kind && { ...kind, durationSec: await input.computeDuration() };
  } catch {
    return undefined;
  } finally {
    input.dispose();
  }
}

/** Reads a recording's kind and length from its own bytes, since the length sets the price. */
export async function measureRecording(bytes: Recording['bytes']) {
  const container = await readContainer(bytes);
  if (!container || !(container.durationSec > 0))
    throw new Refusal('invalid-argument', 'That recording could not be read. Nothing was charged.');

  const { extension, mime, durationSec } = container;
  if (durationSec > RECORDING_MAX_SEC + OVERRUN_SEC)
    throw new Refusal('invalid-argument', `A recording can be up to ${RECORDING_MAX_SEC} seconds.`);
  return { bytes, extension, mime, durationSec: Math.min(durationSec, RECORDING_MAX_SEC) };
}
