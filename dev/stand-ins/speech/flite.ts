import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { inCheckout } from '@dev/stand-ins/speech/in-checkout';
import { foldText } from '@domain/queries/search';

const TIMEOUT_MS = 60_000;
/** Flite's reduced vowels, which the recogniser's model does not tell from the full ones. */
const MODEL_PHONES: Record<string, string> = { ax: 'ah', axr: 'er' };

/** In a process of its own, because each run leaks a file descriptor. */
async function runFlite(text: string, args: string[]) {
  const folder = await mkdtemp(join(tmpdir(), 'lintel-flite-'));
  const program = inCheckout('dev/stand-ins/speech/flite-process.mjs');
  try {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--no-warnings', program, folder, ...args, '-t', text, '-o', '/io/out.wav'],
      { timeout: TIMEOUT_MS },
    );
    return { stdout, wav: await readFile(join(folder, 'out.wav')) };
  } finally {
    await rm(folder, { recursive: true });
  }
}

const CURRENCY_WORDS: Record<string, string> = { '£': 'pounds', '€': 'euros' };

/** Flite reads only ASCII. */
function toAscii(text: string) {
  return text
    .replace(
      /([£€])([\d,]*\d(?:\.\d+)?)/g,
      (_, sign, amount) => `${amount} ${CURRENCY_WORDS[sign]}`,
    )
    .replace(/[^ -~]/gu, foldText)
    .replace(/[^ -~]/g, ' ');
}

export async function speakWithFlite(text: string, voice: 'slt' | 'rms' | 'awb' = 'slt') {
  return (await runFlite(toAscii(text), ['-voice', voice])).wav;
}

/** How each word sounds by Flite's letter-to-sound rules, in the recogniser's phones. */
export async function pronounce(words: string[]) {
  if (words.length === 0) return [];

  // A comma makes a pause, "pau", between two words.
  const { stdout } = await runFlite(words.join(', '), ['-voice', 'kal', '-ps']);
  return stdout
    .replace(/\w+/g, (phone) => (MODEL_PHONES[phone] ?? phone).toUpperCase())
    .split('PAU')
    .map((phones) => phones.trim())
    .filter(Boolean);
}
