// prettier-ignore
const CONTIGUOUS_STATES = [
  'AL', 'AR', 'AZ', 'CA', 'CO', 'CT', 'DE', 'FL', 'GA', 'IA', 'ID', 'IL', 'IN', 'KS', 'KY', 'LA',
  'MA', 'MD', 'ME', 'MI', 'MN', 'MO', 'MS', 'MT', 'NC', 'ND', 'NE', 'NH', 'NJ', 'NM', 'NV', 'NY',
  'OH', 'OK', 'OR', 'PA', 'RI', 'SC', 'SD', 'TN', 'TX', 'UT', 'VA', 'VT', 'WA', 'WI', 'WV', 'WY',
] as const;
const CANADIAN_PROVINCES = ['AB', 'BC', 'MB', 'NB', 'NL', 'NS', 'ON', 'PE', 'QC', 'SK'] as const;
const CANADIAN_TERRITORIES = ['NT', 'NU', 'YT'] as const;

export const IFTA_MEMBER_CODES = [...CONTIGUOUS_STATES, ...CANADIAN_PROVINCES] as const;
/** `MX` stands for all of Mexico. */
export const JURISDICTION_CODES = [...IFTA_MEMBER_CODES, ...CANADIAN_TERRITORIES, 'AK', 'DC', 'HI', 'MX'] as const;

export type Jurisdiction = (typeof JURISDICTION_CODES)[number];

const IFTA_MEMBERS = new Set<Jurisdiction>(IFTA_MEMBER_CODES);
const METRIC_JURISDICTIONS = new Set<Jurisdiction>([...CANADIAN_PROVINCES, ...CANADIAN_TERRITORIES, 'MX']);

export function isIftaMember(jurisdiction: Jurisdiction): boolean {
  return IFTA_MEMBERS.has(jurisdiction);
}

export function usesLitres(jurisdiction: Jurisdiction): boolean {
  return METRIC_JURISDICTIONS.has(jurisdiction);
}
