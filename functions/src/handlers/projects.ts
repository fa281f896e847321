import type { projectsCalls } from '@domain/contracts/projects';
import type { Area } from '@server/handlers/area';

export const projectsArea: Area<typeof projectsCalls> = { calls: {} };
