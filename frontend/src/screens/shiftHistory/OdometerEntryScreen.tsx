import { zodResolver } from '@hookform/resolvers/zod';
import { splitOdometerMiles } from '@hubmile/core/mileage/odometerSplit';
import { getJurisdictionMiles } from '@hubmile/core/mileage/shiftMiles';
import { getOdometerMiles } from '@hubmile/core/records/shift';
import { isEqual, pick } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { Controller, useFieldArray, useForm, useWatch, type Control } from 'react-hook-form';
import { AppText } from '../../components/base/AppText';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { IconButton } from '../../components/base/IconButton';
import { DateField } from '../../components/fields/DateField';
import { JurisdictionField } from '../../components/fields/JurisdictionField';
import { FormTextField } from '../../components/fields/TextField';
import { UnitNumberField } from '../../components/fields/UnitNumberField';
import { Card } from '../../components/layout/Card';
import { Grid } from '../../components/layout/Grid';
import { Footer, Screen, ScrollBody } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { LoadField } from '../../components/records/LoadField';
import { AsyncContent } from '../../components/states/AsyncContent';
import { findRecord } from '../../db/recordTables';
import { useAccount, useDeviceId } from '../../hooks/useApp';
import { useToday } from '../../hooks/useClock';
import { useSnapshotQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/routes';
import {
  buildManualShift,
  odometerFormSchema,
  readOdometerFormValues,
  type OdometerFormOutput,
  type OdometerFormValues,
} from './shiftForms';

const DISTANCE_FIELDS = ['startOdo', 'endOdo', 'split'] as const;

function SplitEditor({ control }: { control: Control<OdometerFormValues, unknown, OdometerFormOutput> }) {
  const { t, formatDistance } = useLocale();
  const { fields, append, remove } = useFieldArray({ control, name: 'split' });
  const parsed = odometerFormSchema.safeParse(useWatch({ control })).data;
  const preview = parsed && splitOdometerMiles(getOdometerMiles(parsed.startOdo, parsed.endOdo), parsed.split);
  const pendingMiles = getJurisdictionMiles(preview?.miles ?? [], null);

  return (
    <>
      <SectionHeader title={t('shift.milesByJurisdiction')}>
        <Button
          variant="tinted"
          icon="add"
          label={t('common.add')}
          onPress={() => append({ jurisdiction: null, miles: '' }, { shouldFocus: false })}
        />
      </SectionHeader>
      <AppText variant="hint" color="textMuted">
        {t('history.splitHint')}
      </AppText>
      {fields.map((entry, index) => (
        <Card key={entry.id}>
          <Grid minColumnWidth={140}>
            <Controller
              control={control}
              name={`split.${index}.jurisdiction`}
              render={({ field }) => <JurisdictionField value={field.value} onChange={field.onChange} />}
            />
            <FormTextField
              control={control}
              name={`split.${index}.miles`}
              label={t('common.miles')}
              placeholder={t('history.remainder')}
              inputMode="decimal"
              trailing={
                fields.length > 1 && (
                  <IconButton
                    icon="trash-outline"
                    color="textMuted"
                    label={t('common.remove')}
                    onPress={() => remove(index)}
                  />
                )
              }
            />
          </Grid>
        </Card>
      ))}
      {pendingMiles > 0 && (
        <Banner tone="warning" message={t('history.splitPending', { miles: formatDistance(pendingMiles) })} />
      )}
      {preview && pendingMiles === 0 && (
        <Banner tone="success" message={t('history.splitComplete', { miles: formatDistance(preview.totalMiles) })} />
      )}
    </>
  );
}

function OdometerForm({ shiftId, defaultValues }: { shiftId: string | undefined; defaultValues: OdometerFormValues }) {
  const { t } = useLocale();
  const { device, database, records } = useAccount();
  const deviceId = useDeviceId();
  const [id] = useState(() => shiftId ?? device.createUuid());
  const { control, handleSubmit, getValues, formState } = useForm({
    defaultValues,
    resolver: zodResolver(odometerFormSchema),
  });
  const leaveScreen = useUnsavedChangesGuard(formState.isDirty);

  const saveShift = handleSubmit(async (values) => {
    await database.write(async (db) => {
      const previous = await findRecord(db, 'shift', id);
      const data = buildManualShift(values, previous, deviceId, device.trackingClock.now());
      // Untouched readings and split keep the stored miles, with their adjustments.
      const hasSameDistances = DISTANCE_FIELDS.every((field) => isEqual(getValues(field), defaultValues[field]));
      const keptMiles = previous && hasSameDistances && pick(previous, ['miles', 'totalMiles', 'reviewed']);
      await records.saveRecords(db, 'shift', [{ ...data, ...keptMiles, id }]);
    });
    leaveScreen();
  });

  return (
    <>
      <ScrollBody>
        <Grid>
          <Controller
            control={control}
            name="startDate"
            render={({ field }) => (
              <DateField refusesFuture label={t('common.date')} value={field.value} onChange={field.onChange} />
            )}
          />
          <UnitNumberField control={control} name="unitNumber" />
        </Grid>
        <Grid minColumnWidth={136}>
          <FormTextField control={control} name="startOdo" label={t('history.startOdometer')} inputMode="decimal" />
          <FormTextField control={control} name="endOdo" label={t('history.endOdometer')} inputMode="decimal" />
        </Grid>
        <Controller
          control={control}
          name="loadId"
          render={({ field }) => <LoadField value={field.value} onChange={field.onChange} />}
        />
        <SplitEditor control={control} />
      </ScrollBody>
      <Footer>
        <Button isLarge grows label={t('history.save')} onPress={saveShift} />
      </Footer>
    </>
  );
}

export function OdometerEntryScreen({ route: { params } }: ScreenProps<'OdometerEntry'>) {
  const { t } = useLocale();
  const today = useToday();
  const values = useSnapshotQuery(useCallback((db) => readOdometerFormValues(db, params, today), [params, today]));
  return (
    <Screen title={t('history.odometerTitle')}>
      <AsyncContent value={values}>
        {(defaultValues) => <OdometerForm shiftId={params.shiftId} defaultValues={defaultValues} />}
      </AsyncContent>
    </Screen>
  );
}
