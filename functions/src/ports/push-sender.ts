import type { StudioNotification } from '@domain/schemas/notification';

export type PushSender = {
  send(tokens: string[], notification: StudioNotification): Promise<void>;
};
