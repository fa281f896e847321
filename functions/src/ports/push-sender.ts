import type { StudioNotification } from '@domain/schemas/notification';

export type PushSender = {
  /** `tokens` come from `PushGateway.register`. A notification may be passed twice, with the same id. */
  send(tokens: string[], notification: StudioNotification): Promise<void>;
};
