import type { CalendarDate } from '@hubmile/core/calendar/calendarDate';
import { usesLitres, type Jurisdiction } from '@hubmile/core/jurisdictions/codes';
import { EXPENSE_CATEGORIES, FUEL_KINDS } from '@hubmile/core/records/expense';
import { Chips } from '../../components/fields/Chips';
import { DateField } from '../../components/fields/DateField';
import { JurisdictionField } from '../../components/fields/JurisdictionField';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { FormTextField } from '../../components/fields/TextField';
import { Grid } from '../../components/layout/Grid';
import { useLocale } from '../../hooks/useLocale';
import type { ExpenseForm, ExpenseFormValues } from './expenseForm';
import { FuelPriceCheck, VolumeField } from './FuelFields';

interface ExpenseFieldsProps {
  form: ExpenseForm;
  values: ExpenseFormValues;
  focusesAmount: boolean;
  clearSuggestion: () => void;
}

export function ExpenseFields({ form, values, focusesAmount, clearSuggestion }: ExpenseFieldsProps) {
  const { t } = useLocale();
  const { control, setValue } = form;
  const isFuel = values.category === 'fuel';

  function changeDate(date: CalendarDate): void {
    if (date !== values.date) clearSuggestion();
    setValue('date', date);
  }

  function changeJurisdiction(jurisdiction: Jurisdiction | null): void {
    clearSuggestion();
    setValue('jurisdiction', jurisdiction);
  }

  return (
    <>
      <Chips
        label={t('expenses.categoryLabel')}
        options={EXPENSE_CATEGORIES.map((value) => ({ value, label: t(`expenses.category.${value}`) }))}
        value={values.category}
        onChange={(category) => setValue('category', category)}
      />
      <Grid>
        <FormTextField
          control={control}
          name="amount"
          label={t('expenses.amount')}
          prefix="$"
          hint={values.jurisdiction && usesLitres(values.jurisdiction) ? t('expenses.usDollars') : undefined}
          inputMode="decimal"
          autoFocus={focusesAmount}
        />
        <DateField refusesFuture label={t('common.date')} value={values.date} onChange={changeDate} />
      </Grid>
      <Grid>
        {isFuel && <VolumeField form={form} values={values} />}
        <JurisdictionField value={values.jurisdiction} onChange={changeJurisdiction} />
      </Grid>
      {isFuel && (
        <>
          <FuelPriceCheck values={values} />
          <SegmentedControl
            label={t('expenses.fuelKindLabel')}
            options={FUEL_KINDS.map((value) => ({ value, label: t(`expenses.fuelKind.${value}`) }))}
            value={values.fuelKind}
            onChange={(fuelKind) => setValue('fuelKind', fuelKind)}
          />
        </>
      )}
      <FormTextField control={control} name="vendor" label={t('expenses.vendor')} autoCapitalize="words" />
    </>
  );
}
