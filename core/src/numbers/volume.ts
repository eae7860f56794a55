import Big from 'big.js';

/** The conversion factor that IFTA returns use. */
const GALLONS_PER_LITRE = '0.2642';

/** Rounds to three decimals, as a pump prints. */
export function convertLitresToGallons(litres: number): number {
  return new Big(litres).times(GALLONS_PER_LITRE).round(3).toNumber();
}
