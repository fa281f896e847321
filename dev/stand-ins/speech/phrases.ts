import { foldText } from '@domain/queries/search';

export const EXAMPLE_PHRASES = [
  'How many leads do I have?',
  'What is due this week?',
  'Tell me about (a client or project)',
];

const COMMON_REQUESTS = `
  how many [<kind>] <records> [do (i | we) have | are there] [<period>]
  | (list | show [me]) [all] [my | our | the] [<kind>] <records>
  | which <records> are <kind>
  | (what is | what's) (due <period> | overdue | our credit balance)
  | (what is | what's | what was) our (revenue | conversion rate) [<period>]
  | how many credits do (i | we) have
  | (and | what about) <period>
  | brief me | undo that | mark it done | what can you do`;

const NAMED_REQUESTS = `
  tell me about <name>
  | how is <name> going
  | (what is | what's) the (status of | progress of | next deadline for) <name>
  | mark <name> as (contacted | qualified | won | lost | done)
  | assign <name> to (me | <name>)`;

/** "Søren Kjær & Co" becomes "soren kjaer and co". Null for a name that letters alone do not spell. */
export function spokenName(name: string) {
  const folded = foldText(name).replaceAll('&', ' and ').replaceAll("'", '');
  return /\d/.test(folded) ? null : (folded.match(/[a-z]+/g)?.join(' ') ?? null);
}

/** A JSGF grammar of what the recogniser can hear. */
export function grammarFor(spokenNames: string[]) {
  const hasNames = spokenNames.length > 0;
  return `#JSGF V1.0;
grammar studio;
public <request> = ${COMMON_REQUESTS} ${hasNames ? `| ${NAMED_REQUESTS}` : ''};
<records> = leads | contacts | clients | deals | projects | deadlines | tasks | invoices;
<kind> = new | open | active | qualified | overdue | unpaid;
<period> = today | tomorrow | (this | next | last) (week | month | year);
${hasNames ? `<name> = ${spokenNames.join(' | ')};` : ''}
`;
}

/** The recogniser's bare words as a sentence, with each name spelt as its record has it. */
export function toSentence(words: string, namesBySpoken: Map<string, string>) {
  const longestFirst = [...namesBySpoken.keys()].sort((a, b) => b.length - a.length);
  const spelt = words.replace(
    new RegExp(`\\b(?:${[...longestFirst, 'i'].join('|')})\\b`, 'g'),
    (spoken) => namesBySpoken.get(spoken) ?? 'I',
  );
  const mark = /^(how|what|which|and)/.test(words) ? '?' : '';
  return spelt.charAt(0).toUpperCase() + spelt.slice(1) + mark;
}
