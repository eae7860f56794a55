import { zodResolver } from '@hookform/resolvers/zod';
import {
  columnMappingSchema,
  FILE_VOLUME_UNITS,
  MAPPED_FIELDS,
  type ColumnMapping,
} from '@hubmile/core/fuelCards/layouts';
import type { StatementTable } from '@hubmile/core/fuelCards/statementTable';
import { uniqBy } from 'es-toolkit';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { SelectField } from '../../components/fields/SelectField';
import { Footer, ScrollBody } from '../../components/layout/Screen';
import { useLocale } from '../../hooks/useLocale';

const headerSchema = z.string().nullable();
const formSchema = z
  .object({ ...columnMappingSchema.shape, date: headerSchema, jurisdiction: headerSchema, volume: headerSchema })
  .pipe(columnMappingSchema);

const BLANK_MAPPING: z.input<typeof formSchema> = {
  date: null,
  jurisdiction: null,
  volume: null,
  amount: null,
  unitPrice: null,
  product: null,
  vendor: null,
  unit: null,
  volumeUnit: 'local',
};

interface ColumnMatcherProps {
  table: StatementTable;
  mapping: ColumnMapping | null;
  onSubmit: (mapping: ColumnMapping) => Promise<void>;
}

export function ColumnMatcher({ table: { header, rows }, mapping, onSubmit }: ColumnMatcherProps) {
  const { t } = useLocale();
  const { control, handleSubmit } = useForm({
    defaultValues: mapping ?? BLANK_MAPPING,
    resolver: zodResolver(formSchema),
  });
  const columns = header.cells
    .map((name, index) => ({ value: name, label: name, hint: rows[0]?.cells[index] }))
    .filter((column) => column.label !== '');
  const options = [{ value: null, label: t('fuelCards.noColumn') }, ...uniqBy(columns, (column) => column.value)];

  return (
    <>
      <ScrollBody>
        <Banner tone="info" message={t('fuelCards.matchHint')} />
        {MAPPED_FIELDS.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <SelectField
                label={t(`fuelCards.field.${name}`)}
                hint={name === 'product' ? t('fuelCards.productHint') : undefined}
                options={options}
                value={field.value}
                onChange={field.onChange}
                errorCode={fieldState.error?.message}
              />
            )}
          />
        ))}
        <Controller
          control={control}
          name="volumeUnit"
          render={({ field }) => (
            <SelectField<ColumnMapping['volumeUnit']>
              label={t('fuelCards.volumeUnitLabel')}
              options={FILE_VOLUME_UNITS.map((value) => ({ value, label: t(`fuelCards.volumeUnit.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ScrollBody>
      <Footer>
        <Button isLarge grows label={t('common.continue')} onPress={handleSubmit(onSubmit)} />
      </Footer>
    </>
  );
}
