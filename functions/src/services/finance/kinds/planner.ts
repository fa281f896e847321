import type { financeActions } from '@domain/contracts/finance';
import type { ActionKinds } from '@server/services/actions/kind';

export type FinanceKinds = ActionKinds<typeof financeActions>;

/** The `plan` of one kind. */
export type Planner<K extends keyof FinanceKinds> = FinanceKinds[K]['plan'];
