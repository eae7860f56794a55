import { zodResolver } from '@hookform/resolvers/zod';
import { JURISDICTION_CODES, type Jurisdiction } from '@hubmile/core/jurisdictions/codes';
import {
  addMiles,
  adjustMiles,
  assignPendingMiles,
  DISPLAY_TOLERANCE_MILES,
  removeJurisdiction,
  undoAdjustment,
  type ShiftMiles,
} from '@hubmile/core/mileage/shiftMiles';
import { formatMilesText, milesTextSchema, requiredNumberSchema } from '@hubmile/core/numbers/typedNumbers';
import { jurisdictionSchema } from '@hubmile/core/records/fields';
import { MAX_ODOMETER_MILES_PER_SHIFT } from '@hubmile/core/records/limits';
import type { JurisdictionMiles, Shift } from '@hubmile/core/records/shift';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/base/Button';
import { JurisdictionField } from '../../components/fields/JurisdictionField';
import { FormTextField } from '../../components/fields/TextField';
import { Row } from '../../components/layout/Stack';
import { FormSheet } from '../../components/overlays/FormSheet';
import { useLocale } from '../../hooks/useLocale';
import { useRecordUpdate } from '../../hooks/useRecordUpdate';

const MILES_OPERATIONS = { adjust: adjustMiles, add: addMiles, assignPending: assignPendingMiles };

export interface MilesEdit {
  kind: keyof typeof MILES_OPERATIONS;
  /** Set when an existing row is adjusted. */
  jurisdiction?: Jurisdiction;
  /** The miles that the field starts with. */
  miles: number | null;
}

function createFormSchema({ kind, miles }: MilesEdit) {
  const milesLimit =
    kind === 'assignPending'
      ? requiredNumberSchema.max((miles ?? 0) + DISPLAY_TOLERANCE_MILES, 'miles_over_pending')
      : requiredNumberSchema.max((miles ?? 0) + MAX_ODOMETER_MILES_PER_SHIFT, 'miles_too_large');
  return z.object({
    jurisdiction: jurisdictionSchema.nullable().pipe(z.enum(JURISDICTION_CODES, 'required')),
    miles: milesTextSchema.pipe(milesLimit),
  });
}

export function MilesSheet({ shift, edit, onClose }: { shift: Shift; edit: MilesEdit; onClose: () => void }) {
  const { t, getJurisdictionName } = useLocale();
  const updateShift = useRecordUpdate('shift', shift.id);
  const fixedJurisdiction = edit.jurisdiction;
  const isAdjusted = shift.miles.some((row) => row.jurisdiction === fixedJurisdiction && row.adjusted);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    defaultValues: { jurisdiction: fixedJurisdiction ?? null, miles: formatMilesText(edit.miles) },
    resolver: zodResolver(createFormSchema(edit)),
  });

  async function changeMiles(change: (rows: JurisdictionMiles[]) => ShiftMiles): Promise<void> {
    await updateShift((current) => ({ ...change(current.miles), reviewed: false }));
    onClose();
  }

  const saveMiles = handleSubmit(async ({ jurisdiction, miles }) => {
    // The field shows a rounded value, which must not be saved as an adjustment.
    if (fixedJurisdiction && !isDirty) return onClose();
    await changeMiles((rows) => MILES_OPERATIONS[edit.kind](rows, jurisdiction, miles));
  });

  return (
    <FormSheet
      title={t(`history.edit.${edit.kind}`, { name: getJurisdictionName(fixedJurisdiction ?? null) })}
      submitLabel={t('common.save')}
      onSubmit={saveMiles}
      onClose={onClose}
    >
      {!fixedJurisdiction && (
        <Controller
          control={control}
          name="jurisdiction"
          render={({ field, fieldState }) => (
            <JurisdictionField value={field.value} onChange={field.onChange} errorCode={fieldState.error?.message} />
          )}
        />
      )}
      <FormTextField control={control} name="miles" label={t('common.miles')} inputMode="decimal" selectTextOnFocus />
      {fixedJurisdiction && (
        <Row align="stretch">
          {isAdjusted && (
            <Button
              variant="tinted"
              grows
              icon="arrow-undo"
              label={t('history.undo')}
              onPress={() => changeMiles((rows) => undoAdjustment(rows, fixedJurisdiction))}
            />
          )}
          {edit.miles !== 0 && (
            <Button
              variant="dangerTinted"
              grows
              icon="trash-outline"
              label={t('common.remove')}
              onPress={() => changeMiles((rows) => removeJurisdiction(rows, fixedJurisdiction))}
            />
          )}
        </Row>
      )}
    </FormSheet>
  );
}
