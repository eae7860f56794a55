import { describe, expect, it } from 'vitest';
import { createMappedLayout } from './layouts';
import { readStatement } from './statement';
import { readStatementTable } from './statementTable';

const EFS_HEADER = 'Tran Date,Unit,Location Name,State/ Prov,Item,Qty,Amt,Currency';
const EFS_ROWS = [
  '2026-08-03,7,Plaza One,IA,ULSD,110.25,402.41,USD/Gallons',
  '2026-08-03,7,Plaza One,IA,DEFD,4.5,18.90,USD/Gallons',
  '2026-08-14,7,Plaza Two,NE,ULSR,20.125,70.00,USD/Gallons',
  '2026-08-14,7,Plaza Two,NE,SCLE,1,14.50,USD/Gallons',
];
const EFS_FILE = [EFS_HEADER, ...EFS_ROWS].join('\n');

function readText(text, dateOrder = null) {
  const table = readStatementTable(text);
  return readStatement(table, table.knownLayout, dateOrder);
}

function summarizeEntries({ entries }) {
  return entries.map(({ expense }) => [
    expense.date,
    expense.category === 'fuel' ? expense.fuelKind : 'other',
    expense.gallons,
    expense.amountCents,
  ]);
}

describe('known layouts', () => {
  it('reads each EFS product as its own kind', () => {
    expect(summarizeEntries(readText(EFS_FILE))).toEqual([
      ['2026-08-03', 'truck', 110.25, 40_241],
      ['2026-08-03', 'def', 4.5, 1890],
      ['2026-08-14', 'reefer', 20.125, 7000],
      ['2026-08-14', 'other', null, 1450],
    ]);
  });

  it("reads Comdata's diesel and net cost columns, and skips a cancelled row", () => {
    const statement = readText(
      [
        'Transaction Date,Transaction Day,Truck Stop State,Total Amount Due,Number of Tractor Gallons,#2 Diesel Gallons,#2 Diesel Cost Net Cost,Cancel flag',
        '08/03/2026,3,OK,$520.00,108.5,100.50 ,$301.50000,N',
        '08/04/2026,4,OK,$300.00,90,90,$270.00000,Y',
      ].join('\n'),
    );
    expect(summarizeEntries(statement)).toEqual([['2026-08-03', 'truck', 100.5, 30_150]]);
    expect(statement.skippedRows).toMatchObject([{ line: 3, code: 'cancelled' }]);
  });

  it('prices a truck-stop row by its unit price, and tells DEF from diesel', () => {
    const statement = readText(
      [
        'Orig. Date,Truck #,St,Truck Stop,Product,Qty,Retl. Price',
        '2026/08/03,7,WY,Plaza,DEF Diesel Exhaust Fluid,10,4.199',
        '2026/08/03,7,WY,Plaza,Diesel 2,100.5,3.85',
      ].join('\n'),
    );
    expect(summarizeEntries(statement)).toEqual([
      ['2026-08-03', 'def', 10, 4199],
      ['2026-08-03', 'truck', 100.5, 38_693],
    ]);
  });

  it('converts a row in litres', () => {
    expect(readText(`${EFS_HEADER}\n2026-08-03,7,Plaza,ON,ULSD,500,600.00,USD/Liters`).entries[0].expense.gallons).toBe(
      132.1,
    );
  });
});

describe('a file saved again by a spreadsheet', () => {
  const listIds = (text) => readText(text).entries.map((entry) => entry.expense.id);

  it.each([
    [
      'semicolons and decimal commas under a title',
      `Fuel report\n\n${EFS_FILE.replaceAll(',', ';').replaceAll('.', ',')}\n`,
    ],
    ['upper case and blank rows', EFS_FILE.toUpperCase().replaceAll('\n', '\r\n,,,\r\n')],
    ['US dates', EFS_FILE.replace(/2026-08-0?(\d+)/g, '8/$1/26')],
    ['day-first dates', EFS_FILE.replace(/2026-08-(\d+)/g, '$1.08.2026 14:05')],
    ['month names', EFS_FILE.replace(/2026-08-(\d+)/g, '"Aug $1, 2026"')],
    ['serial dates', EFS_FILE.replaceAll('2026-08-03', '46237').replaceAll('2026-08-14', '46248')],
    ['a unit number with a decimal point', EFS_FILE.replaceAll(',7,', ',7.0,')],
    ['a repeated header', [EFS_HEADER, EFS_ROWS[0], EFS_HEADER, ...EFS_ROWS.slice(1)].join('\n')],
  ])('gives the same ids with %s', (_name, text) => {
    expect(listIds(text)).toEqual(listIds(EFS_FILE));
  });

  it('asks when no date settles the order of day and month', () => {
    expect(readText(EFS_FILE.replace(/2026-08-\d+/g, '8/3/2026')).ambiguousDate).toEqual({
      text: '8/3/2026',
      readings: [
        { order: 'month_first', date: '2026-08-03' },
        { order: 'day_first', date: '2026-03-08' },
      ],
    });
  });

  it('asks when a short year may come first', () => {
    const { readings } = readText(EFS_FILE.replaceAll('2026-08-', '26/08/')).ambiguousDate;
    expect(readings.map(({ date }) => date)).toEqual(['2003-08-26', '2026-08-03']);
  });

  it('reads 1,200 as thousands in a file with decimal points', () => {
    expect(readText(EFS_FILE.replace('402.41', '"1,200"')).entries[0].expense.amountCents).toBe(120_000);
  });
});

it('skips a charge together with its reversal', () => {
  const reversal = EFS_ROWS[0].replace('110.25,402.41', '-110.25,-402.41');
  expect(readText(`${EFS_FILE}\n${reversal}`).skippedRows).toMatchObject([
    { line: 2, code: 'cancelled' },
    { line: 6, code: 'cancelled' },
  ]);
});

it("reads matched columns in each country's own unit", () => {
  const table = readStatementTable('Day,Where,Volume,Paid\n2026-08-03,MI,120.5,450.00\n2026-08-04,ON,500,470.00');
  const mapping = {
    date: 'Day',
    jurisdiction: 'Where',
    volume: 'Volume',
    amount: 'Paid',
    unitPrice: null,
    product: null,
    vendor: null,
    unit: null,
    volumeUnit: 'local',
  };
  expect(readStatement(table, createMappedLayout(mapping), null).entries.map(({ expense }) => expense.gallons)).toEqual(
    [120.5, 132.1],
  );
});

it('gives identical rows distinct ids', () => {
  const [first, second] = readText([EFS_HEADER, EFS_ROWS[0], EFS_ROWS[0]].join('\n')).entries;
  expect(first.expense.id).not.toBe(second.expense.id);
});

it.each([
  ['2026-08-03', '2026-02-30', 'date_invalid'],
  [',IA,', ',ZZ,', 'jurisdiction_unknown'],
  ['ULSD', 'CADV', 'product_unknown'],
  ['110.25', '-110.25', 'number_negative'],
  ['110.25', '', 'volume_missing'],
  ['402.41', '', 'amount_missing'],
  ['402.41', '2000000.00', 'out_of_range'],
  ['USD/Gallons', 'CAD/Liters', 'foreign_currency'],
  ['IA,ULSD,110.25,402.41,USD/Gallons', 'ON,ULSD,110.25,402.41,', 'volume_unit_unknown'],
  ['Plaza One', 'Plaza, One', 'column_count'],
])('skips only the row in which %j became %j', (original, replacement, code) => {
  const { entries, skippedRows } = readText(EFS_FILE.replace(original, replacement));
  expect(skippedRows).toMatchObject([{ line: 2, code }]);
  expect(entries).toHaveLength(3);
});

it.each([
  ['not_csv', 'PK\x03\x04\0\0'],
  ['no_rows', EFS_HEADER],
  ['unclosed_quote', EFS_FILE.replace('Plaza One', '"Plaza One')],
  ['duplicate_column', EFS_FILE.replace('Currency', 'Qty')],
  ['mixed_date_order', EFS_FILE.replace('2026-08-03', '8/13/2026').replace('2026-08-14', '14/8/2026')],
  ['too_many_rows', EFS_HEADER + `\n${EFS_ROWS[0]}`.repeat(50_001)],
])('refuses a file as %s', (code, text) => {
  expect(() => readText(text)).toThrow(expect.objectContaining({ code }));
});
