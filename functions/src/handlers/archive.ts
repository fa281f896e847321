import type { archiveCalls } from '@domain/contracts/archive';
import type { Area } from '@server/handlers/area';
import { readArchivePage } from '@server/services/archive/read-archive-page';

export const archiveArea: Area<typeof archiveCalls> = { calls: { readArchivePage } };
