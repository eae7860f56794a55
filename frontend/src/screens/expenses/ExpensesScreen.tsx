import { getMonthOfDate } from '@hubmile/core/calendar/calendarDate';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@hubmile/core/records/expense';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Button, type ButtonProps } from '../../components/base/Button';
import { IconButton } from '../../components/base/IconButton';
import { Chips } from '../../components/fields/Chips';
import { GroupedList } from '../../components/layout/GroupedList';
import { Screen, Toolbar } from '../../components/layout/Screen';
import { Row } from '../../components/layout/Stack';
import { ExpenseRow } from '../../components/records/ExpenseRow';
import { AsyncContent } from '../../components/states/AsyncContent';
import { NoMatches } from '../../components/states/NoMatches';
import { NoRecords } from '../../components/states/NoRecords';
import type { Executor } from '../../db/database';
import { countExpenses, listExpenses, sumExpensesByMonth } from '../../db/repositories/expenseRepository';
import { addLatestRequests } from '../../db/repositories/requestRepository';
import { useListLimit } from '../../hooks/useListLimit';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import { MonthTotals } from './MonthTotals';

async function readExpenseList(db: Executor, category: ExpenseCategory | null, limit: number) {
  const page = await addLatestRequests(db, await listExpenses(db, category, limit));
  const months = page.map((expense) => getMonthOfDate(expense.date));
  // Totals cover whole months, including the rows that have not been scrolled to.
  const totals =
    page.length === 0 ? [] : await sumExpensesByMonth(db, { from: `${months.at(-1)}-01`, to: `${months[0]}-31` });
  return {
    page,
    totals: totals.filter((total) => !category || total.category === category),
    totalCount: await countExpenses(db),
  };
}

export function ExpensesScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [category, setCategory] = useState<ExpenseCategory | null>(null);
  const { limit, extendLimit } = useListLimit();
  const list = useLiveQuery(useCallback((db) => readExpenseList(db, category, limit), [category, limit]));
  const totalCount = list.data?.totalCount ?? 0;
  const addAction: ButtonProps = {
    icon: 'add',
    label: t('common.add'),
    onPress: () => navigation.navigate('ExpenseEditor', {}),
  };
  const categoryOptions = EXPENSE_CATEGORIES.map((value) => ({ value, label: t(`expenses.category.${value}`) }));
  const actions = (
    <Row gap="small">
      <IconButton
        icon="card-outline"
        color="brand"
        hasBorder
        label={t('fuelCards.title')}
        onPress={() => navigation.navigate('FuelCardImport')}
      />
      {totalCount > 0 && <Button variant="tinted" {...addAction} />}
    </Row>
  );

  return (
    <Screen
      title={t('expenses.title')}
      hint={totalCount > 0 ? t('expenses.count', { count: totalCount }) : null}
      action={actions}
    >
      {totalCount > 0 && (
        <Toolbar>
          <Chips
            label={t('expenses.categoryLabel')}
            options={[{ value: null, label: t('common.all') }, ...categoryOptions]}
            value={category}
            onChange={setCategory}
          />
        </Toolbar>
      )}
      <AsyncContent value={list}>
        {({ page, totals }) => (
          <GroupedList
            // A new filter starts at the top.
            key={category}
            items={page}
            getGroup={(expense) => getMonthOfDate(expense.date)}
            renderHeading={(month, { isFirst }) => (
              <MonthTotals month={month} totals={totals.filter((total) => total.month === month)} isHero={isFirst} />
            )}
            renderRow={(expense) => <ExpenseRow expense={expense} />}
            emptyState={
              totalCount > 0 ? (
                <NoMatches />
              ) : (
                <NoRecords
                  icon="receipt-outline"
                  title={t('expenses.emptyTitle')}
                  hint={t('expenses.emptyHint')}
                  action={addAction}
                />
              )
            }
            onEndReached={() => extendLimit(page.length)}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
