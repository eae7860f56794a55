import type { Unsubscribe } from './system';

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** Zero shows it at once. */
  delaySeconds: number;
}

export interface LocalNotifications {
  /** A refusal blocks nothing, so there is no result. */
  requestPermission(channelName: string): Promise<void>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Delivers the id of the notification that launched the app, if any, and then of each tapped one. */
  onTap(listener: (id: string) => void): Unsubscribe;
}
