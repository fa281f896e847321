import type { projectsCalls } from '@domain/contracts/projects';
import type { Area } from '@server/handlers/area';
import { notifyOverdueDeadlines } from '@server/services/projects/notify-overdue';
import { removeReleasedFiles } from '@server/services/projects/remove-released-files';
import { forEachStudio } from '@server/services/studio/for-each-studio';

export const projectsArea: Area<typeof projectsCalls> = {
  calls: {},
  daily: [notifyOverdueDeadlines, removeReleasedFiles].map(forEachStudio),
};
