import { z } from 'zod';
import { FuelCardRowError } from './errors';

/** One product on one row, still as text. */
export interface RawPurchase {
  date: string;
  jurisdiction: string;
  vendor: string;
  unit: string;
  product: string;
  volume: string;
  amount: string;
  unitPrice: string;
  /** Text that names the volume unit and possibly the currency, such as `USD/Gallons`. */
  measure: string;
  /** The driver's choice for the file. It applies when `measure` names no unit. */
  volumeUnit?: ColumnMapping['volumeUnit'];
  /** The day of the month, when the layout has a column for it. It settles the order of day and month. */
  dayOfMonth?: string;
}

export interface Layout {
  requiredHeaders: string[];
  /** `getCell` returns empty text for a header that the file lacks. */
  readPurchases(getCell: (header: string | null) => string): RawPurchase[];
}

/** `local` is gallons in the US and litres elsewhere. */
export const FILE_VOLUME_UNITS = ['local', 'gallons', 'litres'] as const;

export const MAPPED_FIELDS = [
  'date',
  'jurisdiction',
  'volume',
  'amount',
  'unitPrice',
  'product',
  'vendor',
  'unit',
] as const;

const MEASURE_HEADERS = ['Currency', 'Currency Code', 'UOM', 'Unit of Measure'];
const optionalHeaderSchema = z.string().nullable();

/** The header of each column, for a file with one row for each product. */
export const columnMappingSchema = z
  .object({
    date: z.string('required'),
    jurisdiction: z.string('required'),
    volume: z.string('required'),
    amount: optionalHeaderSchema,
    unitPrice: optionalHeaderSchema,
    /** Without this column, every row is truck fuel. */
    product: optionalHeaderSchema,
    vendor: optionalHeaderSchema,
    unit: optionalHeaderSchema,
    /** `null` when the file does not say: rows in the US are gallons, and rows elsewhere are skipped. */
    volumeUnit: z.enum(FILE_VOLUME_UNITS).nullable(),
  })
  .refine((mapping) => mapping.amount !== null || mapping.unitPrice !== null, { path: ['amount'], error: 'required' })
  .superRefine((mapping, context) => {
    for (const field of MAPPED_FIELDS) {
      const isShared = MAPPED_FIELDS.some((other) => other !== field && mapping[other] === mapping[field]);
      if (mapping[field] !== null && isShared)
        context.addIssue({ code: 'custom', path: [field], message: 'column_reused' });
    }
  });

export type ColumnMapping = z.infer<typeof columnMappingSchema>;

export function createMappedLayout(mapping: ColumnMapping): Layout {
  return {
    requiredHeaders: MAPPED_FIELDS.flatMap((field) => mapping[field] ?? []),
    readPurchases: (getCell) => [
      {
        date: getCell(mapping.date),
        jurisdiction: getCell(mapping.jurisdiction),
        vendor: getCell(mapping.vendor),
        unit: getCell(mapping.unit),
        product: mapping.product === null ? 'Diesel' : getCell(mapping.product),
        volume: getCell(mapping.volume),
        amount: getCell(mapping.amount),
        unitPrice: getCell(mapping.unitPrice),
        measure: MEASURE_HEADERS.map(getCell).join(' '),
        volumeUnit: mapping.volumeUnit,
      },
    ],
  };
}

const EFS_LAYOUT = createMappedLayout({
  date: 'Tran Date',
  jurisdiction: 'State/Prov',
  volume: 'Qty',
  amount: 'Amt',
  unitPrice: null,
  product: 'Item',
  vendor: 'Location Name',
  unit: 'Unit',
  volumeUnit: null,
});

const TRUCK_STOP_LAYOUT = createMappedLayout({
  date: 'Orig. Date',
  jurisdiction: 'St',
  volume: 'Qty',
  amount: null,
  unitPrice: 'Retl. Price',
  product: 'Product',
  vendor: 'Truck Stop',
  unit: 'Truck #',
  volumeUnit: null,
});

// "Number of Tractor Gallons" includes other fuel, and "Total Amount Due" includes cash advances, so neither is used.
const COMDATA_PRODUCTS = [
  { product: '#2 Diesel', volumeHeader: '#2 Diesel Gallons', amountHeader: '#2 Diesel Cost Net Cost' },
  { product: '#1 Diesel', volumeHeader: 'Number 1 Fuel Gallons', amountHeader: '#1 Diesel Cost Net Cost' },
  { product: 'Reefer', volumeHeader: 'Number of Reefer Gallons', amountHeader: 'Reefer Cost Net Cost' },
  { product: 'Other fuel', volumeHeader: 'Other Fuel Gallons', amountHeader: 'Other Fuel Cost Net Cost' },
];
const ZERO_OR_BLANK = /^[0.,\s-]*$/;

const COMDATA_LAYOUT: Layout = {
  requiredHeaders: ['Transaction Date', 'Truck Stop State', '#2 Diesel Gallons', '#2 Diesel Cost Net Cost'],
  readPurchases(getCell) {
    if (!/^(n|no|false|0|)$/i.test(getCell('Cancel flag'))) throw new FuelCardRowError('cancelled');
    const products = COMDATA_PRODUCTS.filter(({ volumeHeader }) => !ZERO_OR_BLANK.test(getCell(volumeHeader)));
    if (products.length === 0) throw new FuelCardRowError('volume_missing');
    return products.map(({ product, volumeHeader, amountHeader }) => ({
      date: getCell('Transaction Date'),
      dayOfMonth: getCell('Transaction Day'),
      jurisdiction: getCell('Truck Stop State'),
      vendor: getCell('Truck Stop Name'),
      unit: getCell('Unit Number'),
      product,
      volume: getCell(volumeHeader),
      amount: getCell(amountHeader),
      unitPrice: '',
      measure: /^c/i.test(getCell('Billable Currency')) ? 'CAD/Gallons' : 'USD/Gallons',
    }));
  },
};

export const KNOWN_LAYOUTS = [COMDATA_LAYOUT, EFS_LAYOUT, TRUCK_STOP_LAYOUT];
