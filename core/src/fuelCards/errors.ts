export const MAX_IMPORT_ROWS = 50_000;

type FileErrorCode =
  'not_csv' | 'no_rows' | 'too_many_rows' | 'unclosed_quote' | 'duplicate_column' | 'mixed_date_order';

/** The file as a whole cannot be imported. `value` is the offending line number or text. */
export class FuelCardFileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    readonly value = '',
  ) {
    super(`Fuel-card file refused: ${code} ${value}`);
  }
}

export type RowErrorCode =
  | 'column_count'
  | 'cancelled'
  | 'date_invalid'
  | 'jurisdiction_unknown'
  | 'product_unknown'
  | 'volume_missing'
  | 'volume_unit_unknown'
  | 'amount_missing'
  | 'foreign_currency'
  | 'number_invalid'
  | 'number_negative'
  | 'number_ambiguous'
  | 'out_of_range';

/** One row cannot be imported. `value` is the offending cell. */
export class FuelCardRowError extends Error {
  constructor(
    readonly code: RowErrorCode,
    readonly value = '',
  ) {
    super(`Fuel-card row skipped: ${code} ${value}`);
  }
}

export interface SkippedRow {
  line: number;
  code: RowErrorCode;
  value: string;
}
