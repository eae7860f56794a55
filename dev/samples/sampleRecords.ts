// Invented records of a truck that drives five days a week. Every company name is made up.
import { randomUUID } from 'node:crypto';
import { addCalendarDays, type CalendarDate } from '@hubmile/core/calendar/calendarDate';
import type { Jurisdiction } from '@hubmile/core/jurisdictions/codes';
import { buildShiftMiles, createMeasuredRow } from '@hubmile/core/mileage/shiftMiles';
import type { LoadStatus } from '@hubmile/core/records/load';
import { RECORD_SCHEMAS, type ClientRecordType } from '@hubmile/core/records/recordTypes';
import { changeSchema, type Change } from '@hubmile/core/sync/protocol';
import { millisecondsInHour } from 'date-fns/constants';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { maxBy, range, round, sum } from 'es-toolkit';
import { z } from 'zod';
import { LANES, type Lane } from './lanes';

const BROKERS = [
  'Prairie Freight',
  'Northline Logistics',
  'Blue Heron Brokerage',
  'Granite Road Cargo',
  'Tri-River Transport',
];
const FUEL_VENDORS = ['Crossroads Fuel Plaza', 'Big Sky Travel Center', 'Milepost Truck Stop'];
const UNIT_NUMBER = '214';
const AVERAGE_MPH = 54;

const OTHER_EXPENSES = [
  { category: 'food', vendor: 'Skillet Diner', dailyChance: 0.9, cents: [1100, 3200] },
  { category: 'parking', vendor: 'Overnight Truck Park', dailyChance: 0.4, cents: [1500, 2800] },
  { category: 'toll', vendor: 'Turnpike toll', dailyChance: 0.3, cents: [900, 9800] },
  { category: 'other', vendor: 'Certified scale', dailyChance: 0.15, cents: [1400, 1500] },
  { category: 'repair', vendor: 'Roadside Tire Service', dailyChance: 0.06, cents: [18_000, 140_000] },
] as const;

export function createChange<Type extends ClientRecordType>(
  type: Type,
  data: z.input<(typeof RECORD_SCHEMAS)[Type]>,
): Change {
  return changeSchema.parse({
    type,
    id: randomUUID(),
    updatedAt: Date.now(),
    writeId: randomUUID(),
    deleted: false,
    data,
  });
}

/** A Lehmer generator, so that every run gives the same figures. */
function createRandom(): (min: number, max: number) => number {
  let state = 20_260_803;
  return (min, max) => {
    state = (state * 48_271) % 2_147_483_647;
    return min + (state / 2_147_483_647) * (max - min);
  };
}

type Random = ReturnType<typeof createRandom>;

function chooseName(names: string[], getRandom: Random): string {
  return names[Math.floor(getRandom(0, names.length))] ?? '';
}

function createLoad(
  { origin, destination, days }: Lane,
  dates: CalendarDate[],
  status: LoadStatus,
  fleetId: string | null,
  getRandom: Random,
): Change {
  const miles = sum(days.flatMap((day) => Object.values(day)));
  const pickupAt = `${dates[0]}T07:00`;
  return createChange('load', {
    broker: chooseName(BROKERS, getRandom),
    loadNumber: getRandom(40_000, 50_000).toFixed(0),
    rateCents: Math.round((miles * getRandom(2.1, 2.9)) / 25) * 2500,
    status,
    notes: '',
    stops: [
      { id: randomUUID(), kind: 'pickup', address: origin, scheduledAt: pickupAt, done: status !== 'planned' },
      {
        id: randomUUID(),
        kind: 'delivery',
        address: destination,
        scheduledAt: `${dates.at(-1)}T18:30`,
        done: status === 'delivered',
      },
    ],
    sharedWithFleet: fleetId !== null,
    fleetId,
    createdAt: parseISO(pickupAt).getTime() - 72 * millisecondsInHour,
  });
}

function createWorkday(date: CalendarDate, day: Lane['days'][number], loadId: string, getRandom: Random): Change[] {
  const shiftMiles = buildShiftMiles(
    Object.entries(day).map(([code, miles]) => createMeasuredRow(code as Jurisdiction, miles * getRandom(1, 1.02))),
  );
  const startedAt = parseISO(`${date}T07:00`).getTime();
  const endedAt = startedAt + Math.round((shiftMiles.totalMiles / AVERAGE_MPH) * millisecondsInHour);
  const gallons = round(shiftMiles.totalMiles / getRandom(6.2, 7.1), 1);
  const expense = { date, loadId, note: '', jurisdiction: maxBy(shiftMiles.miles, (row) => row.miles)?.jurisdiction };
  return [
    createChange('shift', {
      ...shiftMiles,
      state: 'ended',
      source: 'gps',
      startedAt,
      endedAt,
      startDate: date,
      deviceId: 'sample',
      loadId,
      unitNumber: UNIT_NUMBER,
    }),
    ...OTHER_EXPENSES.filter(({ dailyChance }) => getRandom(0, 1) < dailyChance).map(
      ({ category, vendor, cents: [min, max] }) =>
        createChange('expense', { ...expense, category, vendor, amountCents: Math.round(getRandom(min, max)) }),
    ),
    createChange('expense', {
      ...expense,
      category: 'fuel',
      vendor: chooseName(FUEL_VENDORS, getRandom),
      gallons,
      amountCents: Math.round(gallons * getRandom(345, 405)),
      unitNumber: UNIT_NUMBER,
    }),
  ];
}

/** The `dayCount` days before `today`, then a load in transit and a planned one. */
export function generateSampleRecords(today: CalendarDate, dayCount: number, fleetId: string | null = null): Change[] {
  const getRandom = createRandom();
  const workdays = range(-dayCount, 0)
    .map((offset) => addCalendarDays(today, offset))
    .filter((date) => !isWeekend(parseISO(date)));
  const upcomingLoads: [LoadStatus, CalendarDate][] = [
    ['in_transit', today],
    ['planned', addCalendarDays(today, 2)],
  ];
  const changes: Change[] = [];

  for (;;) {
    for (const lane of LANES) {
      const dates = workdays.splice(0, lane.days.length);
      const [status, pickupDate] =
        dates.length === lane.days.length ? ['delivered' as const] : (upcomingLoads.shift() ?? []);
      if (!status) return changes;
      const load = createLoad(
        lane,
        pickupDate ? [...dates, pickupDate, addCalendarDays(pickupDate, 1)] : dates,
        status,
        fleetId,
        getRandom,
      );
      changes.push(
        load,
        ...dates.flatMap((date, index) => createWorkday(date, lane.days[index] ?? {}, load.id, getRandom)),
      );
    }
  }
}
