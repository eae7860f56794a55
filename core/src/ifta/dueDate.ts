import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isWeekend } from 'date-fns/isWeekend';
import { nextMonday } from 'date-fns/nextMonday';
import { parseISO } from 'date-fns/parseISO';
import { toCalendarDate, type CalendarDate } from '../calendar/calendarDate';
import { getQuarterRange, type Quarter } from '../calendar/quarter';

/** The last day of the month after the quarter, or the next business day. No federal holiday falls on those dates. */
export function getDueDate(quarter: Quarter): CalendarDate {
  const monthEnd = endOfMonth(addMonths(parseISO(getQuarterRange(quarter).to), 1));
  return toCalendarDate(isWeekend(monthEnd) ? nextMonday(monthEnd) : monthEnd);
}
