import { getYearOfDate } from '@hubmile/core/calendar/calendarDate';
import { rangeRight } from 'es-toolkit';
import { listBoundaryYears } from '../db/repositories/earningsRepository';
import { useToday } from './useClock';
import { useLiveQuery } from './useLiveQuery';

/** The years to choose from, newest first: last year, this year, and every year that the records span. */
export function useRecordYears(): number[] {
  const currentYear = getYearOfDate(useToday());
  const years = [currentYear - 1, currentYear, ...(useLiveQuery(listBoundaryYears).data ?? [])];
  return rangeRight(Math.min(...years), Math.max(...years) + 1);
}
