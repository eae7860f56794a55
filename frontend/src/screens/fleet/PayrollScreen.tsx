import {
  addCalendarDays,
  getMonthRange,
  getWeekRange,
  type CalendarDate,
  type DateRange,
} from '@hubmile/core/calendar/calendarDate';
import { formatPayrollCsv, groupPayrollByDriver } from '@hubmile/core/fleet/payroll';
import { isEqual, sumBy } from 'es-toolkit';
import { useState } from 'react';
import { Avatar } from '../../components/base/Avatar';
import { Button } from '../../components/base/Button';
import { Chips } from '../../components/fields/Chips';
import { DateField } from '../../components/fields/DateField';
import { Figure } from '../../components/figures/Figure';
import { HeroCard, RowGroup } from '../../components/layout/Card';
import { Grid } from '../../components/layout/Grid';
import { ListRow } from '../../components/layout/ListRow';
import { Footer, Screen, ScrollBody, Toolbar } from '../../components/layout/Screen';
import { AsyncContent } from '../../components/states/AsyncContent';
import { EmptyState } from '../../components/states/EmptyState';
import { useServices } from '../../hooks/useApp';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { shareCsv } from '../../services/files/temporaryFiles';
import { useApprovedRequests } from './useApprovedRequests';

const PRESETS = ['thisWeek', 'lastWeek', 'thisMonth', 'lastMonth'] as const;

function getPresetRanges(today: CalendarDate): Record<(typeof PRESETS)[number], DateRange> {
  const [thisWeek, thisMonth] = [getWeekRange(today), getMonthRange(today)];
  return {
    thisWeek,
    thisMonth,
    lastWeek: getWeekRange(addCalendarDays(thisWeek.from, -1)),
    lastMonth: getMonthRange(addCalendarDays(thisMonth.from, -1)),
  };
}

export function PayrollScreen() {
  const { t, formatMoney } = useLocale();
  const { device } = useServices();
  const presetRanges = getPresetRanges(useToday());
  const [dates, setDates] = useState(presetRanges.thisWeek);
  const approved = useApprovedRequests(dates);
  const payrolls = groupPayrollByDriver(approved.data ?? []);

  return (
    <Screen title={t('payroll.title')} hint={t('payroll.hint')}>
      <Toolbar>
        <Chips
          label={t('common.period')}
          options={PRESETS.map((value) => ({ value, label: t(`common.${value}`) }))}
          value={PRESETS.find((preset) => isEqual(presetRanges[preset], dates))}
          onChange={(preset) => setDates(presetRanges[preset])}
        />
        <Grid>
          <DateField
            label={t('payroll.from')}
            value={dates.from}
            onChange={(from) => setDates({ from, to: from > dates.to ? from : dates.to })}
          />
          <DateField
            label={t('payroll.to')}
            value={dates.to}
            onChange={(to) => setDates({ from: to < dates.from ? to : dates.from, to })}
          />
        </Grid>
      </Toolbar>
      {/* A total that could not be refreshed may lack approvals, so it is not shown. */}
      <AsyncContent value={approved.error ? { ...approved, data: undefined } : approved}>
        {() => (
          <>
            <ScrollBody>
              {payrolls.length === 0 ? (
                <EmptyState icon="cash-outline" title={t('payroll.emptyTitle')} hint={t('payroll.emptyHint')} />
              ) : (
                <HeroCard>
                  <Figure
                    isOnHero
                    variant="hero"
                    label={t('common.total')}
                    value={formatMoney(sumBy(payrolls, (payroll) => payroll.totalCents))}
                  />
                </HeroCard>
              )}
              <RowGroup>
                {payrolls.map((payroll) => (
                  <ListRow
                    key={payroll.driverKey}
                    leading={<Avatar name={payroll.driverName} />}
                    title={payroll.driverName}
                    hint={t('payroll.requestCount', { count: payroll.requests.length })}
                    value={formatMoney(payroll.totalCents)}
                  />
                ))}
              </RowGroup>
            </ScrollBody>
            <Footer>
              <Button
                isLarge
                grows
                icon="share-outline"
                label={t('common.shareCsv')}
                isDisabled={payrolls.length === 0}
                onPress={() =>
                  shareCsv(device, `hubmile-payroll-${dates.from}-to-${dates.to}.csv`, formatPayrollCsv(payrolls))
                }
              />
            </Footer>
          </>
        )}
      </AsyncContent>
    </Screen>
  );
}
