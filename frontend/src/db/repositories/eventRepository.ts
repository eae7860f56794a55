import { lte, sql } from 'drizzle-orm';
import type { Executor } from '../database';
import { analyticsEvents } from '../schema/local';

const MAX_QUEUED_EVENTS = 1000;

type QueuedEvent = typeof analyticsEvents.$inferSelect;

/** Drops the oldest events once the queue is full. */
export async function enqueueEvent(db: Executor, event: Omit<QueuedEvent, 'id'>): Promise<void> {
  await db.insert(analyticsEvents).values(event);
  await db.delete(analyticsEvents).where(lte(analyticsEvents.id, sql`last_insert_rowid() - ${MAX_QUEUED_EVENTS}`));
}

export async function listEvents(db: Executor, limit: number): Promise<QueuedEvent[]> {
  return db.select().from(analyticsEvents).orderBy(analyticsEvents.id).limit(limit);
}

export async function deleteEvents(db: Executor, lastId = Number.MAX_SAFE_INTEGER): Promise<void> {
  await db.delete(analyticsEvents).where(lte(analyticsEvents.id, lastId));
}
