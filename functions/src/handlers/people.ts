import type { peopleCalls } from '@domain/contracts/people';
import type { Area } from '@server/handlers/area';

export const peopleArea: Area<typeof peopleCalls> = { calls: {} };
