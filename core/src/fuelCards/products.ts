import type { FuelKind } from '../records/expense';

const DEF = /\bdefd?\b|\bexh/i;
const REEFER = /ulsr|\bree?fe?r|\breef|\brfr\b|\bdyed?\b|\bred\b|off.?road|non.?highway/i;
const MENTIONS_DIESEL = /ulsd|diesel|dsl|tractor|^b\d{1,2}$|^fuel$/i;
/** Tax-paid gallons earn a credit, so a product is truck fuel only when every word of its name is known. */
const TRUCK_FUEL_WORD =
  /^(?:(?:ulsd|(?:bio)?diesel|dsl|b)?\d*|tractor|truck|fuel|prem(?:ium)?|regular|clear|ultra|low|sulfur|no|bio|blend|winter|renewable)$/i;
const SERVICE = /scle|scale|additive|treat|anti.?gel|wash|\boil\b|\bfees?\b|other fuel/i;

/** `null` for a product that cannot be told apart from truck fuel, or that is not an expense, such as a cash advance. */
export function classifyProduct(name: string): FuelKind | 'other' | null {
  if (DEF.test(name)) return 'def';
  if (REEFER.test(name)) return 'reefer';
  if (MENTIONS_DIESEL.test(name)) return name.split(/\W+/).every((word) => TRUCK_FUEL_WORD.test(word)) ? 'truck' : null;
  return SERVICE.test(name) ? 'other' : null;
}
