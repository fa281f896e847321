import { specOf } from '@domain/collections';
import { isSaying, type Pattern } from '@server/services/assistant/interpreter/meaning';
import { is, says } from '@server/services/assistant/interpreter/reading/term';
import { lastChange } from '@server/services/assistant/interpreter/scene';
import { takeTargets } from '@server/services/assistant/interpreter/slots/bulk';
import { changeOf, missingSubject } from '@server/services/assistant/interpreter/slots/subject';
import { PLACES, THINGS } from '@server/services/assistant/interpreter/vocabulary/asides';
import { RECORD_TYPES } from '@server/services/assistant/memory';

export const remove: Pattern = (clause, scene) => {
  if (!clause.orders('remove')) return undefined;
  const namesKind = clause.has(...RECORD_TYPES);
  const nameCount = clause.all('name').length;
  const subject = takeTargets(clause, scene, RECORD_TYPES);
  if (!subject) return missingSubject(clause);
  if (isSaying(subject)) return subject;

  const { type, ids, label, matches, term, care } = subject;
  const isWeak = matches.some(
    ({ fit, spelling }) =>
      spelling !== 'exact' ||
      (!namesKind && (fit === 'part' || (fit === 'start' && type === 'deadlines'))),
  );
  // "Remove the hold on X" and "remove Ann from X" take something off a record that is to stay.
  const isIndirect =
    (term && is(clause.before(term, 'article', type), 'preposition')) ||
    clause.has('status') ||
    (type !== 'deadlines' && matches.length > 0 && nameCount > matches.length);
  // "The Mill Lane list" is not Mill Lane.
  const next = term && clause.after(term, 'possessive');
  const isOfSomething =
    says(next, ...THINGS, ...PLACES) || (says(next, 'entry') && type === 'projects');
  // To take a record off "my list" may be to hand it over.
  const isOffOwnList = clause.terms.some(
    (one) => says(one, 'my') && says(clause.before(one), 'from', 'off'),
  );
  // "The spa's contact" is a person whom the message never names.
  const isByRelation = type === 'contacts' && term?.names?.every((name) => name.type !== type);
  // After a note or an edit, "delete that" may mean the note or the edit.
  const isOfDeed =
    nameCount === 0 &&
    !namesKind &&
    matches.length > 0 &&
    (!term ||
      says(clause.verb, 'scrap') ||
      (lastChange(scene)?.tool ?? 'createRecords') !== 'createRecords');
  const asksFirst =
    isOfDeed ||
    isByRelation ||
    isOfSomething ||
    (isOffOwnList && type !== 'deadlines' && !namesKind) ||
    care === 'confirm' ||
    isWeak ||
    isIndirect ||
    is(clause.verb, 'vague') ||
    clause.all('intent').some((one) => one.words.includes('need'));

  const summary = `delete ${matches.length === 1 ? `the ${specOf(type).noun} ` : ''}${label}`;
  return {
    ...changeOf(subject, summary, { tool: 'deleteRecords', input: { type, records: ids } }),
    care: asksFirst ? 'confirm' : care === 'bulk' ? care : 'implied',
  };
};
