import { toCalendarDate } from '@hubmile/core/calendar/calendarDate';
import { usesLitres } from '@hubmile/core/jurisdictions/codes';
import {
  amountTextSchema,
  formatAmountText,
  gallonsTextSchema,
  litresTextSchema,
  requiredNumberSchema,
} from '@hubmile/core/numbers/typedNumbers';
import { convertLitresToGallons } from '@hubmile/core/numbers/volume';
import { expenseSchema, FUEL_KINDS, gallonsSchema, type ExpenseData } from '@hubmile/core/records/expense';
import { jurisdictionSchema, optionalNameTextSchema } from '@hubmile/core/records/fields';
import { pick } from 'es-toolkit';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Executor } from '../../db/database';
import { findRecord } from '../../db/recordTables';
import { listAttachments, saveAttachments, type Attachment } from '../../db/repositories/documentRepository';
import { readEditorSource, type EditorSource } from '../../db/repositories/draftRepository';
import { deleteOutboxEntryOfExpense, enqueueRequest, findLatestRequest } from '../../db/repositories/requestRepository';
import { findLastUnitNumber, listOpenShifts } from '../../db/repositories/shiftRepository';
import type { StackRoutes } from '../../navigation/routes';
import type { Account } from '../../services/account/openAccount';
import { mergeEdits } from '../../utils/mergeEdits';

const VOLUME_SCHEMAS = {
  gallons: gallonsTextSchema.pipe(gallonsSchema.nullable()),
  litres: litresTextSchema
    .transform((litres) => litres && convertLitresToGallons(litres))
    .pipe(gallonsSchema.nullable()),
};

const fieldsSchema = expenseSchema.pick({ date: true, category: true, vendor: true, note: true }).extend({
  amount: amountTextSchema.pipe(requiredNumberSchema),
  jurisdiction: jurisdictionSchema.nullable(),
  volume: z.string(),
  /** `null` follows the jurisdiction. */
  volumeUnit: z.enum(['gallons', 'litres']).nullable(),
  fuelKind: z.enum(FUEL_KINDS),
  unitNumber: optionalNameTextSchema,
  loadId: z.string().nullable(),
  attachments: z.array(z.custom<Attachment>()),
  requestsReimbursement: z.boolean(),
});

export type ExpenseFormValues = z.input<typeof fieldsSchema>;
type VolumeFields = Pick<ExpenseFormValues, 'volume' | 'volumeUnit' | 'jurisdiction'>;

export function getVolumeUnit({ volumeUnit, jurisdiction }: VolumeFields): keyof typeof VOLUME_SCHEMAS {
  return volumeUnit ?? (jurisdiction && usesLitres(jurisdiction) ? 'litres' : 'gallons');
}

export function parseGallons(fields: VolumeFields) {
  return VOLUME_SCHEMAS[getVolumeUnit(fields)].safeParse(fields.volume);
}

export const expenseFormSchema = fieldsSchema.transform((fields, context) => {
  const isFuel = fields.category === 'fuel';
  const { data: gallons = null, error } = parseGallons({ ...fields, volume: isFuel ? fields.volume : '' });
  if (error) context.addIssue({ code: 'custom', path: ['volume'], message: error.issues[0]?.message });
  return { ...fields, gallons, amountCents: fields.amount, unitNumber: isFuel ? fields.unitNumber : null };
});

type ExpenseFormOutput = z.output<typeof expenseFormSchema>;
export type ExpenseForm = UseFormReturn<ExpenseFormValues, unknown, ExpenseFormOutput>;

async function readNewExpenseDefaults(
  db: Executor,
  { device }: Account,
  loadId: string | undefined,
): Promise<Omit<ExpenseData, 'amountCents' | 'reviewed' | 'revision'>> {
  const [openShift] = await listOpenShifts(db);
  return {
    date: toCalendarDate(device.trackingClock.now()),
    category: 'fuel',
    vendor: '',
    note: '',
    jurisdiction: null,
    gallons: null,
    fuelKind: 'truck',
    loadId: loadId ?? openShift?.loadId ?? null,
    unitNumber: await findLastUnitNumber(db),
  };
}

export async function readExpenseSource(
  db: Executor,
  account: Account,
  { expenseId, loadId }: StackRoutes['ExpenseEditor'],
): Promise<EditorSource<ExpenseFormValues> | null> {
  const expense = await findRecord(db, 'expense', expenseId ?? null);
  if (expenseId && !expense) return null;
  const fields = expense ?? (await readNewExpenseDefaults(db, account, loadId));
  const expenseIds = expense ? [expense.id] : [];
  const latestRequest = expense && (await findLatestRequest(db, expense.id));

  return readEditorSource<ExpenseFormValues>(db, 'expense', expenseId ?? null, {
    ...pick(fields, ['date', 'category', 'vendor', 'note', 'jurisdiction', 'fuelKind', 'loadId']),
    amount: expense ? formatAmountText(expense.amountCents) : '',
    volume: String(fields.gallons ?? ''),
    // A stored volume is in gallons, whatever the jurisdiction.
    volumeUnit: fields.gallons === null ? null : 'gallons',
    unitNumber: fields.unitNumber ?? '',
    attachments: await listAttachments(db, expenseIds),
    requestsReimbursement: latestRequest?.status === 'waiting',
  });
}

export function saveExpense(
  { device, database, records, profile }: Account,
  id: string,
  output: ExpenseFormOutput,
  savedValues: ExpenseFormValues,
): Promise<void> {
  const { fleetId } = profile.store.getState();
  return database.write(async (db) => {
    const stored = await findRecord(db, 'expense', id);
    const fields = stored ? mergeEdits(stored, expenseFormSchema.safeParse(savedValues).data ?? {}, output) : output;
    const iftaFields = ['date', 'category', 'fuelKind', 'jurisdiction', 'gallons'] as const;
    const reviewed = stored?.reviewed === true && iftaFields.every((field) => stored[field] === fields[field]);
    await records.saveRecords(db, 'expense', [{ ...fields, id, reviewed, revision: (stored?.revision ?? 0) + 1 }]);
    await saveAttachments(
      db,
      records,
      { parentType: 'expense', parentId: id },
      { previous: savedValues.attachments, next: output.attachments },
    );

    // An unsent request takes a new id: the server may already hold the old one, which this write withdraws.
    await deleteOutboxEntryOfExpense(db, id);
    if (output.requestsReimbursement && fleetId)
      await enqueueRequest(db, {
        id: device.createUuid(),
        expenseId: id,
        fleetId,
        createdAt: await records.getCorrectedTime(db),
      });
  });
}
