import { amountTextSchema } from '@hubmile/core/numbers/typedNumbers';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Icon } from '../../components/base/Icon';
import { Touchable } from '../../components/base/Touchable';
import { FormTextField } from '../../components/fields/TextField';
import { useLocale } from '../../hooks/useLocale';
import { joinDetails } from '../../i18n/formatters';
import { SIZES } from '../../theme/tokens';
import { getVolumeUnit, parseGallons, type ExpenseForm, type ExpenseFormValues } from './expenseForm';

const MIN_PLAUSIBLE_CENTS_PER_GALLON = 150;
const MAX_PLAUSIBLE_CENTS_PER_GALLON = 1200;

export function VolumeField({ form, values }: { form: ExpenseForm; values: ExpenseFormValues }) {
  const { t, formatVolume } = useLocale();
  const unit = getVolumeUnit(values);
  const otherUnit = unit === 'gallons' ? 'litres' : 'gallons';
  const gallons = parseGallons(values).data;
  const unitToggle = (
    <Touchable
      aria-label={joinDetails(t(`expenses.volumeUnit.${unit}`), t(`expenses.switchTo.${otherUnit}`))}
      style={styles.unitToggle}
      onPress={() => form.setValue('volumeUnit', otherUnit)}
    >
      <AppText variant="cardTitle" color="brand">
        {t(`expenses.volumeUnit.${unit}`)}
      </AppText>
      <Icon name="swap-vertical" size={14} color="brand" />
    </Touchable>
  );
  return (
    <FormTextField
      control={form.control}
      name="volume"
      label={t('expenses.volume')}
      hint={unit === 'litres' && gallons ? `= ${formatVolume(gallons)}` : undefined}
      inputMode="decimal"
      trailing={unitToggle}
    />
  );
}

/** The price of a gallon reveals a misplaced decimal point, or litres typed as gallons, while the receipt is at hand. */
export function FuelPriceCheck({ values }: { values: ExpenseFormValues }) {
  const { t, formatMoney } = useLocale();
  const amountCents = amountTextSchema.safeParse(values.amount).data;
  const gallons = parseGallons(values).data;
  if (!amountCents || !gallons) return null;

  const priceCents = Math.round(amountCents / gallons);
  const price = formatMoney(priceCents);
  const isPlausible = priceCents >= MIN_PLAUSIBLE_CENTS_PER_GALLON && priceCents <= MAX_PLAUSIBLE_CENTS_PER_GALLON;
  return (
    <AppText variant="hint" color={isPlausible ? 'textMuted' : 'warning'}>
      {isPlausible ? t('expenses.pricePerGallon', { price }) : t('expenses.priceImplausible', { price })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  unitToggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
  },
});
