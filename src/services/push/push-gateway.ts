import type { StudioNotification } from '@domain/schemas/notification';

export type PushNotification = Pick<StudioNotification, 'id' | 'title' | 'body' | 'targetPath'>;

export type PushGateway = {
  /** Asks for permission. Null where it is refused. */
  register(): Promise<string | null>;
  /** Makes this device's token useless, if it has one. It may fail offline, and is then called again. */
  unregister(): Promise<void>;
  /** Tells of a notification that arrives or is tapped. Returns the function that stops it. */
  onReceive(
    handler: (notification: PushNotification, event: 'arrived' | 'tapped') => void,
  ): () => void;
  display(notification: PushNotification): Promise<void>;
};
