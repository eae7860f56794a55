import { EntitySchema } from 'typeorm';

/** A refresh token hash of a deleted account. It never expires: a phone must wipe its copy whenever it returns. */
export const DeletedAccountTokenEntity = new EntitySchema<{ refreshHash: string }>({
  name: 'DeletedAccountToken',
  tableName: 'deleted_account_tokens',
  columns: { refreshHash: { name: 'refresh_hash', type: 'text', primary: true } },
});
