import type { EventBatch } from '@hubmile/core/analytics/events';
import type { ServerContext } from '../context';
import { AnalyticsEventEntity } from '../entities/analyticsEvent';

/** Coarsens a zone such as `America/Indiana/Knox` to its region, such as `Central Time`. */
function deriveRegion(timeZone: string): string {
  try {
    const parts = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longGeneric' }).formatToParts();
    return parts.find((part) => part.type === 'timeZoneName')?.value ?? 'unknown';
  } catch (error) {
    if (error instanceof RangeError) return 'unknown';
    throw error;
  }
}

export async function storeEvents(
  { dataSource, clock }: ServerContext,
  { instanceId, device, events }: EventBatch,
): Promise<void> {
  const { timeZone, ...deviceFields } = device;
  const sharedFields = { ...deviceFields, instanceId, region: deriveRegion(timeZone), receivedAt: clock.now() };
  await dataSource.manager.insert(
    AnalyticsEventEntity,
    events.map(({ name, at }) => ({ ...sharedFields, name, occurredAt: at })),
  );
}
