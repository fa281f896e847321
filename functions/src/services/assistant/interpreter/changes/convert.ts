import { isSaying, type Pattern } from '@server/services/assistant/interpreter/meaning';
import { says } from '@server/services/assistant/interpreter/reading/term';
import { takeAmount } from '@server/services/assistant/interpreter/slots/amount';
import { takeTargets } from '@server/services/assistant/interpreter/slots/bulk';
import { changeOf, missingSubject } from '@server/services/assistant/interpreter/slots/subject';

export const convert: Pattern = (clause, scene) => {
  if (!clause.orders('convert')) return undefined;
  if (!clause.takeAll('contacts', 'deals') && says(clause.verb, 'turn')) return undefined;

  const value = takeAmount(
    clause,
    scene.studio.currency,
    clause.find(clause.takeAll('value') ? 'number' : 'money'),
  );
  const subject = takeTargets(clause, scene, ['leads']) ?? missingSubject(clause);
  if (isSaying(subject)) return subject;

  return changeOf(subject, `convert ${subject.label} into a contact and a deal`, {
    tool: 'convertLeads',
    input: { records: subject.ids, value },
  });
};
