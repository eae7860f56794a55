import type { Jurisdiction } from '@hubmile/core/jurisdictions/codes';

export interface Lane {
  origin: string;
  destination: string;
  /** Approximate miles by jurisdiction, for each day of the trip. */
  days: Partial<Record<Jurisdiction, number>>[];
}

/** A loop: each lane starts where the previous one ends. */
export const LANES: Lane[] = [
  {
    origin: 'Joliet, IL',
    destination: 'Denver, CO',
    days: [
      { IL: 131, IA: 305, NE: 58 },
      { NE: 296, CO: 186 },
    ],
  },
  {
    origin: 'Denver, CO',
    destination: 'Dallas, TX',
    days: [
      { CO: 174, KS: 344 },
      { KS: 46, OK: 236, TX: 79 },
    ],
  },
  { origin: 'Dallas, TX', destination: 'Memphis, TN', days: [{ TX: 179, AR: 268, TN: 9 }] },
  { origin: 'Memphis, TN', destination: 'Harrisburg, PA', days: [{ TN: 496 }, { VA: 324, WV: 26, MD: 12, PA: 68 }] },
  { origin: 'Harrisburg, PA', destination: 'Louisville, KY', days: [{ PA: 226, WV: 14, OH: 234, KY: 97 }] },
  { origin: 'Louisville, KY', destination: 'Joliet, IL', days: [{ KY: 6, IN: 272, IL: 31 }] },
];
