import type { z } from 'zod';

import { archiveCalls } from '@domain/contracts/archive';
import { assistantCalls } from '@domain/contracts/assistant';
import { conversationsCalls } from '@domain/contracts/conversations';
import { coreCalls } from '@domain/contracts/core';
import { crmCalls } from '@domain/contracts/crm';
import { financeCalls } from '@domain/contracts/finance';
import { marketingCalls } from '@domain/contracts/marketing';
import { peopleCalls } from '@domain/contracts/people';
import { visualsCalls } from '@domain/contracts/visuals';

/** Every call. All of them go through the one `api` function, so that one instance stays warm. */
export const CALLS = {
  ...coreCalls,
  ...assistantCalls,
  ...conversationsCalls,
  ...crmCalls,
  ...financeCalls,
  ...marketingCalls,
  ...peopleCalls,
  ...visualsCalls,
  ...archiveCalls,
};

export type CallName = keyof typeof CALLS;
export type CallInput<N extends CallName> = z.input<(typeof CALLS)[N]['input']>;
export type CallOutput<N extends CallName> = (typeof CALLS)[N]['output'];
