import { takeFormer, takeTimeOfNews } from '@server/services/assistant/interpreter/changes/edit';
import { takeDirection } from '@server/services/assistant/interpreter/changes/edit-value';
import { askForMore, isSaying, type Pattern } from '@server/services/assistant/interpreter/meaning';
import { is } from '@server/services/assistant/interpreter/reading/term';
import { namesOf } from '@server/services/assistant/interpreter/slots/links';
import {
  changeOf,
  missingSubject,
  takeSubject,
} from '@server/services/assistant/interpreter/slots/subject';
import { phasesOf } from '@server/services/assistant/interpreter/slots/work';
import { eitherOf, escapeMarkdown } from '@server/services/assistant/wording/markdown';

const askWhichPhase: Pattern = (clause, scene) => {
  const subject = takeSubject(clause, scene, ['projects']);
  if (!subject || isSaying(subject)) return subject ?? (clause.verb && missingSubject(clause));

  const names =
    scene.projects.find(({ id }) => id === subject.ids[0])?.phases.map(({ name }) => name) ?? [];
  const options = eitherOf(names.map(escapeMarkdown));
  return askForMore(
    `A project’s progress is the mean of its phases. ${options ? `Which do you mean: ${options}?` : 'This one has none yet.'}`,
    names,
  );
};

export const setPhase: Pattern = (clause, scene) => {
  if (!clause.orders('set', 'setState', 'shift') && clause.mood === 'order') return undefined;

  takeFormer(clause, 'percent', 'number');
  const named = namesOf(clause, 'phases');
  const number =
    clause.take('percent') ??
    (named.length > 0 && !clause.has('money') ? clause.take('number') : undefined);
  const isFinished = clause.takeAll('done') || is(clause.verb, 'done');
  // "Planning is done" may as well be about a deadline called "Planning submission".
  const mayBeDeadline = named.some(({ names }) => names?.some(({ type }) => type === 'deadlines'));
  const namesKind = clause.has('phases');
  if (!number && !(isFinished && (named.length > 0 || namesKind))) return undefined;

  const direction = number ? takeDirection(clause, number) : 0;
  const subject = takeSubject(clause, scene, ['phases']);
  if (!subject) return number && askWhichPhase(clause, scene);
  if (isSaying(subject)) return subject;
  clause.takeAll('projects');
  takeTimeOfNews(clause, scene);

  const calls = phasesOf(scene, subject.ids).map(({ project, phase }) => {
    const given = number?.number ?? 100;
    const percent = direction ? phase.percent + direction * given : given;
    return { tool: 'setPhase' as const, input: { project: project.id, phase: phase.id, percent } };
  });
  const change = changeOf(
    subject,
    `set the phase ${subject.label} to ${calls[0]?.input.percent}%`,
    ...calls,
  );
  return !number && !namesKind && mayBeDeadline ? { ...change, care: 'confirm' } : change;
};
