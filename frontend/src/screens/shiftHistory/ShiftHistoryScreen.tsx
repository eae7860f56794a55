import { getMonthOfDate } from '@hubmile/core/calendar/calendarDate';
import { useCallback } from 'react';
import { IconButton } from '../../components/base/IconButton';
import { GroupedList } from '../../components/layout/GroupedList';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ShiftRow } from '../../components/records/ShiftRow';
import { AsyncContent } from '../../components/states/AsyncContent';
import { NoRecords } from '../../components/states/NoRecords';
import { listEndedShifts } from '../../db/repositories/shiftRepository';
import { useListLimit } from '../../hooks/useListLimit';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/routes';

export function ShiftHistoryScreen({ navigation }: ScreenProps<'ShiftHistory'>) {
  const { t, formatMonth } = useLocale();
  const { limit, extendLimit } = useListLimit();
  const history = useLiveQuery(useCallback((db) => listEndedShifts(db, limit), [limit]));
  const addButton = (
    <IconButton
      icon="add"
      color="brand"
      hasBorder
      label={t('history.odometerTitle')}
      onPress={() => navigation.navigate('OdometerEntry', {})}
    />
  );

  return (
    <Screen title={t('history.title')} action={addButton}>
      <AsyncContent value={history}>
        {(endedShifts) => (
          <GroupedList
            items={endedShifts}
            getGroup={(shift) => getMonthOfDate(shift.startDate)}
            renderHeading={(month) => <SectionHeader title={formatMonth(month)} />}
            renderRow={(shift) => <ShiftRow shift={shift} />}
            emptyState={<NoRecords icon="time-outline" title={t('history.emptyTitle')} hint={t('history.emptyHint')} />}
            onEndReached={() => extendLimit(endedShifts.length)}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
