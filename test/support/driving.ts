import { convertMphToMps } from '@hubmile/core/mileage/distance';
import { range } from 'es-toolkit';
import { getPointFromStateLine } from '../../dev/simulator/routes';

export const START_MS = Date.UTC(2026, 7, 3, 17);

/** A fix on US-81, `mile` miles north of the Kansas-Nebraska line, `seconds` after `START_MS`. */
export function buildFix(mile: number, seconds: number, fields = {}) {
  return {
    ...getPointFromStateLine(mile),
    accuracyM: 8,
    speedMps: 26.8,
    at: START_MS + Math.round(seconds * 1000),
    ...fields,
  };
}

export function buildDrive(fromMile: number, toMile: number, { startSeconds = 0, mph = 60, intervalSeconds = 5 } = {}) {
  const stepCount = Math.round((((toMile - fromMile) / mph) * 3600) / intervalSeconds);
  return range(stepCount + 1).map((step) =>
    buildFix(fromMile + ((toMile - fromMile) * step) / stepCount, startSeconds + step * intervalSeconds, {
      speedMps: convertMphToMps(mph),
    }),
  );
}
