import { endOfQuarter } from 'date-fns/endOfQuarter';
import { getQuarter } from 'date-fns/getQuarter';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { addCalendarDays, toCalendarDate, type CalendarDate, type DateRange } from './calendarDate';

export const quarterSchema = z.string().regex(/^\d{4}-Q[1-4]$/);

/** `YYYY-Qn`, such as `2026-Q3`. */
export type Quarter = z.infer<typeof quarterSchema>;

export function buildQuarter(year: number, quarterNumber: number): Quarter {
  return `${year}-Q${quarterNumber}`;
}

export function splitQuarter(quarter: Quarter): { year: number; quarterNumber: number } {
  const [year, quarterNumber] = quarter.split('-Q');
  return { year: Number(year), quarterNumber: Number(quarterNumber) };
}

export function getQuarterOfDate(date: CalendarDate): Quarter {
  const localDate = parseISO(date);
  return buildQuarter(localDate.getFullYear(), getQuarter(localDate));
}

export function getQuarterRange(quarter: Quarter): DateRange {
  const { year, quarterNumber } = splitQuarter(quarter);
  const firstDay = new Date(year, (quarterNumber - 1) * 3, 1);
  return { from: toCalendarDate(firstDay), to: toCalendarDate(endOfQuarter(firstDay)) };
}

export function getPreviousQuarter(quarter: Quarter): Quarter {
  return getQuarterOfDate(addCalendarDays(getQuarterRange(quarter).from, -1));
}
