import { groupBy, partition } from 'es-toolkit';
import type { RawPurchase } from './layouts';

const NEGATIVE_SIGN = /[-−(]/;

function isReversal({ volume, amount }: RawPurchase): boolean {
  return NEGATIVE_SIGN.test(volume + amount);
}

function describeCharge({ unit, jurisdiction, product, volume, amount }: RawPurchase): string {
  return [unit, jurisdiction, product, ...[volume, amount].map((text) => text.replace(/[^\d.,]/g, ''))].join('|');
}

/** Each negative row that cancels an equal charge, together with that charge. */
export function findReversedPurchases(purchases: RawPurchase[]): Set<RawPurchase> {
  const [reversals, charges] = partition(purchases, isReversal);
  if (reversals.length === 0) return new Set();
  const chargesByDescription = groupBy(charges, describeCharge);
  const reversed = new Set<RawPurchase>();
  for (const reversal of reversals) {
    const candidates = chargesByDescription[describeCharge(reversal)]?.filter((charge) => !reversed.has(charge)) ?? [];
    const charge = candidates.find(({ date }) => date === reversal.date) ?? candidates[0];
    if (charge) reversed.add(charge).add(reversal);
  }
  return reversed;
}
