import { deburr } from 'es-toolkit';
import { JURISDICTION_CODES, type Jurisdiction } from './codes';

// prettier-ignore
export const JURISDICTION_NAMES: Record<Jurisdiction, string> = {
  AL: 'Alabama', AK: 'Alaska', AZ: 'Arizona', AR: 'Arkansas', CA: 'California', CO: 'Colorado', CT: 'Connecticut',
  DE: 'Delaware', DC: 'District of Columbia', FL: 'Florida', GA: 'Georgia', HI: 'Hawaii', ID: 'Idaho', IL: 'Illinois',
  IN: 'Indiana', IA: 'Iowa', KS: 'Kansas', KY: 'Kentucky', LA: 'Louisiana', ME: 'Maine', MD: 'Maryland',
  MA: 'Massachusetts', MI: 'Michigan', MN: 'Minnesota', MS: 'Mississippi', MO: 'Missouri', MT: 'Montana',
  NE: 'Nebraska', NV: 'Nevada', NH: 'New Hampshire', NJ: 'New Jersey', NM: 'New Mexico', NY: 'New York',
  NC: 'North Carolina', ND: 'North Dakota', OH: 'Ohio', OK: 'Oklahoma', OR: 'Oregon', PA: 'Pennsylvania',
  RI: 'Rhode Island', SC: 'South Carolina', SD: 'South Dakota', TN: 'Tennessee', TX: 'Texas', UT: 'Utah',
  VT: 'Vermont', VA: 'Virginia', WA: 'Washington', WV: 'West Virginia', WI: 'Wisconsin', WY: 'Wyoming',
  AB: 'Alberta', BC: 'British Columbia', MB: 'Manitoba', NB: 'New Brunswick', NL: 'Newfoundland and Labrador',
  NS: 'Nova Scotia', ON: 'Ontario', PE: 'Prince Edward Island', QC: 'Quebec', SK: 'Saskatchewan',
  NT: 'Northwest Territories', NU: 'Nunavut', YT: 'Yukon', MX: 'Mexico',
};

function normalizeName(name: string): string {
  return deburr(name).toUpperCase().replace(/[\s.]/g, '');
}

const JURISDICTIONS_BY_NAME = new Map<string, Jurisdiction>([
  ...JURISDICTION_CODES.map((code) => [code, code] as const),
  ...JURISDICTION_CODES.map((code) => [normalizeName(JURISDICTION_NAMES[code]), code] as const),
  ['NEWFOUNDLAND', 'NL'],
  // Former postal codes that fuel-card networks still print.
  ['NF', 'NL'],
  ['PQ', 'QC'],
]);

/** Accepts a two-letter code or an English name, in any letter case. */
export function findJurisdiction(codeOrName: string): Jurisdiction | null {
  return JURISDICTIONS_BY_NAME.get(normalizeName(codeOrName)) ?? null;
}
