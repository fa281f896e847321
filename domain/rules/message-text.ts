import {
  AUTO_TITLE_MAX_CHARS,
  PREVIEW_MAX_CHARS,
  SPOKEN_MAX_CHARS,
} from '@domain/limits/conversations';
import type { Message } from '@domain/schemas/conversations';

type Content = Pick<Message, 'text' | 'attachments'>;

/** A reply's words without their markdown, one block a line. */
export function plainText(markdown: string) {
  return markdown
    .replace(/!?\[((?:\\.|[^[\]\\])*)\]\([^()]*\)/g, '$1')
    .split('\n')
    .map((line) => line.trim().replace(/^(?:#{1,6}|[-*+>]) +/, ''))
    .filter((line) => !/^[-|:`~ ]*$/.test(line))
    .join('\n')
    .replace(/\\([^\p{L}\p{N}\s])|[*`]|~~/gu, '$1');
}

/** One line of at most `maxChars`, cut between words where there are any. */
function shorten(text: string, maxChars: number) {
  const line = text.replace(/\s+/g, ' ').trim();
  if (line.length <= maxChars) return line;

  const lastSpace = line.lastIndexOf(' ', maxChars - 1);
  const kept = line.slice(0, lastSpace > maxChars / 2 ? lastSpace : maxChars - 1);
  // The cut may have split an emoji's two halves.
  return `${kept.replace(/[\uD800-\uDBFF]$/, '')}…`;
}

function wordsOf({ text, attachments }: Content) {
  return text.trim() || attachments.map(({ name }) => name).join(', ');
}

export function previewOf(message: Content & Pick<Message, 'role'>) {
  const words = message.role === 'assistant' ? plainText(message.text) : wordsOf(message);
  return shorten(words, PREVIEW_MAX_CHARS);
}

/** A conversation's title, from its first message. */
export function titleFrom(message: Content) {
  const title = shorten(wordsOf(message).replace(/(^|\s)@(?=\S)/g, '$1'), AUTO_TITLE_MAX_CHARS);
  return title.charAt(0).toUpperCase() + title.slice(1) || 'Conversation';
}

/** What the speech engine reads. Each line ends a sentence, so that a list has pauses. */
export function spokenText(markdown: string) {
  const sentences = plainText(markdown)
    .replace(/ [·|] /g, ', ')
    .replace(/([^.!?:,;\n])$/gm, '$1.');
  const spoken = shorten(sentences, SPOKEN_MAX_CHARS);
  return sentences.length > SPOKEN_MAX_CHARS ? `${spoken} The rest is on your screen.` : spoken;
}

/** The start of a reply, to the end of a word, with no half-written link or bold showing its marks. */
export function revealedPart(markdown: string, length: number) {
  const wordEnd = length + markdown.slice(length).search(/\s|$/);
  const part = markdown
    .slice(0, wordEnd)
    .replace(/\[([^[\]\n]*)(?:\](?:\([^()\s]*)?)?$/, '$1')
    .trimEnd();
  const isInBold = part.split('**').length % 2 === 0;
  if (!isInBold) return part;
  return part.endsWith('**') ? part.slice(0, -2) : `${part}**`;
}
