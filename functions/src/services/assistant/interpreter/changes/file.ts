import { askForMore, isSaying, type Pattern } from '@server/services/assistant/interpreter/meaning';
import { is, says } from '@server/services/assistant/interpreter/reading/term';
import {
  changeOf,
  missingSubject,
  takeSubject,
} from '@server/services/assistant/interpreter/slots/subject';

/** "File this under Mill Lane", "add these photos to that project". */
export const file: Pattern = (clause, scene) => {
  const object = clause.verb && clause.after(clause.verb, 'article', 'all', 'my');
  const isFiling = says(clause.verb, 'file', 'attach', 'upload') || scene.hasAttachments;
  const isOfFiles = is(object, 'it', 'them', 'documents', 'photo') || says(object, 'under');
  if (!isFiling || !isOfFiles || !clause.orders('file')) return undefined;
  clause.use(object, clause.find('all'));
  clause.takeAll('documents', 'photo');

  // "This drawing" is the attachment too, whatever it is called.
  const noun = object && is(object, 'it', 'them') ? clause.after(object) : undefined;
  if (noun && is(noun, 'unknown', 'name') && is(clause.after(noun), 'preposition'))
    clause.use(noun);

  const subject = takeSubject(clause, scene, ['projects']);
  if (!subject)
    return clause.has('unknown') ? missingSubject(clause) : askForMore('Under which project?');
  if (isSaying(subject)) return subject;

  const calls = subject.ids.map((project) => ({
    tool: 'fileAttachments' as const,
    input: { project },
  }));
  return changeOf(subject, `file that under ${subject.label}`, ...calls);
};
