import { EntitySchema } from 'typeorm';
import { defineBigintColumn } from './columns';

/** Holds no user id and no IP address. */
interface AnalyticsEventRow {
  id: string;
  instanceId: string;
  name: string;
  osName: string;
  osVersion: string;
  model: string;
  appVersion: string;
  region: string;
  occurredAt: number;
  receivedAt: number;
}

export const AnalyticsEventEntity = new EntitySchema<AnalyticsEventRow>({
  name: 'AnalyticsEvent',
  tableName: 'analytics_events',
  columns: {
    id: { type: 'bigint', primary: true, generated: 'increment' },
    instanceId: { name: 'instance_id', type: 'uuid' },
    name: { type: 'text' },
    osName: { name: 'os_name', type: 'text' },
    osVersion: { name: 'os_version', type: 'text' },
    model: { type: 'text' },
    appVersion: { name: 'app_version', type: 'text' },
    region: { type: 'text' },
    occurredAt: defineBigintColumn('occurred_at'),
    receivedAt: defineBigintColumn('received_at'),
  },
  indices: [{ name: 'analytics_events_received', columns: ['receivedAt'] }],
});
