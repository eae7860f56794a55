import { addCalendarDays } from '@hubmile/core/calendar/calendarDate';
import { planImport, type PlannedEntry } from '@hubmile/core/fuelCards/importPlan';
import type { ColumnMapping } from '@hubmile/core/fuelCards/layouts';
import { getStatementRange, type StatementEntry } from '@hubmile/core/fuelCards/statement';
import { readStatementTable, type StatementTable } from '@hubmile/core/fuelCards/statementTable';
import { MAX_FILE_BYTES } from '@hubmile/core/records/limits';
import { getColumnMappingValue } from '../../db/accountValues';
import type { Executor } from '../../db/database';
import { findRecords } from '../../db/recordTables';
import { listExpensesInRange } from '../../db/repositories/expenseRepository';
import { AppError } from '../../utils/appError';
import type { AccountContext } from '../account/accountContext';
import type { AccountStorage } from '../accountStorage';

export interface FuelCardFile {
  name: string;
  table: StatementTable;
  /** How the driver matched these columns before. */
  rememberedMapping: ColumnMapping | null;
}

export async function pickFuelCardFile({ device, database }: AccountContext): Promise<FuelCardFile | null> {
  // Providers give CSV files many different MIME types, so the content decides.
  const file = await device.filePicker.pickFile(['*/*']);
  if (!file) return null;
  try {
    if ((await device.files.getSizeBytes(file.uri)) > MAX_FILE_BYTES) throw new AppError('file_too_large');
    const table = readStatementTable(new TextDecoder().decode(await device.files.readBytes(file.uri)));
    return {
      name: file.name,
      table,
      rememberedMapping: await database.read(getColumnMappingValue(table.signature).read),
    };
  } finally {
    await device.files.deleteTemporaryFile(file.uri);
  }
}

export async function readImportPlan(db: Executor, entries: StatementEntry[]): Promise<PlannedEntry[]> {
  const dates = getStatementRange(entries);
  if (!dates) return [];
  const nearbyExpenses = await listExpensesInRange(db, {
    from: addCalendarDays(dates.from, -1),
    to: addCalendarDays(dates.to, 1),
  });
  // Looked up by id as well, because the driver may have changed an imported expense's date.
  const importedBefore = await findRecords(
    db,
    'expense',
    entries.map((entry) => entry.expense.id),
  );
  return planImport(entries, [...nearbyExpenses, ...importedBefore]);
}

/** Adds every new entry in one transaction, and returns their count. The plan is made again inside it. */
export function importStatement({ database, records }: AccountStorage, entries: StatementEntry[]): Promise<number> {
  return database.write(async (db) => {
    const newEntries = (await readImportPlan(db, entries)).filter((entry) => entry.status === 'new');
    await records.saveRecords(
      db,
      'expense',
      newEntries.map((entry) => entry.expense),
    );
    return newEntries.length;
  });
}
