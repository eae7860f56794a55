import { getWeekRange, type CalendarDate } from '@hubmile/core/calendar/calendarDate';
import { getQuarterOfDate, getQuarterRange } from '@hubmile/core/calendar/quarter';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Button } from '../../components/base/Button';
import { StatTiles } from '../../components/figures/StatTiles';
import { RowGroup } from '../../components/layout/Card';
import { ScrollBody } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Column } from '../../components/layout/Stack';
import { ShiftRow } from '../../components/records/ShiftRow';
import { AsyncContent } from '../../components/states/AsyncContent';
import { NoRecords } from '../../components/states/NoRecords';
import type { Executor } from '../../db/database';
import { findLastUnitNumber, listEndedShifts, sumMilesInRange } from '../../db/repositories/shiftRepository';
import { useToday } from '../../hooks/useClock';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import { StartShiftCard } from './StartShiftCard';

const RECENT_SHIFT_COUNT = 3;

async function readOverview(db: Executor, today: CalendarDate) {
  return {
    weekMiles: await sumMilesInRange(db, getWeekRange(today)),
    quarterMiles: await sumMilesInRange(db, getQuarterRange(getQuarterOfDate(today))),
    recentShifts: await listEndedShifts(db, RECENT_SHIFT_COUNT),
    lastUnitNumber: (await findLastUnitNumber(db)) ?? '',
  };
}

export function IdleShift() {
  const { t, formatDistance } = useLocale();
  const navigation = useNavigation();
  const today = useToday();
  const overview = useLiveQuery(useCallback((db) => readOverview(db, today), [today]));

  return (
    <AsyncContent value={overview}>
      {({ weekMiles, quarterMiles, recentShifts, lastUnitNumber }) => (
        <ScrollBody>
          <StartShiftCard key={lastUnitNumber} lastUnitNumber={lastUnitNumber} />
          {recentShifts.length === 0 ? (
            <NoRecords icon="speedometer-outline" title={t('history.emptyTitle')} hint={t('history.emptyHint')} />
          ) : (
            <>
              <StatTiles
                stats={[
                  {
                    icon: 'speedometer',
                    tone: 'brand',
                    label: t('common.thisWeek'),
                    value: formatDistance(Math.round(weekMiles)),
                  },
                  {
                    icon: 'map',
                    tone: 'info',
                    label: t('shift.thisQuarter'),
                    value: formatDistance(Math.round(quarterMiles)),
                  },
                ]}
              />
              <Column gap="none">
                <SectionHeader title={t('shift.recent')}>
                  <Button
                    variant="ghost"
                    label={t('common.history')}
                    onPress={() => navigation.navigate('ShiftHistory')}
                  />
                </SectionHeader>
                <RowGroup>
                  {recentShifts.map((shift) => (
                    <ShiftRow key={shift.id} shift={shift} />
                  ))}
                </RowGroup>
              </Column>
            </>
          )}
        </ScrollBody>
      )}
    </AsyncContent>
  );
}
