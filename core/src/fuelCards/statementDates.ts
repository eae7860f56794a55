import { addCalendarDays, type CalendarDate } from '../calendar/calendarDate';
import { calendarDateSchema } from '../records/fields';
import { FuelCardFileError } from './errors';
import type { RawPurchase } from './layouts';

export type DateOrder = 'month_first' | 'day_first';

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

/** `order` applies only to a numeric date that ends with its year. A time of day is ignored. */
export function parseStatementDate(cell: string, order: DateOrder): CalendarDate | null {
  const text = cell.toLowerCase().replace(WEEKDAY_PREFIX, '').replace(TIME_SUFFIX, '').replace(ORDINAL_SUFFIX, '$1');
  const serialDay = SPREADSHEET_SERIAL.exec(text)?.[1];
  if (serialDay) return addCalendarDays(SPREADSHEET_EPOCH, Number(serialDay));

  const parts = /^(\d{4})(\d{2})(\d{2})$/.exec(text)?.slice(1) ?? text.match(/\d+|[a-z]+/g) ?? [];
  const [first, second, third] = parts;
  if (!first || !second || !third || parts.length > 3) return null;
  if (/^\d{4}$/.test(first)) return buildDate(first, second, third);
  const isDayFirst = /[a-z]/.test(second) || (order === 'day_first' && !/[a-z]/.test(first));
  return isDayFirst ? buildDate(third, second, first) : buildDate(third, first, second);
}

export interface AmbiguousDate {
  text: string;
  readings: Record<DateOrder, CalendarDate>;
}

/** Derives the order from any date that only one order fits. Returns an example when every date fits both. */
export function detectDateOrder(purchases: RawPurchase[]): DateOrder | AmbiguousDate {
  const provenOrders = new Map<DateOrder, string>();
  let ambiguousDate: AmbiguousDate | null = null;

  for (const [text, dayOfMonth] of new Map(purchases.map((purchase) => [purchase.date, purchase.dayOfMonth]))) {
    const readDate = (order: DateOrder) => {
      const date = parseStatementDate(text, order);
      return date && (!Number(dayOfMonth) || Number(date.slice(-2)) === Number(dayOfMonth)) ? date : null;
    };
    const monthFirst = readDate('month_first');
    const dayFirst = readDate('day_first');
    if (monthFirst === dayFirst) continue;
    if (monthFirst && dayFirst) ambiguousDate ??= { text, readings: { month_first: monthFirst, day_first: dayFirst } };
    else provenOrders.set(monthFirst ? 'month_first' : 'day_first', text);
  }

  if (provenOrders.size > 1) throw new FuelCardFileError('mixed_date_order', [...provenOrders.values()].join(', '));
  const [provenOrder] = provenOrders.keys();
  return provenOrder ?? ambiguousDate ?? 'month_first';
}
