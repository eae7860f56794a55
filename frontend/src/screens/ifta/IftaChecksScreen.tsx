import { getQuarterRange, type Quarter } from '@hubmile/core/calendar/quarter';
import { isUncountedFuel } from '@hubmile/core/ifta/activity';
import { useCallback } from 'react';
import { RowGroup, RowGroupSlice } from '../../components/layout/Card';
import { RecordList } from '../../components/layout/RecordList';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Column } from '../../components/layout/Stack';
import { ExpenseRow } from '../../components/records/ExpenseRow';
import { AsyncContent } from '../../components/states/AsyncContent';
import { NoRecords } from '../../components/states/NoRecords';
import type { Executor } from '../../db/database';
import { listExpensesInRange } from '../../db/repositories/expenseRepository';
import { readFiling } from '../../db/repositories/iftaRepository';
import { addLatestRequests } from '../../db/repositories/requestRepository';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { FindingRow, getFindingKey } from './FindingRow';
import { MpgWarning } from './MpgWarning';

async function readChecks(db: Executor, quarter: Quarter) {
  const quarterExpenses = await listExpensesInRange(db, getQuarterRange(quarter));
  const reviewedFuel = quarterExpenses.filter((expense) => expense.reviewed && isUncountedFuel(expense));
  return { filing: await readFiling(db, quarter), reviewedFuel: await addLatestRequests(db, reviewedFuel) };
}

export function IftaChecksScreen({ route }: ScreenProps<'IftaChecks'>) {
  const { quarter } = route.params;
  const { t, formatQuarter } = useLocale();
  const checks = useLiveQuery(useCallback((db) => readChecks(db, quarter), [quarter]));

  return (
    <Screen title={t('checks.title')} hint={formatQuarter(quarter)}>
      <AsyncContent value={checks}>
        {({ filing, reviewedFuel }) => (
          <RecordList
            data={filing.findings.map((finding) => ({ id: getFindingKey(finding), finding }))}
            renderItem={({ item, index }) => (
              <RowGroupSlice index={index} rowCount={filing.findings.length}>
                <FindingRow finding={item.finding} />
              </RowGroupSlice>
            )}
            ListHeaderComponent={<MpgWarning filing={filing} />}
            ListEmptyComponent={
              <NoRecords icon="checkmark-done-outline" title={t('checks.emptyTitle')} hint={t('checks.emptyHint')} />
            }
            ListFooterComponent={
              <Column style={{ paddingTop: SPACING.gap }}>
                {reviewedFuel.length > 0 && <SectionHeader title={t('checks.reviewedFuel')} />}
                <RowGroup>
                  {reviewedFuel.map((expense) => (
                    <ExpenseRow key={expense.id} expense={expense} />
                  ))}
                </RowGroup>
              </Column>
            }
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
