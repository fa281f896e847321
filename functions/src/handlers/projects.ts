import type { AnyArea } from '@server/handlers/area';
import { notifyOverdueDeadlines } from '@server/services/projects/notify-overdue';
import { removeReleasedFiles } from '@server/services/projects/remove-released-files';
import { forEachStudio } from '@server/services/studio/for-each-studio';

export const projectsArea: AnyArea = {
  daily: [notifyOverdueDeadlines, removeReleasedFiles].map(forEachStudio),
};
