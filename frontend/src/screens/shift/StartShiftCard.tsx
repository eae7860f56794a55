import { zodResolver } from '@hookform/resolvers/zod';
import { milesTextSchema } from '@hubmile/core/numbers/typedNumbers';
import { optionalNameTextSchema } from '@hubmile/core/records/fields';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/base/Button';
import { FormTextField } from '../../components/fields/TextField';
import { UnitNumberField } from '../../components/fields/UnitNumberField';
import { Card } from '../../components/layout/Card';
import { Grid } from '../../components/layout/Grid';
import { Column } from '../../components/layout/Stack';
import { LoadField } from '../../components/records/LoadField';
import type { LocationRefusal } from '../../device/location';
import { useConfirmation, useServices } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import { SPACING } from '../../theme/tokens';
import { LocationRefusalBanner } from './LocationRefusalBanner';

const formSchema = z.object({
  unitNumber: optionalNameTextSchema,
  startOdo: milesTextSchema,
  loadId: z.string().nullable(),
});

export function StartShiftCard({ lastUnitNumber }: { lastUnitNumber: string }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { device, tracking, notifier } = useServices();
  const requestConfirmation = useConfirmation();
  const [refusal, setRefusal] = useState<LocationRefusal | null>(null);
  const { control, handleSubmit, getValues } = useForm({
    defaultValues: { unitNumber: lastUnitNumber, startOdo: '', loadId: null },
    resolver: zodResolver(formSchema),
  });

  /** The system asks only once, so the reason comes before its dialog. */
  async function confirmLocationUse(): Promise<boolean> {
    if ((await device.location.getAccess()) !== 'undetermined') return true;
    return requestConfirmation({
      title: t('shift.explainTitle'),
      message: t('shift.explainMessage'),
      confirmLabel: t('common.continue'),
    });
  }

  const startShift = handleSubmit(async (start) => {
    if (!(await confirmLocationUse())) return;
    const startRefusal = await tracking.startShift(start);
    setRefusal(startRefusal);
    if (!startRefusal) await notifier.register();
  });

  return (
    <Card style={{ paddingBottom: SPACING.tiny }}>
      <Grid minColumnWidth={110}>
        <UnitNumberField control={control} name="unitNumber" />
        <FormTextField
          control={control}
          name="startOdo"
          label={t('shift.odometer')}
          placeholder={t('common.optional')}
          inputMode="decimal"
        />
      </Grid>
      <Controller
        control={control}
        name="loadId"
        render={({ field }) => <LoadField value={field.value} onChange={field.onChange} />}
      />
      {refusal && <LocationRefusalBanner refusal={refusal} />}
      <Column gap="tiny">
        <Button isLarge icon="play" label={t('shift.start')} onPress={startShift} />
        <Button
          variant="ghost"
          label={t('shift.enterOdometer')}
          onPress={() => navigation.navigate('OdometerEntry', { typedValues: getValues() })}
        />
      </Column>
    </Card>
  );
}
