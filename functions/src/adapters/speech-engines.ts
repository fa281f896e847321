import { z } from 'zod';

import { unusableAnswer } from '@domain/rules/imaging-engines';
import { askEngine, type Engine, postToEngine } from '@server/adapters/engine';
import type { Recogniser, Speaker } from '@server/ports/speech';

/** Inside the 70 s that the app waits for a call. */
const TIMEOUT_MS = 60_000;
/** Whisper keeps only the last 224 tokens of a prompt. */
const PROMPT_NAMES_MAX = 30;

// whisper.cpp answers 200 with `{error}` for a format that it was not started to convert.
const transcriptSchema = z.object({ text: z.string() });

export function createEngineRecogniser(engine: Engine, timeoutMs = TIMEOUT_MS): Recogniser {
  return {
    async transcribe({ bytes, extension, mime }, names) {
      const request = {
        job: 'speech',
        route: '/v1/audio/transcriptions',
        timeoutMs,
        form: {
          file: new File([bytes], `recording.${extension}`, { type: mime }),
          prompt: names.slice(0, PROMPT_NAMES_MAX).join(', '),
          response_format: 'json',
        },
      };
      const { text } = await askEngine(engine, request, transcriptSchema);
      // Whisper writes what is not speech in brackets: "[BLANK_AUDIO]".
      return text.replace(/\[[^[\]]*\]/g, '');
    },
  };
}

export function createEngineSpeaker(
  engine: Engine,
  voice: string | undefined,
  timeoutMs = TIMEOUT_MS,
): Speaker {
  return {
    async speak(input) {
      const audio = await postToEngine(engine, {
        job: 'speech',
        route: '/v1/audio/speech',
        timeoutMs,
        json: { input, voice, response_format: 'wav' },
      });
      if (audio.toString('latin1', 8, 12) !== 'WAVE') throw unusableAnswer('speech');
      return audio;
    },
  };
}
