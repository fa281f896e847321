import type { projectsActions } from '@domain/contracts/projects';
import type { ActionKinds } from '@server/services/actions/kind';

export const projectsKinds: ActionKinds<typeof projectsActions> = {};
