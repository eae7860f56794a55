import { getMonthOfDate, getYearOfDate, getYearRange } from '@hubmile/core/calendar/calendarDate';
import { computeEarnings } from '@hubmile/core/earnings/earnings';
import { EXPENSE_CATEGORIES } from '@hubmile/core/records/expense';
import { chunk, range, sumBy } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { AppText } from '../../components/base/AppText';
import { QuarterControl } from '../../components/fields/QuarterControl';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { SelectField } from '../../components/fields/SelectField';
import { YearField } from '../../components/fields/YearField';
import { RankedBars } from '../../components/figures/Bars';
import { Figure, FigureRow } from '../../components/figures/Figure';
import { StatTiles } from '../../components/figures/StatTiles';
import { HeroCard } from '../../components/layout/Card';
import { Screen, ScrollBody, Toolbar } from '../../components/layout/Screen';
import { AsyncContent } from '../../components/states/AsyncContent';
import { NoRecords } from '../../components/states/NoRecords';
import { getMonthlyFigures, type MonthlyFigures } from '../../db/repositories/earningsRepository';
import { useToday } from '../../hooks/useClock';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import { NO_VALUE } from '../../i18n/formatters';
import { MonthlyColumns, type MonthColumn } from './MonthlyColumns';

const MONTHS_IN_SPAN = { month: 1, quarter: 3, year: 12 };
const SPANS = ['month', 'quarter', 'year'] as const;

function listMonths(year: number): string[] {
  return range(1, 13).map((monthNumber) => `${year}-${String(monthNumber).padStart(2, '0')}`);
}

function EarningsBody({
  figures,
  months,
  selectedMonths,
}: {
  figures: MonthlyFigures;
  months: string[];
  selectedMonths: string[];
}) {
  const { t, formatMoney, formatDistance } = useLocale();
  const columns = months.map((month): MonthColumn => ({
    month,
    isSelected: selectedMonths.includes(month),
    revenueCents: figures.revenue.find((row) => row.month === month)?.amountCents ?? 0,
    costCents: sumBy(
      figures.costs.filter((row) => row.month === month),
      (row) => row.amountCents,
    ),
    miles: figures.miles.find((row) => row.month === month)?.miles ?? 0,
  }));
  const earnings = computeEarnings(columns.filter((column) => column.isSelected));
  const categoryCosts = EXPENSE_CATEGORIES.map((category) => {
    const value = sumBy(
      figures.costs.filter((row) => row.category === category && selectedMonths.includes(row.month)),
      (row) => row.amountCents,
    );
    return { label: t(`expenses.category.${category}`), value, valueText: formatMoney(value) };
  });
  const formatRate = (cents: number | null) => (cents === null ? NO_VALUE : formatMoney(cents));

  return (
    <ScrollBody>
      {earnings.revenueCents + earnings.costCents + earnings.miles === 0 ? (
        <NoRecords icon="stats-chart-outline" title={t('earnings.emptyTitle')} hint={t('earnings.emptyHint')} />
      ) : (
        <>
          <HeroCard>
            <FigureRow>
              <Figure isOnHero variant="hero" label={t('earnings.profit')} value={formatMoney(earnings.profitCents)} />
              <Figure isOnHero label={t('common.miles')} value={formatDistance(Math.round(earnings.miles))} />
            </FigureRow>
          </HeroCard>
          <StatTiles
            stats={[
              {
                icon: 'cash',
                tone: 'success',
                label: t('earnings.revenue'),
                value: formatMoney(earnings.revenueCents),
              },
              { icon: 'receipt', tone: 'warning', label: t('expenses.title'), value: formatMoney(earnings.costCents) },
              {
                icon: 'trending-up',
                tone: 'info',
                label: t('earnings.ratePerMile'),
                value: formatRate(earnings.revenuePerMileCents),
              },
              {
                icon: 'trending-down',
                tone: 'brand',
                label: t('earnings.costPerMile'),
                value: formatRate(earnings.costPerMileCents),
              },
            ]}
          />
        </>
      )}
      <MonthlyColumns columns={columns} />
      <RankedBars title={t('earnings.byCategory')} items={categoryCosts.filter((cost) => cost.value > 0)} />
      <AppText variant="hint" color="textMuted">
        {t('earnings.method')}
      </AppText>
    </ScrollBody>
  );
}

export function EarningsScreen() {
  const { t, formatMonthName } = useLocale();
  const today = useToday();
  const [span, setSpan] = useState<(typeof SPANS)[number]>('month');
  const [year, setYear] = useState(getYearOfDate(today));
  const months = listMonths(year);
  const [monthIndex, setMonthIndex] = useState(months.indexOf(getMonthOfDate(today)));
  const figures = useLiveQuery(useCallback((db) => getMonthlyFigures(db, getYearRange(year)), [year]));
  const spanIndex = Math.floor(monthIndex / MONTHS_IN_SPAN[span]);

  return (
    <Screen title={t('earnings.title')} action={<YearField value={year} onChange={setYear} />}>
      <Toolbar>
        <SegmentedControl
          label={t('common.period')}
          options={SPANS.map((value) => ({ value, label: t(`earnings.span.${value}`) }))}
          value={span}
          onChange={setSpan}
        />
        {span === 'month' && (
          <SelectField
            label={t('earnings.span.month')}
            hidesLabel
            icon="calendar-outline"
            options={months.map((month, value) => ({ value, label: formatMonthName(month) }))}
            value={monthIndex}
            onChange={setMonthIndex}
          />
        )}
        {span === 'quarter' && (
          <QuarterControl
            value={spanIndex + 1}
            onChange={(quarterNumber) => setMonthIndex((quarterNumber - 1) * MONTHS_IN_SPAN.quarter)}
          />
        )}
      </Toolbar>
      <AsyncContent value={figures}>
        {(loaded) => (
          <EarningsBody
            figures={loaded}
            months={months}
            selectedMonths={chunk(months, MONTHS_IN_SPAN[span])[spanIndex] ?? []}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
