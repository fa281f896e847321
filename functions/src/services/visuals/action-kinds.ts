import type { visualsActions } from '@domain/contracts/visuals';
import type { ActionKinds } from '@server/services/actions/kind';

export const visualsKinds: ActionKinds<typeof visualsActions> = {};
