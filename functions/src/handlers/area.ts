import type { z } from 'zod';

import type { CallContract } from '@domain/contracts/define-call';
import type { Ports } from '@server/ports/ports';
import type { StudioContext, UserContext } from '@server/services/studio/context';

export type Chore = (ports: Ports) => Promise<void>;

type Background = {
  /** Firestore triggers, by the name that each deploys under. */
  triggers?: (ports: Ports) => Record<string, unknown>;
  /** Run every five minutes. */
  sweeps?: Chore[];
  daily?: Chore[];
};

/** What one area of the product adds to the server. */
export type Area<Calls extends Record<string, CallContract>> = Background & {
  calls: {
    [N in keyof Calls]: (
      context: Calls[N]['access'] extends 'user' ? UserContext : StudioContext,
      input: z.output<Calls[N]['input']>,
    ) => Promise<Calls[N]['output']>;
  };
};

export type AnyArea = Background & {
  calls?: Record<string, (context: never, input: never) => Promise<unknown>>;
};
