import { IFTA_MEMBER_CODES } from '@hubmile/core/jurisdictions/codes';
import { JURISDICTION_NAMES } from '@hubmile/core/jurisdictions/names';

/** A rate file in IFTA, Inc.'s layout, with invented rates. */
export function buildRateMatrix() {
  const header = [',,Gasoline,Special,Propane', ',,,Diesel,'];
  const memberLines = IFTA_MEMBER_CODES.flatMap((code, index) => [
    ...(index % 20 === 0 ? header : []),
    `${JURISDICTION_NAMES[code].toUpperCase()} #${index},U.S.,$ 0.1000 ,${code === 'OR' ? '$-' : '$ 0.3125 '},$-`,
    ',Can,$ 0.0300 ,$ 0.1130 ,$-',
  ]);
  const surchargeLines = [
    'KENTUCKY SurChg ,U.S.,$ 0.0400 ,$ 0.1020 ,$-',
    'VIRGINIA SurChg,U.S.,$-,$ 0.1400,$-',
    'INDIANA SurChg #3,U.S.,$-,$ -,$ 0.5000',
  ];
  return ['3rd Quarter 2026,,,,', ...memberLines, ...surchargeLines].join('\r\n');
}
