import type { financeCalls } from '@domain/contracts/finance';
import type { Area } from '@server/handlers/area';

export const financeArea: Area<typeof financeCalls> = { calls: {} };
