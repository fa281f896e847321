import type { Conversation, Mention, Message } from '@domain/schemas/conversations';
import type { Member } from '@domain/schemas/studio';

type Mentioning = Pick<Message, 'text' | 'mentions'>;
type Piece = { text: string; mention?: Mention };

/** The text in order, cut into mentions and what lies between them. */
export function splitAtMentions({ text, mentions }: Mentioning): Piece[] {
  // Longest first, so that "@Mill House" is not taken for "@Mill".
  const candidates = [...mentions].sort((a, b) => b.label.length - a.label.length);
  const pieces: Piece[] = [];
  let start = 0;

  for (let at = text.indexOf('@'); at >= 0; at = text.indexOf('@', Math.max(at + 1, start))) {
    const mention = candidates.find(
      ({ label }) =>
        text.startsWith(label, at + 1) && !/[\p{L}\p{N}]/u.test(text.charAt(at + 1 + label.length)),
    );
    if (!mention) continue;
    pieces.push({ text: text.slice(start, at) }, { text: `@${mention.label}`, mention });
    start = at + 1 + mention.label.length;
  }
  return [...pieces, { text: text.slice(start) }].filter((piece) => piece.text !== '');
}

/** The mentions that are still in the text, once each. */
export function mentionsIn(draft: Mentioning) {
  return [...new Set(splitAtMentions(draft).flatMap(({ mention }) => mention ?? []))];
}

/** Sorts the mentioned colleagues by what the mention does for them. */
export function sortMentioned(
  { participantIds, ownersOnly }: Pick<Conversation, 'participantIds' | 'ownersOnly'>,
  { mentions, authorId }: Pick<Message, 'mentions' | 'authorId'>,
  members: readonly Member[],
) {
  const mentioned = members.filter(
    ({ id, active }) =>
      active &&
      id !== authorId &&
      mentions.some((mention) => mention.type === 'member' && mention.id === id),
  );
  const told = mentioned.filter(({ role }) => !ownersOnly || role === 'owner');
  return {
    told,
    joining: told.filter(({ id }) => !participantIds.includes(id)),
    refused: mentioned.filter((member) => !told.includes(member)),
  };
}

const PERSON = '\uFFFC';
const PEOPLE = new RegExp(`${PERSON}(?:(?:,| and| or| &)? ${PERSON})*`, 'g');
const SPOKEN_ABOUT = new RegExp(
  `${PERSON}['’]s|${PERSON} (?:own|owns|has|logged)\\b|` +
    '\\b(?:to|for|by|from|of|with|about|is|was|are|does|did|has|assign|give|hand|make|add|email)' +
    ` ${PERSON}`,
  'gi',
);

/** "@Milo can you look?" is for Milo. "Assign it to @Milo" only names him, and is for the assistant. */
export function isAddressedToColleague(message: Mentioning & Pick<Message, 'authorId'>) {
  return splitAtMentions(message)
    .map(({ text, mention }) =>
      mention?.type === 'member' && mention.id !== message.authorId
        ? PERSON
        : text.replaceAll(PERSON, ''),
    )
    .join('')
    .replace(/\s+/g, ' ')
    .replace(PEOPLE, PERSON)
    .replace(SPOKEN_ABOUT, '')
    .includes(PERSON);
}

/** Where an edit typed an "@" at the start of a word, as it is not in an email address. Else null. */
export function typedMentionStart(before: string, after: string) {
  if (after.length !== before.length + 1) return null;
  let at = 0;
  while (before[at] === after[at]) at += 1;
  return after[at] === '@' && /^[\s(]?$/.test(after.charAt(at - 1)) ? at : null;
}
