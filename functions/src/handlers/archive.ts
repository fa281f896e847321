import type { archiveCalls } from '@domain/contracts/archive';
import type { Area } from '@server/handlers/area';

export const archiveArea: Area<typeof archiveCalls> = { calls: {} };
