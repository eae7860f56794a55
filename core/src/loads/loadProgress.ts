import type { CalendarDate } from '../calendar/calendarDate';
import type { LoadData, LoadStatus, Stop } from '../records/load';

export function getOrigin(stops: Stop[]): Stop | undefined {
  return stops.find((stop) => stop.kind === 'pickup');
}

export function getDestination(stops: Stop[]): Stop | undefined {
  return stops.filter((stop) => stop.kind === 'delivery').at(-1);
}

/** The date on which a load counts as revenue; `null` until it is delivered. */
export function getRevenueDate({ status, stops }: LoadData): CalendarDate | null {
  const deliveryTimes = stops.filter((stop) => stop.kind === 'delivery').map((stop) => stop.scheduledAt);
  return status === 'delivered' ? (deliveryTimes.sort().at(-1)?.slice(0, 10) ?? null) : null;
}

/** The status that follows from ticking or unticking a stop. */
export function deriveLoadStatus(
  currentStatus: LoadStatus,
  stops: Pick<Stop, 'done'>[],
  wasTicked: boolean,
): LoadStatus {
  if (currentStatus === 'cancelled' || (currentStatus === 'delivered' && wasTicked)) return currentStatus;
  if (stops.length > 1 && stops.at(-1)?.done) return 'delivered';
  return currentStatus === 'delivered' || stops.some((stop) => stop.done) ? 'in_transit' : currentStatus;
}

export function toggleStop(
  load: Pick<LoadData, 'stops' | 'status'>,
  stopId: string,
): Pick<LoadData, 'stops' | 'status'> {
  const stops = load.stops.map((stop) => (stop.id === stopId ? { ...stop, done: !stop.done } : stop));
  const wasTicked = stops.some((stop) => stop.id === stopId && stop.done);
  return { stops, status: deriveLoadStatus(load.status, stops, wasTicked) };
}
