import type { QuarterRates } from '@hubmile/core/ifta/rates';
import { EntitySchema } from 'typeorm';
import { defineBigintColumn } from './columns';

export const QuarterRatesEntity = new EntitySchema<QuarterRates>({
  name: 'QuarterRates',
  tableName: 'quarter_rates',
  columns: {
    quarter: { type: 'text', primary: true },
    source: { type: 'text' },
    loadedAt: defineBigintColumn('loaded_at'),
    rates: { type: 'jsonb' },
    changes: { type: 'jsonb' },
  },
});
