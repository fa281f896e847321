import type { z } from 'zod';

import { assistantActions } from '@domain/contracts/assistant';
import { coreActions } from '@domain/contracts/core';
import { crmActions } from '@domain/contracts/crm';
import { financeActions } from '@domain/contracts/finance';
import { visualsActions } from '@domain/contracts/visuals';

/** The payload of every kind of action. */
export const ACTION_PAYLOADS = {
  ...coreActions,
  ...assistantActions,
  ...crmActions,
  ...financeActions,
  ...visualsActions,
};

export type ActionKindName = keyof typeof ACTION_PAYLOADS;
export type ActionPayload<K extends ActionKindName> = z.input<(typeof ACTION_PAYLOADS)[K]>;
