import type { Clause } from '@server/services/assistant/interpreter/clause';
import { askForMore, isSaying, type Pattern } from '@server/services/assistant/interpreter/meaning';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import { takeTargets } from '@server/services/assistant/interpreter/slots/bulk';
import { namesOf, takeLink } from '@server/services/assistant/interpreter/slots/links';
import { changeOf, missingSubject } from '@server/services/assistant/interpreter/slots/subject';
import { RECORD_TYPES } from '@server/services/assistant/memory';

/** Who gets it, as against whose it is: "give *Milo's* leads to *me*". */
function findReceiver(clause: Clause) {
  const people = [...namesOf(clause, 'members'), ...clause.all('me')].filter(
    (term) => !is(clause.after(term), 'possessive') && !says(clause.before(term), 'from', 'off'),
  );
  return people.find((term) => says(clause.before(term), 'to')) ?? people[0];
}

/** "Milo goes to Mill Lane", as against "Mill Lane goes to Milo". */
function isOuting(clause: Clause, person: Term) {
  const [verb, next] = clause.following(person);
  return says(verb, 'goes to') || (says(verb, 'runs') && is(next, 'preposition', 'particle'));
}

export const assign: Pattern = (clause, scene) => {
  const receiver = findReceiver(clause);
  // "Pass me the report" asks to see it.
  if (
    says(clause.verb, 'hand', 'pass') &&
    receiver &&
    says(receiver, 'me') &&
    clause.before(receiver) === clause.verb
  )
    return undefined;
  const movesToPerson =
    receiver && says(clause.before(receiver), 'to') && says(clause.verb, 'move', 'switch');
  const namesOwner =
    receiver &&
    clause.has('owner') &&
    !isOuting(clause, receiver) &&
    (clause.mood === 'statement' || is(clause.verb, 'set') || says(clause.verb, 'let'));
  const putsOn = receiver && says(clause.verb, 'put') && says(clause.after(receiver), 'on');
  if (!is(clause.verb, 'assign') && !movesToPerson && !namesOwner && !putsOn) return undefined;
  clause.use(clause.verb, receiver);
  clause.takeAll('owner');

  const isMe = is(receiver, 'me') || (!receiver && says(clause.verb, 'take over'));
  const owner = isMe ? scene.me : takeLink(clause, scene, 'members', receiver);
  if (isSaying(owner)) return owner;

  const subject = takeTargets(clause, scene, RECORD_TYPES);
  if (!subject) return clause.verb && missingSubject(clause);
  if (isSaying(subject)) return subject;
  if (!owner) {
    const team = scene.members.filter(({ active }) => active).map(({ name }) => `To ${name}`);
    return askForMore('Who in the studio should have it?', team);
  }

  clause.use(namesOf(clause, 'members').find((term) => says(clause.before(term), 'from')));
  const input = { type: subject.type, records: subject.ids, owner: owner.id };
  return changeOf(subject, `hand ${subject.label} to ${owner.name}`, {
    tool: 'assignRecords',
    input,
  });
};
