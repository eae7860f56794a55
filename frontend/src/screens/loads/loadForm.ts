import { addCalendarDays, toCalendarDate, type CalendarDate } from '@hubmile/core/calendar/calendarDate';
import { amountTextSchema, formatAmountText } from '@hubmile/core/numbers/typedNumbers';
import { loadSchema, STOP_KINDS, type Stop } from '@hubmile/core/records/load';
import { pick } from 'es-toolkit';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Executor } from '../../db/database';
import { findRecord } from '../../db/recordTables';
import { listAttachments, saveAttachments, type Attachment } from '../../db/repositories/documentRepository';
import { readEditorSource, type EditorSource } from '../../db/repositories/draftRepository';
import type { Account } from '../../services/account/openAccount';
import { mergeEdits } from '../../utils/mergeEdits';

const DEFAULT_APPOINTMENT_TIME = '08:00';

export const loadFormSchema = loadSchema
  .pick({ broker: true, loadNumber: true, status: true, notes: true, stops: true })
  .extend({
    rate: amountTextSchema,
    isShared: z.boolean(),
    attachments: z.array(z.custom<Attachment>()),
  });

export type LoadFormValues = z.input<typeof loadFormSchema>;
type LoadFormOutput = z.output<typeof loadFormSchema>;
export type LoadForm = UseFormReturn<LoadFormValues, unknown, LoadFormOutput>;

export function createBlankStop(id: string, kind: Stop['kind'], date: CalendarDate): Stop {
  return {
    id,
    kind,
    address: '',
    lat: null,
    lng: null,
    scheduledAt: `${date}T${DEFAULT_APPOINTMENT_TIME}`,
    done: false,
  };
}

export async function readLoadSource(
  db: Executor,
  { device, profile }: Account,
  loadId: string | null,
): Promise<EditorSource<LoadFormValues> | null> {
  const load = await findRecord(db, 'load', loadId);
  if (loadId && !load) return null;
  const today = toCalendarDate(device.trackingClock.now());
  const blankStops = STOP_KINDS.map((kind, index) =>
    createBlankStop(device.createUuid(), kind, addCalendarDays(today, index)),
  );

  return readEditorSource<LoadFormValues>(db, 'load', loadId, {
    broker: load?.broker ?? '',
    loadNumber: load?.loadNumber ?? '',
    status: load?.status ?? 'planned',
    notes: load?.notes ?? '',
    stops: load?.stops ?? blankStops,
    rate: load?.rateCents ? formatAmountText(load.rateCents) : '',
    isShared: load?.sharedWithFleet === true && load.fleetId === profile.store.getState().fleetId,
    attachments: await listAttachments(db, load ? [load.id] : []),
  });
}

function clearOutdatedPin(stop: Stop, savedValues: LoadFormValues): Stop {
  const hasSameAddress = savedValues.stops.some(({ id, address }) => id === stop.id && address === stop.address);
  return hasSameAddress ? stop : { ...stop, lat: null, lng: null };
}

export function saveLoad(
  { database, records, profile }: Account,
  id: string,
  { rate, isShared, attachments, ...fields }: LoadFormOutput,
  savedValues: LoadFormValues,
): Promise<void> {
  const fleetId = isShared ? profile.store.getState().fleetId : null;
  const initial = { ...savedValues, rateCents: amountTextSchema.parse(savedValues.rate) ?? 0 };
  const edited = {
    ...fields,
    stops: fields.stops.map((stop) => clearOutdatedPin(stop, savedValues)),
    rateCents: rate ?? 0,
  };
  return database.write(async (db) => {
    const stored = await findRecord(db, 'load', id);
    const createdAt = stored?.createdAt ?? (await records.getCorrectedTime(db));
    // An untouched switch keeps the fleet that the load names, so the load never follows the driver to the next one.
    const sharing =
      stored && isShared === savedValues.isShared
        ? pick(stored, ['sharedWithFleet', 'fleetId'])
        : { sharedWithFleet: fleetId !== null, fleetId };
    await records.saveRecords(db, 'load', [
      { ...(stored ? mergeEdits(stored, initial, edited) : edited), ...sharing, id, createdAt },
    ]);
    await saveAttachments(
      db,
      records,
      { parentType: 'load', parentId: id },
      { previous: savedValues.attachments, next: attachments },
    );
  });
}
