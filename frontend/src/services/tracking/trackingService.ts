import type { Jurisdiction } from '@hubmile/core/jurisdictions/codes';
import type { Coordinates } from '@hubmile/core/mileage/distance';
import type { Shift } from '@hubmile/core/records/shift';
import { millisecondsInMinute } from 'date-fns/constants';
import { lastTrackingValue } from '../../db/accountValues';
import { findLastTrackPoint } from '../../db/repositories/trackRepository';
import type { LocationRefusal } from '../../device/location';
import { createFixRecorder } from './fixRecorder';
import { getLocationRefusal, reconcileLocationUpdates } from './locationUpdates';
import { runLookup } from './lookup';
import { findActiveRecording, type TrackingTransaction } from './recordBatch';
import { assertNoOpenShift, insertShift, replaceShift, setShiftState, type ShiftStart } from './shiftTransitions';
import { createTrackingContext, type TrackingDependencies } from './trackingContext';

const POSITION_LIFETIME_MS = 30 * millisecondsInMinute;

export type TrackingService = ReturnType<typeof createTrackingService>;
type Transition = (transaction: TrackingTransaction) => Promise<Shift | null>;

async function findRecentPosition({ db, deviceId, nowMs }: TrackingTransaction): Promise<Coordinates | undefined> {
  const liveFix = (await findActiveRecording(db, deviceId))?.odometer.lastPlausibleFix;
  if (liveFix) return nowMs - liveFix.at < POSITION_LIFETIME_MS ? liveFix : undefined;
  const lastTracking = await lastTrackingValue.read(db);
  const hasStoppedRecently = lastTracking?.stoppedAt && nowMs - lastTracking.stoppedAt < POSITION_LIFETIME_MS;
  return hasStoppedRecently ? findLastTrackPoint(db, lastTracking.shiftId) : undefined;
}

export function createTrackingService(dependencies: TrackingDependencies) {
  const context = createTrackingContext(dependencies);
  const { device, settings, enqueue, reminders, runTransaction, lookUpJurisdictions } = context;
  const { recordFixes, ensureRecentFix } = createFixRecorder(context);

  /** The change of state and its lookup commit together, so an ended shift never lacks miles. */
  async function applyTransition(transition: Transition): Promise<Shift | null> {
    const resolver = await context.findResolver();
    const shift = await runTransaction(async (transaction) => {
      const changedShift = await transition(transaction);
      await runLookup(transaction, resolver);
      return changedShift;
    }).finally(() => reconcileLocationUpdates(context));
    if (shift) await reminders.handleStateChange(shift);
    return shift;
  }

  /** Flags the shift when its last miles are unknown. */
  async function stopCounting(
    transition: (transaction: TrackingTransaction, fields: Partial<Shift>) => Promise<Shift | null>,
  ): Promise<Shift | null> {
    const fields = (await ensureRecentFix()) ? {} : { hasGap: true };
    return enqueue(() => applyTransition((transaction) => transition(transaction, fields)));
  }

  /** Asks for location, and runs `operation` only when precise location is granted. */
  async function runWithLocation(operation: () => Promise<unknown>): Promise<LocationRefusal | null> {
    const refusal = getLocationRefusal(await device.location.requestAccess());
    if (!refusal) await enqueue(operation);
    return refusal;
  }

  return {
    health: context.health,
    onLookup: context.onLookup,
    recordFixes,

    startShift: (start: ShiftStart) =>
      runWithLocation(async () => {
        // Saved first: after a crash, reconciling clears a marker without a shift, but could not find an unmarked shift.
        await settings.updateSettings({ recordingUserId: (await settings.getSettings()).signedInUserId });
        await applyTransition(async (transaction) => {
          await assertNoOpenShift(transaction);
          return insertShift(transaction, device.createUuid(), start);
        });
      }),

    resumeShift: () => runWithLocation(() => applyTransition((transaction) => setShiftState(transaction, 'active'))),
    pauseShift: () => stopCounting((transaction, fields) => setShiftState(transaction, 'paused', fields)),
    endShift: (endOdo: number | null = null) =>
      stopCounting((transaction, fields) => setShiftState(transaction, 'ended', { ...fields, endOdo })),
    switchLoad: (loadId: string | null) =>
      stopCounting((transaction, fields) => replaceShift(transaction, device.createUuid(), loadId, fields)),

    resolvePendingMiles: () => enqueue(() => lookUpJurisdictions({ ignoresNetwork: true })),

    /** Runs at launch, on foregrounding, on reconnect and after a sync changes a shift. */
    reconcile: () =>
      enqueue(async () => {
        const { wasRecordingReleased } = await reconcileLocationUpdates(context);
        await lookUpJurisdictions();
        if (!wasRecordingReleased) return;
        await reminders.handleStateChange(null);
        await reminders.scheduleReminder('endedElsewhere');
      }),

    /** Stops tracking without touching the account's database, which is about to be wiped. */
    abandonShift: () =>
      enqueue(async () => {
        await settings.updateSettings({ recordingUserId: null });
        await device.location.stopUpdates();
        await reminders.handleStateChange(null);
      }),

    /** Where the truck is, online or not. `null` once tracking has been stopped for 30 minutes. */
    async findCurrentJurisdiction(): Promise<Jurisdiction | null> {
      const readPosition = () => enqueue(() => runTransaction(findRecentPosition, 'read'));
      const position = (await readPosition()) ?? ((await ensureRecentFix()) && (await readPosition()));
      return position ? (await dependencies.loadResolver()).resolvePoint(position) : null;
    },
  };
}
