import type { financeActions } from '@domain/contracts/finance';
import type { ActionKinds } from '@server/services/actions/kind';

export const financeKinds: ActionKinds<typeof financeActions> = {};
