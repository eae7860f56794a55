import { EntitySchema } from 'typeorm';
import { defineBigintColumn } from './columns';

export interface PasswordResetRow {
  tokenHash: string;
  userId: string;
  expiresAt: number;
}

export const PasswordResetEntity = new EntitySchema<PasswordResetRow>({
  name: 'PasswordReset',
  tableName: 'password_resets',
  columns: {
    tokenHash: { name: 'token_hash', type: 'text', primary: true },
    userId: { name: 'user_id', type: 'uuid', foreignKey: { target: 'User', onDelete: 'CASCADE' } },
    expiresAt: defineBigintColumn('expires_at'),
  },
  indices: [{ name: 'password_resets_user', columns: ['userId'] }],
});
