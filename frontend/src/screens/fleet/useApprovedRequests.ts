import { addCalendarDays, type DateRange } from '@hubmile/core/calendar/calendarDate';
import { parseISO } from 'date-fns/parseISO';
import { fetchAllPages } from '../../api/fleetApi';
import { fetchFleetRequests } from '../../api/requestsApi';
import { useServerQuery } from '../../hooks/useServerQuery';

/** The requests approved within `dates`, by this device's time zone. */
export function useApprovedRequests(dates: DateRange) {
  const bounds = { from: parseISO(dates.from).getTime(), to: parseISO(addCalendarDays(dates.to, 1)).getTime() };
  return useServerQuery(['approved', bounds], (send) =>
    fetchAllPages((params) => fetchFleetRequests(send, { ...params, ...bounds, status: 'approved' })),
  );
}
