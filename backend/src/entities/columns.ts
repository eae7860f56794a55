import type { EntitySchemaColumnOptions } from 'typeorm';

/** A `bigint` column read as a number; the driver returns text. Counters and millisecond times fit in 53 bits. */
export function defineBigintColumn(
  name: string,
  options: Partial<EntitySchemaColumnOptions> = {},
): EntitySchemaColumnOptions {
  return {
    name,
    type: 'bigint',
    transformer: {
      to: (value: unknown) => value,
      from: (text: string | null) => (text === null ? null : Number(text)),
    },
    ...options,
  };
}
