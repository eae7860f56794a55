import { getQuarterOfDate, type Quarter } from '@hubmile/core/calendar/quarter';
import type { QuarterRates, RateChange } from '@hubmile/core/ifta/rates';
import type { EntityManager } from 'typeorm';
import { QuarterRatesEntity } from '../entities/quarterRates';
import { HttpError } from '../httpError';

export async function getQuarterRates(manager: EntityManager, quarter: Quarter): Promise<QuarterRates> {
  const rates = await manager.findOneBy(QuarterRatesEntity, { quarter });
  if (!rates) throw new HttpError(404, 'not_found', `No rates are loaded for ${quarter}.`);
  return rates;
}

/** Replaces the quarter's rates and keeps its dated changes. */
export async function storeQuarterRates(manager: EntityManager, rates: Omit<QuarterRates, 'changes'>): Promise<void> {
  await manager
    .createQueryBuilder()
    .insert()
    .into(QuarterRatesEntity)
    .values({ ...rates, changes: [] })
    .orUpdate(['source', 'loaded_at', 'rates'], ['quarter'])
    .execute();
}

/** Replaces an earlier change with the same jurisdiction and date. */
export async function addRateChange(manager: EntityManager, change: RateChange, nowMs: number): Promise<void> {
  const { quarter, changes } = await getQuarterRates(manager, getQuarterOfDate(change.from));
  const otherChanges = changes.filter(
    ({ jurisdiction, from }) => jurisdiction !== change.jurisdiction || from !== change.from,
  );
  await manager.update(QuarterRatesEntity, { quarter }, { changes: [...otherChanges, change], loadedAt: nowMs });
}
