import { SelectField } from '../../components/fields/SelectField';
import { useRecordLabels } from '../../components/records/useRecordLabels';
import type { Executor } from '../../db/database';
import { listExpenses } from '../../db/repositories/expenseRepository';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import { joinDetails } from '../../i18n/formatters';

interface ExpenseChoiceProps {
  value: string | null;
  onChange: (expenseId: string) => void;
}

/** An older expense takes its document through its own editor. */
const readRecentExpenses = (db: Executor) => listExpenses(db, null, 100);

export function ExpenseField({ value, onChange }: ExpenseChoiceProps) {
  const { t, formatMoney } = useLocale();
  const { getExpenseTitle, describeExpense } = useRecordLabels();
  const { data: recentExpenses = [] } = useLiveQuery(readRecentExpenses);
  const options = recentExpenses.map((expense) => ({
    value: expense.id,
    label: joinDetails(formatMoney(expense.amountCents), getExpenseTitle(expense)),
    hint: describeExpense(expense),
  }));
  return (
    <SelectField
      label={t('sync.recordType.expense')}
      icon="receipt-outline"
      options={options}
      value={value ?? undefined}
      onChange={onChange}
    />
  );
}
