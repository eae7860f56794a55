import type { Page, PageQuery } from '@hubmile/core/fleet/schemas';
import type { EntityManager, EntitySchema, FindOptionsWhere } from 'typeorm';

interface PageOptions<Row, TimeProperty> {
  entity: EntitySchema<Row>;
  where: FindOptionsWhere<Row>;
  timeProperty: TimeProperty;
  direction: 'ASC' | 'DESC';
}

/** Keyset pagination on (`timeProperty`, `id`): a page costs the same however many rows the table has. */
export async function findPage<TimeProperty extends string, Row extends { id: string } & Record<TimeProperty, number>>(
  manager: EntityManager,
  { entity, where, timeProperty, direction }: PageOptions<Row, TimeProperty>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const query = manager
    .createQueryBuilder(entity, 'item')
    .where(where)
    .orderBy({ [`item.${timeProperty}`]: direction, 'item.id': direction })
    .limit(limit + 1);
  if (cursor) {
    const [time, id] = cursor;
    query.andWhere(`(item.${timeProperty}, item.id) ${direction === 'ASC' ? '>' : '<'} (:time, :id)`, { time, id });
  }

  const rows = await query.getMany();
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > limit ? `${lastItem[timeProperty]}_${lastItem.id}` : null };
}
