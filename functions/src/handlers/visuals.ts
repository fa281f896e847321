import type { visualsCalls } from '@domain/contracts/visuals';
import type { Area } from '@server/handlers/area';

export const visualsArea: Area<typeof visualsCalls> = { calls: {} };
