import { deriveLoadStatus } from '@hubmile/core/loads/loadProgress';
import { MAX_STOPS_PER_LOAD } from '@hubmile/core/records/limits';
import { STOP_KINDS } from '@hubmile/core/records/load';
import { Controller, useFieldArray, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { IconButton } from '../../components/base/IconButton';
import { Checkbox } from '../../components/fields/Checkbox';
import { DateField } from '../../components/fields/DateField';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { FormTextField } from '../../components/fields/TextField';
import { Card } from '../../components/layout/Card';
import { Toolbar } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Row } from '../../components/layout/Stack';
import { useConfirmation, useServices } from '../../hooks/useApp';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { SPACING } from '../../theme/tokens';
import { createBlankStop, type LoadForm } from './loadForm';

/** Shown above the form, because the list itself may be scrolled out of view. */
export function StopListError({ form: { control } }: { form: LoadForm }) {
  const { describeValidationCode } = useLocale();
  const { errors } = useFormState({ control, name: 'stops' });
  const errorCode = errors.stops?.root?.message ?? errors.stops?.message;
  return (
    errorCode !== undefined && (
      <Toolbar>
        <Banner tone="danger" message={describeValidationCode(errorCode)} />
      </Toolbar>
    )
  );
}

export function StopsEditor({ form: { control, getValues, setValue } }: { form: LoadForm }) {
  const { t } = useLocale();
  const { createUuid } = useServices().device;
  const today = useToday();
  const requestConfirmation = useConfirmation();
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'stops', keyName: 'fieldKey' });

  function addStop(): void {
    const stops = getValues('stops');
    const kind = stops.some((stop) => stop.kind === 'pickup') ? 'delivery' : 'pickup';
    append(createBlankStop(createUuid(), kind, stops.at(-1)?.scheduledAt.slice(0, 10) ?? today));
  }

  function toggleDone(index: number): void {
    const isDone = !getValues(`stops.${index}.done`);
    setValue(`stops.${index}.done`, isDone);
    setValue('status', deriveLoadStatus(getValues('status'), getValues('stops'), isDone));
  }

  async function removeStop(index: number): Promise<void> {
    const address = getValues(`stops.${index}.address`);
    const confirmation = {
      title: t('loads.removeStop'),
      message: address,
      confirmLabel: t('common.remove'),
      isDestructive: true,
    };
    if (address === '' || (await requestConfirmation(confirmation))) remove(index);
  }

  return (
    <>
      <SectionHeader title={t('loads.stops')}>
        <Button
          variant="tinted"
          icon="add"
          label={t('loads.addStop')}
          isDisabled={fields.length >= MAX_STOPS_PER_LOAD}
          onPress={addStop}
        />
      </SectionHeader>

      {fields.length >= MAX_STOPS_PER_LOAD && <Banner tone="info" message={t('validation.too_many_stops')} />}
      {fields.map(({ fieldKey }, index) => (
        <Card key={fieldKey} role="group" aria-label={t('loads.stopNumbered', { number: index + 1 })}>
          <Controller
            control={control}
            name={`stops.${index}.kind`}
            render={({ field }) => (
              <SegmentedControl
                label={t('loads.stopKindLabel')}
                options={STOP_KINDS.map((value) => ({ value, label: t(`loads.stopKind.${value}`) }))}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <FormTextField
            control={control}
            name={`stops.${index}.address`}
            label={t('loads.address')}
            placeholder={t('loads.addressPlaceholder')}
            autoCapitalize="words"
          />
          <Controller
            control={control}
            name={`stops.${index}.scheduledAt`}
            render={({ field }) => (
              <DateField mode="datetime" label={t('loads.appointment')} value={field.value} onChange={field.onChange} />
            )}
          />
          <Row gap="none" style={styles.actions}>
            <Controller
              control={control}
              name={`stops.${index}.done`}
              render={({ field }) => (
                <Checkbox label={t('common.done')} value={field.value} onToggle={() => toggleDone(index)} />
              )}
            />
            <AppText aria-hidden variant="label" grows>
              {t('common.done')}
            </AppText>
            <IconButton
              icon="arrow-up"
              label={t('loads.moveUp')}
              isDisabled={index === 0}
              onPress={() => swap(index, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('loads.moveDown')}
              isDisabled={index === fields.length - 1}
              onPress={() => swap(index, index + 1)}
            />
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('loads.removeStop')}
              onPress={() => removeStop(index)}
            />
          </Row>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ actions: { margin: -SPACING.small } });
