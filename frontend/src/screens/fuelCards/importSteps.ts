import { createMappedLayout } from '@hubmile/core/fuelCards/layouts';
import { readStatement, type Statement } from '@hubmile/core/fuelCards/statement';
import type { AmbiguousDate, DateOrder } from '@hubmile/core/fuelCards/statementDates';
import { uniq } from 'es-toolkit';
import type { FuelCardFile } from '../../services/files/fuelCardImport';

export type ImportStep = { file: FuelCardFile } & (
  | { kind: 'columns' }
  | { kind: 'dateOrder'; example: AmbiguousDate }
  | { kind: 'units'; statement: Statement; units: (string | null)[] }
  | { kind: 'preview'; statement: Statement }
);

/** Reads the file as far as possible, and returns the next question or the preview. */
export function getNextStep(file: FuelCardFile, dateOrder: DateOrder | null = null): ImportStep {
  const layout = file.table.knownLayout ?? (file.rememberedMapping && createMappedLayout(file.rememberedMapping));
  if (!layout) return { file, kind: 'columns' };
  const statement = readStatement(file.table, layout, dateOrder);
  if ('ambiguousDate' in statement) return { file, kind: 'dateOrder', example: statement.ambiguousDate };
  const units = uniq(statement.entries.map((entry) => entry.expense.unitNumber));
  return units.length > 1 ? { file, kind: 'units', statement, units } : { file, kind: 'preview', statement };
}

export function selectUnits(statement: Statement, units: (string | null)[]): Statement {
  return { ...statement, entries: statement.entries.filter((entry) => units.includes(entry.expense.unitNumber)) };
}
