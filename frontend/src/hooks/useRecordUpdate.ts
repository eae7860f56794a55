import type { ClientRecordType } from '@hubmile/core/records/recordTypes';
import type { RecordUpdate } from '../db/recordWriter';
import { useAccount } from './useApp';

/** Returns a function that changes fields of one record in its own transaction. */
export function useRecordUpdate<Type extends ClientRecordType>(
  type: Type,
  id: string,
): (update: RecordUpdate<Type>) => Promise<void> {
  const { database, records } = useAccount();
  return (update) => database.write((db) => records.updateRecord(db, type, id, update));
}
