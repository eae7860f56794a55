import { getJurisdictionMiles, getUnaccountedMiles } from '@hubmile/core/mileage/shiftMiles';
import type { Shift } from '@hubmile/core/records/shift';
import { useState } from 'react';
import { AppText } from '../../components/base/AppText';
import { Badge } from '../../components/base/Badge';
import { Button } from '../../components/base/Button';
import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useServices } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import { joinDetails } from '../../i18n/formatters';
import { MilesSheet, type MilesEdit } from './MilesSheet';

export function MilesBreakdown({ shift, hasQueuedPoints }: { shift: Shift; hasQueuedPoints: boolean }) {
  const { t, formatDistance, getJurisdictionName } = useLocale();
  const { tracking } = useServices();
  const [edit, setEdit] = useState<MilesEdit | null>(null);
  // A lookup replaces the breakdown, so it can be edited only when no lookup remains.
  const isEditable = shift.state === 'ended' && !hasQueuedPoints;
  const pendingMiles = getJurisdictionMiles(shift.miles, null);
  const unaccountedMiles = getUnaccountedMiles(shift);

  return (
    <>
      <SectionHeader title={t('shift.milesByJurisdiction')}>
        {isEditable && (
          <Button
            variant="tinted"
            icon="add"
            label={t('common.add')}
            onPress={() => setEdit({ kind: 'add', miles: null })}
          />
        )}
      </SectionHeader>
      {shift.miles.length === 0 && <AppText color="textMuted">{t('history.noMiles')}</AppText>}
      <RowGroup>
        {shift.miles.map(
          ({ jurisdiction, miles, adjusted, measuredMiles }) =>
            jurisdiction && (
              <ListRow
                key={jurisdiction}
                title={joinDetails(jurisdiction, getJurisdictionName(jurisdiction))}
                hint={measuredMiles === null ? null : t('history.measured', { miles: formatDistance(measuredMiles) })}
                value={formatDistance(miles)}
                badge={adjusted && <Badge icon="create" tone="info" label={t('history.adjusted')} />}
                hasChevron
                onPress={isEditable ? () => setEdit({ kind: 'adjust', jurisdiction, miles }) : undefined}
              />
            ),
        )}
        {pendingMiles > 0 && (
          <ListRow
            icon="time"
            tone="warning"
            title={t('common.pending')}
            hint={t('history.pendingHint')}
            value={formatDistance(pendingMiles)}
          />
        )}
      </RowGroup>
      {pendingMiles > 0 && hasQueuedPoints && (
        <Button variant="outline" label={t('ifta.resolveNow')} onPress={tracking.resolvePendingMiles} />
      )}
      {pendingMiles > 0 && isEditable && (
        <Button
          variant="outline"
          label={t('history.edit.assignPending')}
          onPress={() => setEdit({ kind: 'assignPending', miles: pendingMiles })}
        />
      )}
      {unaccountedMiles > 0 && isEditable && (
        <Button
          variant="outline"
          label={t('history.assignUnaccounted', { miles: formatDistance(unaccountedMiles) })}
          onPress={() => setEdit({ kind: 'add', miles: unaccountedMiles })}
        />
      )}
      {edit && <MilesSheet shift={shift} edit={edit} onClose={() => setEdit(null)} />}
    </>
  );
}
