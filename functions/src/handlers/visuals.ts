import type { visualsCalls } from '@domain/contracts/visuals';
import type { Area } from '@server/handlers/area';
import { submitJob } from '@server/services/visuals/submit-job';

export const visualsArea: Area<typeof visualsCalls> = { calls: { submitJob } };
