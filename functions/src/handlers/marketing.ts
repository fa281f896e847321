import type { marketingCalls } from '@domain/contracts/marketing';
import type { Area } from '@server/handlers/area';

export const marketingArea: Area<typeof marketingCalls> = { calls: {} };
