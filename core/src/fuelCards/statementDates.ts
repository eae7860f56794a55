import { uniqBy } from 'es-toolkit';
import { addCalendarDays, type CalendarDate } from '../calendar/calendarDate';
import { calendarDateSchema } from '../records/fields';
import { FuelCardFileError } from './errors';
import type { RawPurchase } from './layouts';

export type DateOrder = 'month_first' | 'day_first' | 'year_first';

const DATE_ORDERS: DateOrder[] = ['month_first', 'day_first', 'year_first'];
/** A smaller leading number is taken for a month or a day, never for a year. */
const MIN_LEADING_SHORT_YEAR = 20;

const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_SUFFIX = /[t\s]+\d{1,2}:\d{2}.*$/;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)\b/;
const SPREADSHEET_EPOCH = '1899-12-30';
/** Days since the spreadsheet epoch, for the years 2009 to 2064. */
const SPREADSHEET_SERIAL = /^([45]\d{4})(?:[.,]\d+)?$/;

function buildDate(year: string, month: string, day: string): CalendarDate | null {
  const monthNumber = /^\d+$/.test(month) ? month : String(MONTH_NAMES.indexOf(month.slice(0, 3)) + 1);
  const date = `${year.length === 2 ? `20${year}` : year}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return date.startsWith('20') && calendarDateSchema.safeParse(date).success ? date : null;
}

/** `order` applies only to a numeric date that does not start with a four-digit year. A time of day is ignored. */
export function parseStatementDate(cell: string, order: DateOrder): CalendarDate | null {
  const text = cell.toLowerCase().replace(WEEKDAY_PREFIX, '').replace(TIME_SUFFIX, '').replace(ORDINAL_SUFFIX, '$1');
  const serialDay = SPREADSHEET_SERIAL.exec(text)?.[1];
  if (serialDay) return addCalendarDays(SPREADSHEET_EPOCH, Number(serialDay));

  const parts = /^(\d{4})(\d{2})(\d{2})$/.exec(text)?.slice(1) ?? text.match(/\d+|[a-z]+/g) ?? [];
  const [first, second, third] = parts;
  if (!first || !second || !third || parts.length > 3) return null;
  if (/^\d{4}$/.test(first)) return buildDate(first, second, third);
  if (order === 'year_first')
    return Number(first) >= MIN_LEADING_SHORT_YEAR && /^\d+$/.test(second) ? buildDate(first, second, third) : null;
  const isDayFirst = /[a-z]/.test(second) || (order === 'day_first' && !/[a-z]/.test(first));
  return isDayFirst ? buildDate(third, second, first) : buildDate(third, first, second);
}

export interface AmbiguousDate {
  text: string;
  readings: { order: DateOrder; date: CalendarDate }[];
}

function listReadings(text: string, dayOfMonth: number): AmbiguousDate['readings'] {
  return DATE_ORDERS.flatMap((order) => {
    const date = parseStatementDate(text, order);
    return date && (!dayOfMonth || Number(date.slice(-2)) === dayOfMonth) ? { order, date } : [];
  });
}

/** Finds the order that fits every date in the file. Returns an example when several fit and they disagree. */
export function detectDateOrder(purchases: RawPurchase[]): DateOrder | AmbiguousDate {
  const dates = uniqBy(purchases, (purchase) => purchase.date)
    .map(({ date, dayOfMonth }) => ({ text: date, readings: listReadings(date, Number(dayOfMonth)) }))
    .filter(({ readings }) => readings.length > 0);

  let fittingOrders = DATE_ORDERS;
  for (const { text, readings } of dates) {
    fittingOrders = fittingOrders.filter((order) => readings.some((reading) => reading.order === order));
    if (fittingOrders.length === 0) throw new FuelCardFileError('mixed_date_order', text);
  }

  const ambiguousDate = dates
    .map(({ text, readings }) => ({ text, readings: readings.filter(({ order }) => fittingOrders.includes(order)) }))
    .find(({ readings }) => uniqBy(readings, ({ date }) => date).length > 1);
  return ambiguousDate ?? fittingOrders[0] ?? 'month_first';
}
