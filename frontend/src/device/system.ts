import type { EventBatch } from '@hubmile/core/analytics/events';

export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

export interface DeviceInfo {
  getDescription(): EventBatch['device'];
  /** The phone's language, such as `es`. */
  getLanguageCode(): string | null;
}

export interface AppLifecycle {
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Links {
  /** Delivers the link that launched the app, if any, and then each incoming link. */
  onLink(listener: (url: string) => void): Unsubscribe;
  openSettings(page: 'app' | 'location'): Promise<void>;
}
