import { addDays } from 'date-fns/addDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

/** `YYYY-MM-DD`. It has no time zone, so it names the same day on every device. */
export type CalendarDate = string;
/** `YYYY-MM-DDTHH:mm`, with no time zone. */
type LocalDateTime = string;

/** Both ends are inclusive. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

/** Uses the local year, month and day; converting through UTC would move evening dates. */
export function toCalendarDate(time: Date | number): CalendarDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

export function toLocalDateTime(time: Date | number): LocalDateTime {
  return lightFormat(time, "yyyy-MM-dd'T'HH:mm");
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function isInRange(date: CalendarDate, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

export function getYearOfDate(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** `YYYY-MM`. */
export function getMonthOfDate(date: CalendarDate): string {
  return date.slice(0, 7);
}

export function getYearRange(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function getMonthRange(date: CalendarDate): DateRange {
  return { from: `${getMonthOfDate(date)}-01`, to: toCalendarDate(endOfMonth(parseISO(date))) };
}

/** Sunday to Saturday, as in the US, whatever the app's language. */
export function getWeekRange(date: CalendarDate): DateRange {
  return { from: toCalendarDate(startOfWeek(parseISO(date))), to: toCalendarDate(endOfWeek(parseISO(date))) };
}
