import type { Coordinates } from '@hubmile/core/mileage/distance';
import type { Shift } from '@hubmile/core/records/shift';
import { useCallback } from 'react';
import { sampleRouteLegs } from '../../db/repositories/trackRepository';
import { useSnapshotQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import { MapPreview } from './MapPreview';
import { getBoundsAround } from './projection';

const MAX_ROUTE_POINTS = 400;
const MIN_MARGIN_DEGREES = 0.1;

interface RouteMapProps {
  shift: Shift;
  /** The truck's live position, during a shift. */
  position?: Coordinates | null;
}

/** The route is read again only when the shift's row changes, at a lookup. A fix in between moves only the marker. */
export function RouteMap({ shift, position }: RouteMapProps) {
  const { t } = useLocale();
  const { data: storedLegs = [] } = useSnapshotQuery(
    useCallback((db) => sampleRouteLegs(db, shift.id, MAX_ROUTE_POINTS), [shift]),
  );
  const legs = position ? [...storedLegs.slice(0, -1), [...(storedLegs.at(-1) ?? []), position]] : storedLegs;
  const points = legs.flat();
  if (points.length === 0) return null;

  return (
    <MapPreview
      label={t('shift.map')}
      bounds={getBoundsAround(points, MIN_MARGIN_DEGREES)}
      legs={legs}
      markers={points.slice(-1)}
      highlighted={shift.miles.map((row) => row.jurisdiction)}
    />
  );
}
