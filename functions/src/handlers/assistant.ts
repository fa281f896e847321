import type { assistantCalls } from '@domain/contracts/assistant';
import type { Area } from '@server/handlers/area';

export const assistantArea: Area<typeof assistantCalls> = { calls: {} };
