import type { Decoder, SoundSwallowerModule } from 'soundswallower';

import { pronounce } from '@dev/stand-ins/speech/flite';
import { inCheckout } from '@dev/stand-ins/speech/in-checkout';
import { grammarFor, spokenName, toSentence } from '@dev/stand-ins/speech/phrases';
import { trimSilence } from '@dev/stand-ins/speech/trim-silence';
import type { Recording } from '@server/ports/speech';

/** The decoder forces any speech onto its grammar. Below this, the fit is too poor to trust. */
const MIN_LOG_PROBABILITY_PER_SEC = -0.3;

// One for the process, since a module is never freed.
let loading: Promise<SoundSwallowerModule> | undefined;

async function createDecoder(sampleRate: number) {
  const { default: createModule } = await import('soundswallower');
  const settings: object = { modelBase: `${inCheckout('node_modules/soundswallower/model')}/` };
  const { Decoder } = await (loading ??= createModule(settings));
  const decoder = new Decoder({ samprate: sampleRate, loglevel: 'FATAL' });
  await decoder.initialize();
  return decoder;
}

async function teachWords(decoder: Decoder, spokenNames: string[]) {
  const words = new Set(spokenNames.flatMap((name) => name.split(' ')));
  const unknown = [...words].filter((word) => !decoder.lookup_word(word));
  const sounds = await pronounce(unknown);
  decoder.add_words(...unknown.map((word, index): [string, string] => [word, sounds[index] ?? '']));
}

function fitsWell(decoder: Decoder) {
  const words = (decoder.get_alignment().w ?? []).filter(({ t }) => /^[a-z]/.test(t));
  const logProbability = words.reduce((sum, { p }) => sum + Math.log(p), 0);
  const durationSec = words.reduce((sum, { d }) => sum + d, 0);
  return logProbability / durationSec >= MIN_LOG_PROBABILITY_PER_SEC;
}

/** Hears common requests and the given names with SoundSwallower. Empty for anything else. */
export async function recognise({ bytes }: Pick<Recording, 'bytes'>, names: string[]) {
  const { default: decodeAudio } = await import('audio-decode');
  const { channelData, sampleRate } = await decodeAudio(bytes);
  const [samples] = channelData;
  if (!samples) return '';

  const namesBySpoken = new Map<string, string>();
  for (const name of names) {
    const spoken = spokenName(name);
    if (spoken) namesBySpoken.set(spoken, name);
  }

  const decoder = await createDecoder(sampleRate);
  try {
    await teachWords(decoder, [...namesBySpoken.keys()]);
    decoder.set_grammar(grammarFor([...namesBySpoken.keys()]));
    decoder.start();
    decoder.process_audio(trimSilence(samples, sampleRate), false, true);
    decoder.stop();

    const words = decoder.get_text();
    return words && fitsWell(decoder) ? toSentence(words, namesBySpoken) : '';
  } finally {
    decoder.delete();
  }
}
