import { z } from 'zod';
import { calendarDateSchema, centsSchema, idSchema, jurisdictionSchema, nameSchema, noteSchema } from './fields';
import { MAX_GALLONS } from './limits';

export const EXPENSE_CATEGORIES = ['fuel', 'toll', 'repair', 'food', 'parking', 'other'] as const;
export const FUEL_KINDS = ['truck', 'reefer', 'def'] as const;

export const gallonsSchema = z.number().min(0, 'number_negative').max(MAX_GALLONS, 'volume_too_large');

export const expenseSchema = z.object({
  date: calendarDateSchema,
  category: z.enum(EXPENSE_CATEGORIES),
  amountCents: centsSchema,
  vendor: nameSchema,
  jurisdiction: jurisdictionSchema.nullable().default(null),
  gallons: gallonsSchema.nullable().default(null),
  /** Applies only when `category` is `fuel`. Only `truck` counts for IFTA. */
  fuelKind: z.enum(FUEL_KINDS).default('truck'),
  note: noteSchema,
  /** Rises with an edit that no other field shows, such as a new receipt. */
  revision: z.int().min(0).default(0),
  loadId: idSchema.nullable().default(null),
  unitNumber: nameSchema.nullable().default(null),
  /** The driver dismissed this record's pre-filing checks. */
  reviewed: z.boolean().default(false),
});

export type ExpenseData = z.infer<typeof expenseSchema>;
export type Expense = ExpenseData & { id: string };
export type ExpenseCategory = Expense['category'];
export type FuelKind = Expense['fuelKind'];
