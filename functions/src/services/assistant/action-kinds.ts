import type { assistantActions } from '@domain/contracts/assistant';
import type { ActionKinds } from '@server/services/actions/kind';

export const assistantKinds: ActionKinds<typeof assistantActions> = {};
