import { zodResolver } from '@hookform/resolvers/zod';
import { milesTextSchema } from '@hubmile/core/numbers/typedNumbers';
import { validateOdometerRange, type Shift } from '@hubmile/core/records/shift';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { AppText } from '../../components/base/AppText';
import { FormTextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/overlays/FormSheet';
import { useServices } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';

const formSchema = z
  .object({ startOdo: z.number().nullable(), endOdo: milesTextSchema })
  .superRefine(validateOdometerRange);

export function EndShiftSheet({ shift, onClose }: { shift: Shift; onClose: () => void }) {
  const { t, formatNumber } = useLocale();
  const navigation = useNavigation();
  const { tracking } = useServices();
  const { startOdo } = shift;
  const { control, handleSubmit } = useForm({
    defaultValues: { startOdo, endOdo: '' },
    resolver: zodResolver(formSchema),
  });

  const endShift = handleSubmit(async ({ endOdo }) => {
    await tracking.endShift(endOdo);
    onClose();
    navigation.navigate('ShiftDetail', { shiftId: shift.id });
  });

  return (
    <FormSheet title={t('shift.endTitle')} submitLabel={t('shift.end')} onSubmit={endShift} onClose={onClose}>
      <AppText color="textSecondary">{t('shift.endHint')}</AppText>
      <FormTextField
        control={control}
        name="endOdo"
        label={t('history.endOdometer')}
        placeholder={t('common.optional')}
        hint={startOdo === null ? undefined : t('shift.startedAtReading', { reading: formatNumber(startOdo, 1) })}
        inputMode="decimal"
      />
    </FormSheet>
  );
}
