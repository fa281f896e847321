import { firstName } from '@domain/rules/words';
import { JOB_KINDS } from '@domain/schemas/visuals';
import type { Clause } from '@server/services/assistant/interpreter/clause';
import { type Pattern, query, say } from '@server/services/assistant/interpreter/meaning';
import { is, says } from '@server/services/assistant/interpreter/reading/term';
import { RECORD_TYPES } from '@server/services/assistant/memory';
import { escapeMarkdown } from '@server/services/assistant/wording/markdown';

export const EXAMPLES = ['Brief me', 'What is due this week?', 'How much is in the pipeline?'];

const ABILITIES = `I know your studio’s records, and I can change them for you.

- **Ask** about leads, contacts, deals, projects and deadlines.
- **Tell me** what has happened, or what to add, change, hand over or delete.
- **Have me** set a phase, add a note, log time or file an attachment.
- **Have me draft** an email, an image or a render. Those wait for approval.
- **Studio owners** can also ask about invoices, fees and KPIs.

Say “undo that” to take a change back.`;

export const smallTalk: Pattern = (clause, { me }) => {
  const verb = clause.find('create', 'set', 'remove', 'assign', 'convert', 'rename', 'undo');
  const asksHow =
    verb &&
    is(clause.before(verb), 'we') &&
    clause.terms.some((term) => says(term, 'how', 'can')) &&
    !clause.has('name');
  if (asksHow || (clause.has('help') && !clause.has('name', ...RECORD_TYPES))) {
    clause.takeAll('help');
    return say(ABILITIES, EXAMPLES);
  }

  if (clause.leftovers().length > 0) return undefined;
  if (clause.has('thanks')) return say('You are welcome.');
  if (!clause.has('greeting')) return undefined;
  return say(`Hello, ${escapeMarkdown(firstName(me.name))}. What can I do for you?`, EXAMPLES);
};

function takeTopic(clause: Clause) {
  const asksBalance = clause.has('credits') && clause.has('open', 'have');
  if (asksBalance) clause.takeAll(...JOB_KINDS);
  if (clause.has(...JOB_KINDS) && clause.has('cost', 'credits', 'total')) {
    clause.takeAll(...JOB_KINDS, 'cost', 'credits');
    return 'prices';
  }
  if (clause.takeAll('credits')) return 'credits';
  if (clause.takeAll('approvals')) return 'approvals';
  if (clause.has(...RECORD_TYPES)) return undefined;
  if (clause.takeAll('team')) return 'team';

  const day = clause.terms.find((term) => says(term, 'date', 'day'));
  if (
    !day ||
    !clause.leftovers().every((term) => term === day || is(term, 'wh', 'it') || says(term, 'today'))
  )
    return undefined;
  clause.use(...clause.terms);
  return 'date';
}

export const studio: Pattern = (clause) => {
  const topic = clause.has('name') ? undefined : takeTopic(clause);
  clause.takeAll('open');
  return topic && query({ tool: 'describeStudio', input: { topic } });
};

export const brief: Pattern = (clause, { today }) => {
  const when = clause.find('when')?.when?.ahead;
  const isOfToday = when?.from === today && when.to === today;
  const isNarrower = clause.has('name', 'due', 'overdue', ...RECORD_TYPES) || (when && !isOfToday);
  if (isNarrower || !(clause.has('brief') || (isOfToday && !clause.has('unknown', 'done'))))
    return undefined;

  clause.takeAll('brief', 'when', 'agenda');
  return query({ tool: 'briefMe', input: {} });
};
