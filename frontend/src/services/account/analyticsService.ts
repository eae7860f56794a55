import { MAX_EVENTS_PER_REQUEST } from '@hubmile/core/analytics/events';
import { postEvents } from '../../api/eventsApi';
import { deleteEvents, enqueueEvent, listEvents } from '../../db/repositories/eventRepository';
import { runBestEffort } from '../failures';
import type { AccountContext } from './accountContext';
import type { ProfileService } from './profileService';

export type AnalyticsService = ReturnType<typeof createAnalyticsService>;

export function createAnalyticsService({ device, database, settings, send }: AccountContext, profile: ProfileService) {
  const isEnabled = () => profile.store.getState().analyticsEnabled;

  return {
    /** `name` must be a constant of the app, never user input. */
    trackEvent(name: string): void {
      if (isEnabled())
        void runBestEffort(
          device,
          database.write((db) => enqueueEvent(db, { name, at: device.syncClock.now() })),
        );
    },

    async sendEvents(): Promise<void> {
      const { analyticsInstanceId } = await settings.getSettings();
      const events = await database.read((db) => listEvents(db, MAX_EVENTS_PER_REQUEST));
      const lastEvent = events.at(-1);
      if (!lastEvent || !isEnabled()) return;
      await postEvents(send, {
        instanceId: analyticsInstanceId,
        device: device.info.getDescription(),
        events: events.map(({ name, at }) => ({ name, at })),
      });
      await database.write((db) => deleteEvents(db, lastEvent.id));
    },
  };
}
