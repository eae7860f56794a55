import { useNavigation } from '@react-navigation/native';
import type { ExpenseWithRequest } from '../../db/repositories/requestRepository';
import { useLocale } from '../../hooks/useLocale';
import { ListRow } from '../layout/ListRow';
import { CATEGORY_ICONS } from './recordIcons';
import { RequestStatusBadge } from './RequestStatusBadge';
import { useRecordLabels } from './useRecordLabels';

export function ExpenseRow({ expense }: { expense: ExpenseWithRequest }) {
  const { formatMoney } = useLocale();
  const { getExpenseTitle, describeExpense } = useRecordLabels();
  const navigation = useNavigation();
  const request = expense.latestRequest;
  return (
    <ListRow
      {...CATEGORY_ICONS[expense.category]}
      title={getExpenseTitle(expense)}
      hint={describeExpense(expense)}
      value={formatMoney(expense.amountCents)}
      badge={
        request && (
          <RequestStatusBadge
            status={request.status}
            detail={request.amountCents !== expense.amountCents && formatMoney(request.amountCents)}
          />
        )
      }
      onPress={() => navigation.navigate('ExpenseEditor', { expenseId: expense.id })}
    />
  );
}
