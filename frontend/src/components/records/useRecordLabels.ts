import { getDestination, getOrigin } from '@hubmile/core/loads/loadProgress';
import type { Expense } from '@hubmile/core/records/expense';
import type { Load } from '@hubmile/core/records/load';
import { useLocale } from '../../hooks/useLocale';
import { joinDetails } from '../../i18n/formatters';

/** How records are named wherever they are listed. */
export function useRecordLabels() {
  const { t, formatDay, formatVolume } = useLocale();
  return {
    getLoadTitle: ({ loadNumber, broker }: Pick<Load, 'loadNumber' | 'broker'>) =>
      joinDetails(loadNumber, broker) || t('loads.untitled'),

    describeRoute: ({ stops }: Pick<Load, 'stops'>) =>
      `${getOrigin(stops)?.address} → ${getDestination(stops)?.address}`,

    getExpenseTitle: ({ vendor, category }: Pick<Expense, 'vendor' | 'category'>) =>
      vendor || t(`expenses.category.${category}`),

    describeExpense: ({ date, category, jurisdiction, gallons, fuelKind }: Expense) =>
      joinDetails(
        formatDay(date),
        jurisdiction,
        gallons !== null && formatVolume(gallons),
        category === 'fuel' && fuelKind !== 'truck' && t(`expenses.fuelKind.${fuelKind}`),
      ),
  };
}
