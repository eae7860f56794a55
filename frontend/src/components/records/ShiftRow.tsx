import type { Shift } from '@hubmile/core/records/shift';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale';
import { joinDetails } from '../../i18n/formatters';
import { Badge } from '../base/Badge';
import { ListRow } from '../layout/ListRow';

export function ShiftRow({ shift }: { shift: Shift }) {
  const { t, formatWeekday, formatDistance } = useLocale();
  const navigation = useNavigation();
  const isManual = shift.source === 'manual';
  const jurisdictions = shift.miles
    .filter((row) => row.miles > 0)
    .map((row) => row.jurisdiction ?? t('common.pending'));
  return (
    <ListRow
      icon={isManual ? 'create' : 'navigate'}
      tone={isManual ? 'neutral' : 'brand'}
      title={formatWeekday(shift.startDate)}
      hint={joinDetails(
        ...jurisdictions,
        isManual && t('history.byOdometer'),
        shift.miles.some((row) => row.adjusted) && t('history.adjusted'),
      )}
      value={formatDistance(shift.totalMiles)}
      badge={
        shift.hasGap && !shift.reviewed && <Badge icon="warning" tone="warning" label={t('checks.gps_gap.title')} />
      }
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}
