import { zodResolver } from '@hookform/resolvers/zod';
import type { Shift } from '@hubmile/core/records/shift';
import { useForm } from 'react-hook-form';
import { FormTextField } from '../../components/fields/TextField';
import { UnitNumberField } from '../../components/fields/UnitNumberField';
import { Grid } from '../../components/layout/Grid';
import { FormSheet } from '../../components/overlays/FormSheet';
import { useLocale } from '../../hooks/useLocale';
import { useRecordUpdate } from '../../hooks/useRecordUpdate';
import { getReadingTexts, readingsFormSchema } from './shiftForms';

export function ReadingsSheet({ shift, onClose }: { shift: Shift; onClose: () => void }) {
  const { t } = useLocale();
  const updateShift = useRecordUpdate('shift', shift.id);
  const { control, handleSubmit } = useForm({
    defaultValues: getReadingTexts(shift),
    resolver: zodResolver(readingsFormSchema),
  });

  const saveReadings = handleSubmit(async (readings) => {
    await updateShift({ ...readings, reviewed: false });
    onClose();
  });

  return (
    <FormSheet
      title={t('history.unitAndOdometer')}
      submitLabel={t('common.save')}
      onSubmit={saveReadings}
      onClose={onClose}
    >
      <UnitNumberField control={control} name="unitNumber" />
      <Grid>
        <FormTextField control={control} name="startOdo" label={t('history.startOdometer')} inputMode="decimal" />
        <FormTextField control={control} name="endOdo" label={t('history.endOdometer')} inputMode="decimal" />
      </Grid>
    </FormSheet>
  );
}
