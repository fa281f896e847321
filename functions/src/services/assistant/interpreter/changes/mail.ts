import {
  composeMail,
  type Frame,
} from '@server/services/assistant/interpreter/changes/compose-mail';
import type { Clause } from '@server/services/assistant/interpreter/clause';
import {
  askForMore,
  askForText,
  isSaying,
  type Pattern,
  say,
} from '@server/services/assistant/interpreter/meaning';
import { namedBy } from '@server/services/assistant/interpreter/reading/name-index';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import { type Scene } from '@server/services/assistant/interpreter/scene';
import { bestOf } from '@server/services/assistant/interpreter/slots/candidates';
import { restAfter, takeText } from '@server/services/assistant/interpreter/slots/free-text';
import { namesOf, takeLink } from '@server/services/assistant/interpreter/slots/links';
import {
  changeOf,
  missingSubject,
  takeSubject,
  toSubject,
} from '@server/services/assistant/interpreter/slots/subject';

const SHORT_NAME_CHARS = 4;
const WHOM = '(?: (?:her|him|them))?';
const LEAD_IN = '^(?:(?:and|to) )?';
/** The words between the recipient and the message, and what they make of it. */
const OPENERS: [RegExp, Frame][] = [
  [
    new RegExp(
      `${LEAD_IN}(?:say(?:ing)?|tell(?:ing)?${WHOM}|let(?:ting)?${WHOM} know|know)(?: that)?:? (?!about )|^that `,
      'i',
    ),
    'news',
  ],
  [new RegExp(`${LEAD_IN}(?:ask|remind)(?:ing)?${WHOM} to `, 'i'), 'request'],
  [new RegExp(`${LEAD_IN}ask(?:ing)?${WHOM} (?=if |wh|how )`, 'i'), 'question'],
  [new RegExp(`${LEAD_IN}thank(?:ing)?${WHOM} `, 'i'), 'thanks'],
  [
    new RegExp(`^(?:know |(?:ask|remind)ing${WHOM} )?(?:about|regarding|re|for|with):? `, 'i'),
    'topic',
  ],
  [/^(?:and|to) /i, 'purpose'],
];

function readMessage(clause: Clause, run: Term[]): { frame: Frame; words: string } {
  const quote = run.find((term) => is(term, 'quote'));
  const text = takeText(clause, run).replace(/\bby e-?mail (?=that )/i, '');
  if (quote && quote === run.at(-1) && run.length <= 4)
    return { frame: 'verbatim', words: quote.text };

  const said =
    says(clause.verb, 'ask', 'remind', 'thank') && /^(to|if|wh\w+|how|for) /i.test(text)
      ? `${clause.verb?.words} ${text}`
      : text;
  const [opener, frame = 'news'] = OPENERS.find(([pattern]) => pattern.test(said)) ?? [];
  return opener
    ? { frame, words: said.replace(opener, '') }
    : { frame: said === text ? frame : 'purpose', words: said };
}

/** The last term of "Ann", "Ann and Bob" or "the Mill Lane client". */
function recipientEnd(clause: Clause) {
  const isPerson = (term: Term) => bestOf(term.names, ['contacts', 'leads', 'members']).length > 0;
  const terms = clause.following(clause.verb as Term);
  const opener = terms.findIndex(
    (term) => says(term, 'that', 'saying', 'about') || is(term, 'colon'),
  );
  const front = opener > 0 ? terms.slice(0, opener) : terms;

  let end =
    front.find(
      (term) =>
        says(clause.before(term), 'to') &&
        isPerson(term) &&
        is(clause.verb, 'send', 'mail') &&
        !front.some(
          (other) =>
            other.start < term.start &&
            isPerson(other) &&
            !namesOf(clause, 'documents').includes(other),
        ),
    ) ??
    front.find((term) =>
      is(term, 'name', 'it', 'them', 'unknown', 'emailValue', 'all', 'contacts', 'leads'),
    );
  for (let next = end; next;) {
    end = next;
    const joint = clause.after(end);
    const isJoined =
      is(joint, 'and', 'possessive') || (is(end, 'contacts') && is(joint, 'preposition'));
    next = joint && isJoined ? clause.after(joint, 'article') : joint;
    const goesOn =
      is(next, 'contacts', 'leads') ||
      (is(next, 'name') && (isJoined || !is(end, 'name'))) ||
      (next === joint && next?.isProper && is(next, 'unknown') && !is(next, 'quote'));
    if (!goesOn) break;
  }
  return end;
}

function takeByAddress(clause: Clause, scene: Scene) {
  const address = clause.take('emailValue')?.text.toLowerCase();
  if (!address) return undefined;

  for (const type of ['contacts', 'leads'] as const) {
    const person = scene[type].find(({ email }) => email === address);
    if (person) return toSubject(type, namedBy(scene, { type, id: person.id }));
  }
  return say('No contact or lead has that address. Add one, and I can email them.');
}

export const mail: Pattern = (clause, scene) => {
  const [document] = clause
    .all('name')
    .filter(
      (term) =>
        bestOf(term.names, ['documents']).length > 0 &&
        !namesOf(clause, 'contacts').includes(term) &&
        !namesOf(clause, 'projects').includes(term),
    );
  const isSending = is(clause.verb, 'send') && (clause.has('letter') || document !== undefined);
  if (!is(clause.verb, 'mail', 'tell') && !isSending) return undefined;
  if (says(clause.verb, 'let') && is(clause.after(clause.verb as Term), 'me')) return undefined;
  clause.use(clause.verb);

  const end = recipientEnd(clause);
  if (says(clause.verb, 'contact') && !is(clause.after(clause.verb as Term), 'name'))
    return undefined;
  if (!end) return askForMore('Whom should I email?');
  const letter = clause.after(end, 'article', 'filler');
  const from = is(letter, 'letter')
    ? (clause.following(end).findLast((term, at) => at < 4 && is(term, 'letter')) ?? end)
    : end;
  clause.use(...clause.all('letter').filter(({ start }) => start <= from.start));

  const heading = clause.all('quote').find((term) => says(clause.before(term, 'colon'), 'subject'));
  if (heading) clause.use(...clause.following(from).filter(({ start }) => start <= heading.start));
  const rest = restAfter(clause, heading ?? from);
  const mentionsAttaching = rest.some((term) => /^(attach|enclos)/.test(term.words));
  const isEnclosed =
    document &&
    (mentionsAttaching || (rest.indexOf(document) <= 1 && !says(rest[0], 'that', 'about')));
  const enclosed = isEnclosed ? takeLink(clause, scene, 'documents', document) : undefined;
  if (isSaying(enclosed)) return enclosed;
  if (enclosed) clause.takeAll('documents');

  // "Email her tomorrow" and "email her if it rains" do not say what to write, but when.
  const message = readMessage(
    clause,
    is(rest[0], 'when', 'hedge') || (is(rest[0], 'condition') && !says(clause.verb, 'ask'))
      ? []
      : rest,
  );
  if (namesOf(clause, 'members').length > 0 && namesOf(clause, 'contacts').length === 0)
    return say('I email contacts and leads. To reach a colleague, mention them here with @.');

  const subject =
    takeByAddress(clause, scene) ??
    takeSubject(clause, scene, ['contacts', 'leads']) ??
    missingSubject(clause);
  if (isSaying(subject)) return subject;
  const isOnlyEnclosure = enclosed && rest.length <= 3;
  if (!message.words && clause.terms.some((term) => term.words.startsWith('follow up')))
    Object.assign(message, { frame: 'purpose', words: 'follow up on our last conversation' });
  // A bare "contact June Carver" looks her up.
  if (!message.words && !enclosed)
    return says(clause.verb, 'contact') ? undefined : askForText('What should the email say?');

  const { frame, words } = isOnlyEnclosure
    ? { frame: 'enclosure' as const, words: enclosed.name }
    : message;
  const calls = subject.matches.map((to) => ({
    tool: 'sendEmail' as const,
    input: {
      type: subject.type,
      record: to.id,
      documents: enclosed && [enclosed.id],
      ...composeMail(scene, to, frame, words),
      ...(heading && { subject: heading.text }),
    },
  }));
  // The card names the recipient and waits, so a slip in a longer name needs no question as well.
  const care =
    subject.care === 'confirm' &&
    subject.matches.every(({ fit }) => fit !== 'whole') &&
    (subject.term?.text.length ?? 0) > SHORT_NAME_CHARS
      ? 'implied'
      : subject.care;
  return changeOf({ ...subject, care }, `draft an email to ${subject.label}`, ...calls);
};
