import type { Clause } from '@server/services/assistant/interpreter/clause';
import { isSaying } from '@server/services/assistant/interpreter/meaning';
import { phaseRefId } from '@server/services/assistant/interpreter/reading/name-index';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import { namesOf } from '@server/services/assistant/interpreter/slots/links';
import { takeSubject } from '@server/services/assistant/interpreter/slots/subject';

export function phasesOf({ projects }: Scene, refIds: string[]) {
  return projects.flatMap((project) =>
    project.phases.flatMap((phase) =>
      refIds.includes(phaseRefId(project.id, phase.id)) ? [{ project, phase }] : [],
    ),
  );
}

/** The one project that time or an invoice is for, and its phase if that is named. */
export function takeWork(clause: Clause, scene: Scene) {
  const namesPhase = namesOf(clause, 'phases').length > 0;
  const subject =
    (namesPhase ? takeSubject(clause, scene, ['phases']) : undefined) ??
    takeSubject(clause, scene, ['projects']);
  if (!subject || isSaying(subject)) return subject;

  const [id = ''] = subject.ids;
  const [found] = phasesOf(scene, [id]);
  const care = subject.ids.length > 1 ? 'confirm' : subject.care;
  return {
    subject: { ...subject, care },
    project: found?.project.id ?? id,
    phase: found?.phase.id,
  };
}
