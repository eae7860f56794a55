import { getQuarterRange, type Quarter } from '@hubmile/core/calendar/quarter';
import { prepareFiling, widenToNeighbours, type Filing } from '@hubmile/core/ifta/filing';
import type { QuarterRates } from '@hubmile/core/ifta/rates';
import { summarizeQuarter } from '@hubmile/core/ifta/summary';
import { getJurisdictionMiles } from '@hubmile/core/mileage/shiftMiles';
import { getRatesValue } from '../accountValues';
import type { Executor } from '../database';
import { listExpensesInRange } from './expenseRepository';
import { listShiftsInRange } from './shiftRepository';
import { listRecordings } from './trackRepository';

export async function readQuarterSummary(db: Executor, quarter: Quarter) {
  const dates = getQuarterRange(quarter);
  const quarterShifts = await listShiftsInRange(db, dates);
  const recordingIds = (await listRecordings(db))
    .filter((recording) => recording.queuedMiles > 0)
    .map((recording) => recording.shiftId);
  return {
    quarter,
    summary: summarizeQuarter({ shifts: quarterShifts, expenses: await listExpensesInRange(db, dates) }),
    /** Some of the Pending miles have points on this device, so a lookup can resolve them. */
    hasQueuedPoints: quarterShifts.some(
      (shift) => recordingIds.includes(shift.id) && getJurisdictionMiles(shift.miles, null) > 0,
    ),
  };
}

export async function readFiling(db: Executor, quarter: Quarter): Promise<Filing & { rates: QuarterRates | null }> {
  const dates = getQuarterRange(quarter);
  const rates = await getRatesValue(quarter).read(db);
  const records = {
    shifts: await listShiftsInRange(db, widenToNeighbours(dates)),
    expenses: await listExpensesInRange(db, dates),
  };
  return { ...prepareFiling(quarter, records, rates), rates };
}
