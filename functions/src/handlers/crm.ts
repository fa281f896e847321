import type { crmCalls } from '@domain/contracts/crm';
import type { Area } from '@server/handlers/area';

export const crmArea: Area<typeof crmCalls> = { calls: {} };
