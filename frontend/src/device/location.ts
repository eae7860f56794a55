import type { Fix } from '@hubmile/core/mileage/fixFilters';

export type LocationRefusal = 'denied' | 'blocked' | 'approximate' | 'services_off';
export type LocationAccess = 'granted' | 'undetermined' | LocationRefusal;

export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;
  /** May show the system's permission dialog. */
  requestAccess(): Promise<LocationAccess>;
  /** Idempotent. Fixes go to the tracking service through the location task. `notice` is Android's notification. */
  startUpdates(notice: { title: string; body: string }): Promise<void>;
  /** Idempotent. */
  stopUpdates(): Promise<void>;
  /** May never settle, so the caller applies a timeout. */
  getCurrentFix(): Promise<Fix | null>;
}
