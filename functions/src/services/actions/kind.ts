import type { Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import type { CollectionName } from '@domain/collections';
import type { Action, Change, MailPreview, PreviewRow } from '@domain/schemas/action';
import type { MailAttachment } from '@server/ports/mail';
import type { StudioContext } from '@server/services/studio/context';

/** `me` is the requester. Ids of new records derive from `actionId`, so that a plan repeats exactly. */
export type PlanContext = StudioContext & { transaction: Transaction; actionId: string };

export type Plan = {
  /** An order, as a card's headline: "Add lead Canal Loft". */
  title: string;
  target: { collection: CollectionName; id: string };
  /** Written, checked for ownership, worded for the card and undone by the registry. */
  changes?: Change[];
  /** The card's rows, in place of those worded from `changes`. */
  preview?: PreviewRow[];
  /** Writes that Undo does not take back. Runs once, in the action's transaction. */
  commit?: () => void;
  /** Sent once, after the approval is stored. */
  mail?: MailPreview & { loadAttachments?: () => Promise<MailAttachment[]> };
};

export type ActionKind<Payload> = {
  external: boolean;
  reversible: boolean;
  /** `finance` also hides the action from everyone but studio owners. */
  askers: 'members' | 'studioOwners' | 'finance';
  /**
   * Works out what would happen, and writes nothing. It runs at the request and again at the
   * approval, which is refused as stale if the two differ.
   */
  plan(context: PlanContext, payload: Payload): Promise<Plan>;
  /** Throws a refusal where even "Undo anyway" must not run. */
  guardUndo?(context: PlanContext, action: Action): Promise<void>;
};

export type ActionKinds<Payloads extends Record<string, z.ZodType>> = {
  [K in keyof Payloads]: ActionKind<z.output<Payloads[K]>>;
};
