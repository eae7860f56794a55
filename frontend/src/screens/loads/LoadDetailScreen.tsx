import { computeEarnings, type Earnings } from '@hubmile/core/earnings/earnings';
import type { Load } from '@hubmile/core/records/load';
import { sumBy } from 'es-toolkit';
import { useCallback } from 'react';
import { AppText } from '../../components/base/AppText';
import { Badge } from '../../components/base/Badge';
import { Button } from '../../components/base/Button';
import { IconButton } from '../../components/base/IconButton';
import { SavedAttachmentRow } from '../../components/documents/SavedAttachmentRow';
import { Figure, FigureRow } from '../../components/figures/Figure';
import { StatTiles } from '../../components/figures/StatTiles';
import { Card, HeroCard, RowGroup } from '../../components/layout/Card';
import { Screen, ScrollBody } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Column } from '../../components/layout/Stack';
import { ExpenseRow } from '../../components/records/ExpenseRow';
import { LOAD_STATUS_ICONS } from '../../components/records/recordIcons';
import { ShiftRow } from '../../components/records/ShiftRow';
import { AsyncContent } from '../../components/states/AsyncContent';
import type { Executor } from '../../db/database';
import { findRecord } from '../../db/recordTables';
import { listAttachments } from '../../db/repositories/documentRepository';
import { sumLoadCostCents } from '../../db/repositories/earningsRepository';
import { listExpensesOfLoad } from '../../db/repositories/expenseRepository';
import { addLatestRequests } from '../../db/repositories/requestRepository';
import { listShiftsOfLoad } from '../../db/repositories/shiftRepository';
import { useUser } from '../../hooks/useApp';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import { NO_VALUE } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routes';
import { StopChecklist } from './StopChecklist';

async function readLoadDetail(db: Executor, loadId: string) {
  const load = await findRecord(db, 'load', loadId);
  if (!load) return null;
  const linkedShifts = await listShiftsOfLoad(db, loadId);
  const miles = sumBy(linkedShifts, (shift) => shift.totalMiles);
  const revenueCents = load.status === 'cancelled' ? 0 : load.rateCents;
  return {
    load,
    linkedShifts,
    linkedExpenses: await addLatestRequests(db, await listExpensesOfLoad(db, loadId)),
    attachments: await listAttachments(db, [loadId]),
    earnings: computeEarnings([{ revenueCents, costCents: await sumLoadCostCents(db, loadId), miles }]),
  };
}

function LoadFigures({ load, earnings }: { load: Load; earnings: Earnings }) {
  const { t, formatMoney, formatShortMoney, formatDistance } = useLocale();
  const { fleetId } = useUser();
  const { miles, revenuePerMileCents, costCents, profitCents } = earnings;
  return (
    <>
      <HeroCard>
        <FigureRow>
          <Figure isOnHero variant="hero" label={t('loads.rate')} value={formatShortMoney(load.rateCents)} />
          <Column gap="tiny" align="flex-end">
            <Badge {...LOAD_STATUS_ICONS[load.status]} label={t(`loads.status.${load.status}`)} />
            {load.sharedWithFleet && load.fleetId === fleetId && (
              <Badge icon="people" tone="brand" label={t('loads.shared')} />
            )}
          </Column>
        </FigureRow>
      </HeroCard>
      <StatTiles
        stats={[
          { icon: 'speedometer', tone: 'brand', label: t('common.miles'), value: formatDistance(miles) },
          {
            icon: 'trending-up',
            tone: 'info',
            label: t('earnings.ratePerMile'),
            value: revenuePerMileCents === null ? NO_VALUE : formatMoney(revenuePerMileCents),
          },
          { icon: 'receipt', tone: 'warning', label: t('expenses.title'), value: formatMoney(costCents) },
          {
            icon: 'wallet',
            tone: profitCents < 0 ? 'danger' : 'success',
            label: t('loads.left'),
            value: formatMoney(profitCents),
          },
        ]}
      />
    </>
  );
}

export function LoadDetailScreen({ route, navigation }: ScreenProps<'LoadDetail'>) {
  const { loadId } = route.params;
  const { t } = useLocale();
  const detail = useLiveQuery(useCallback((db) => readLoadDetail(db, loadId), [loadId]));
  const { broker, loadNumber } = detail.data?.load ?? {};
  const editButton = (
    <IconButton
      icon="create-outline"
      color="brand"
      hasBorder
      label={t('loads.editTitle')}
      onPress={() => navigation.navigate('LoadEditor', { loadId })}
    />
  );

  return (
    <Screen
      title={broker || t('loads.untitled')}
      hint={loadNumber && t('loads.numbered', { number: loadNumber })}
      action={detail.data && editButton}
    >
      <AsyncContent value={detail}>
        {({ load, linkedShifts, linkedExpenses, attachments, earnings }) => (
          <ScrollBody>
            <LoadFigures load={load} earnings={earnings} />
            <StopChecklist load={load} />
            {load.notes !== '' && (
              <>
                <SectionHeader title={t('loads.notes')} />
                <Card>
                  <AppText selectable>{load.notes}</AppText>
                </Card>
              </>
            )}
            {attachments.length > 0 && <SectionHeader title={t('documents.title')} />}
            <RowGroup>
              {attachments.map((attachment) => (
                <SavedAttachmentRow key={attachment.id} attachment={attachment} />
              ))}
            </RowGroup>
            <SectionHeader title={t('loads.shifts')} />
            {linkedShifts.length === 0 && <AppText color="textMuted">{t('loads.noShifts')}</AppText>}
            <RowGroup>
              {linkedShifts.map((shift) => (
                <ShiftRow key={shift.id} shift={shift} />
              ))}
            </RowGroup>
            <SectionHeader title={t('expenses.title')}>
              <Button
                variant="tinted"
                icon="add"
                label={t('common.add')}
                onPress={() => navigation.navigate('ExpenseEditor', { loadId })}
              />
            </SectionHeader>
            <RowGroup>
              {linkedExpenses.map((expense) => (
                <ExpenseRow key={expense.id} expense={expense} />
              ))}
            </RowGroup>
          </ScrollBody>
        )}
      </AsyncContent>
    </Screen>
  );
}
