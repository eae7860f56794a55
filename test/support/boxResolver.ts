import type { JurisdictionResolver } from '@hubmile/core/jurisdictions/resolver';

const BOXES = [
  { jurisdiction: 'KS', south: 37, north: 40.002, west: -102, east: -95 },
  { jurisdiction: 'NE', south: 40.002, north: 40.2, west: -102, east: -95 },
] as const;

/** Resolves from fixed boxes. Anything north of 40.2° has no jurisdiction. */
export const boxResolver: JurisdictionResolver = {
  resolvePoint: ({ lat, lng }) =>
    BOXES.find((box) => lat >= box.south && lat < box.north && lng >= box.west && lng < box.east)?.jurisdiction ?? null,
};
