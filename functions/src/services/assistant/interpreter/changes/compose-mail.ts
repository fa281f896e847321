import { firstName } from '@domain/rules/words';
import type { NameMatch } from '@server/services/assistant/interpreter/reading/term';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import { capitalised } from '@server/services/assistant/interpreter/slots/free-text';

const SUBJECT_MAX_WORDS = 9;
const SUBJECT_MAX_CHARS = 80;

/** How the user's words become a sentence, by the way in which they were introduced. */
const FRAMES = {
  verbatim: (words: string) => words,
  news: (words: string) => `${capitalised(words)}.`,
  topic: (words: string) => `I am writing about ${words}.`,
  purpose: (words: string) => `I am writing to ${words}.`,
  question: (words: string) => `Could you let me know ${words}?`,
  request: (words: string) => `Could you please ${words}?`,
  thanks: (words: string) => `Thank you ${words}.`,
  enclosure: (words: string) => `Please find ${words} attached.`,
};
export type Frame = keyof typeof FRAMES;

/** The user speaks about the recipient, and the mail speaks to them. */
const TO_READER: [RegExp, string][] = [
  [/\bs?he(?: is|['’]s)\b/gi, 'you are'],
  [/\bs?he has\b/gi, 'you have'],
  [/\bs?he was\b/gi, 'you were'],
  [/\bs?he (want|need|like|prefer|think)s\b/gi, 'you $1'],
  [
    /\b(?:s?he|him|her(?= (?:to|for|on|at|in|that|the|an?|about|know|by|next|tomorrow|soon)\b|$))\b/gi,
    'you',
  ],
  [/\b(?:his|her)\b/gi, 'your'],
];

export function composeMail({ me, studio }: Scene, to: NameMatch, frame: Frame, typed: string) {
  const words =
    frame === 'verbatim'
      ? typed
      : TO_READER.reduce((text, [about, direct]) => text.replace(about, direct), typed);
  const greeting = to.type === 'contacts' ? `Dear ${firstName(to.name)},` : 'Hello,';

  const [gist = ''] = words.replace(/^(if|whether) /, '').split(/[.!?](?:\s|$)|\n/);
  const isHeadline = ['verbatim', 'news', 'topic', 'enclosure'].includes(frame);
  const isShort = gist.split(' ').length <= SUBJECT_MAX_WORDS && gist.length <= SUBJECT_MAX_CHARS;
  return {
    subject: gist && isHeadline && isShort ? capitalised(gist) : `A message from ${studio.name}`,
    body: [greeting, FRAMES[frame](words), `Best regards,\n${me.name}\n${studio.name}`].join(
      '\n\n',
    ),
  };
}
