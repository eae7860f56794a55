import { sumBy } from 'es-toolkit';

export interface EarningsTotals {
  revenueCents: number;
  /** Expenses less approved reimbursements. */
  costCents: number;
  miles: number;
}

export interface Earnings extends EarningsTotals {
  profitCents: number;
  /** `null` under one mile, as is `costPerMileCents`. */
  revenuePerMileCents: number | null;
  costPerMileCents: number | null;
}

export function computeEarnings(parts: EarningsTotals[]): Earnings {
  const revenueCents = sumBy(parts, (part) => part.revenueCents);
  const costCents = sumBy(parts, (part) => part.costCents);
  const miles = sumBy(parts, (part) => part.miles);
  const divideByMiles = (cents: number) => (miles >= 1 ? Math.round(cents / miles) : null);
  return {
    revenueCents,
    costCents,
    miles,
    profitCents: revenueCents - costCents,
    revenuePerMileCents: divideByMiles(revenueCents),
    costPerMileCents: divideByMiles(costCents),
  };
}
