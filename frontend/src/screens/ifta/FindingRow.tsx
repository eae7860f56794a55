import { isBlockingFinding, type Finding } from '@hubmile/core/ifta/filing';
import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { ListRow } from '../../components/layout/ListRow';
import { Column } from '../../components/layout/Stack';
import { useRecordLabels } from '../../components/records/useRecordLabels';
import { useLocale } from '../../hooks/useLocale';
import { useRecordUpdate } from '../../hooks/useRecordUpdate';
import { joinDetails } from '../../i18n/formatters';
import { SPACING } from '../../theme/tokens';

/** One finding. A tap opens the record to fix. */
export function FindingRow({ finding }: { finding: Finding }) {
  const { t, formatWeekday, formatDistance, formatMoney } = useLocale();
  const { getExpenseTitle, describeExpense } = useRecordLabels();
  const navigation = useNavigation();
  const isShift = 'shift' in finding;
  const { id } = isShift ? finding.shift : finding.expense;
  const updateRecord = useRecordUpdate(isShift ? 'shift' : 'expense', id);
  // An open shift can still gain a gap, which an early review would hide.
  const canReview = !isShift || (finding.kind !== 'pending_miles' && finding.shift.state === 'ended');
  const isBlocking = isBlockingFinding(finding);

  const recordText = isShift
    ? joinDetails(formatWeekday(finding.shift.startDate), formatDistance(finding.shift.totalMiles))
    : joinDetails(
        getExpenseTitle(finding.expense),
        describeExpense(finding.expense),
        formatMoney(finding.expense.amountCents),
      );
  const openRecord = () =>
    isShift
      ? navigation.navigate('ShiftDetail', { shiftId: id })
      : navigation.navigate('ExpenseEditor', { expenseId: id });

  return (
    <Column gap="none" style={{ paddingBottom: SPACING.gap }}>
      <ListRow
        icon={isBlocking ? 'alert-circle' : 'warning'}
        tone={isBlocking ? 'danger' : 'warning'}
        title={t(`checks.${finding.kind}.title`)}
        hint={recordText}
        onPress={openRecord}
      />
      <Column gap="small" align="flex-start">
        <AppText variant="hint" color="textSecondary">
          {t(`checks.${finding.kind}.hint`, { miles: isShift && formatDistance(finding.miles) })}
        </AppText>
        {canReview && (
          <Button
            variant="tinted"
            icon="checkmark-done"
            label={t('checks.markReviewed')}
            onPress={() => updateRecord({ reviewed: true })}
          />
        )}
      </Column>
    </Column>
  );
}

export function getFindingKey(finding: Finding): string {
  return `${finding.kind}:${'shift' in finding ? finding.shift.id : finding.expense.id}`;
}
