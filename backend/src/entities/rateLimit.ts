import { EntitySchema } from 'typeorm';
import { defineBigintColumn } from './columns';

/** rate-limiter-flexible dictates these columns and their order. */
export const RateLimitEntity = new EntitySchema<{ key: string; points: number; expire: number | null }>({
  name: 'RateLimit',
  tableName: 'rate_limits',
  columns: {
    key: { type: 'varchar', length: 255, primary: true },
    points: { type: 'integer', default: 0 },
    expire: defineBigintColumn('expire', { nullable: true }),
  },
});
