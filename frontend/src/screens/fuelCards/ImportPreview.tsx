import type { SkippedRow } from '@hubmile/core/fuelCards/errors';
import type { PlannedEntry } from '@hubmile/core/fuelCards/importPlan';
import { getStatementRange, type Statement } from '@hubmile/core/fuelCards/statement';
import { isTruckFuel } from '@hubmile/core/ifta/activity';
import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import { useCallback } from 'react';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { StatTiles } from '../../components/figures/StatTiles';
import { GroupedList } from '../../components/layout/GroupedList';
import { ListRow } from '../../components/layout/ListRow';
import { Footer } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Column } from '../../components/layout/Stack';
import { CATEGORY_ICONS } from '../../components/records/recordIcons';
import { useRecordLabels } from '../../components/records/useRecordLabels';
import { AsyncContent } from '../../components/states/AsyncContent';
import { useAccount, useToast } from '../../hooks/useApp';
import { useSnapshotQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import { joinDetails } from '../../i18n/formatters';
import { importStatement, readImportPlan } from '../../services/files/fuelCardImport';

type PreviewItem = { id: string } & (PlannedEntry | (SkippedRow & { status: 'skipped' }));

// Skipped rows come first, so that they cannot be missed below a long list.
const STATUS_ORDER: PreviewItem['status'][] = ['skipped', 'new', 'typed_by_hand', 'imported_before'];

function PreviewRow({ item }: { item: PreviewItem }) {
  const { t, formatMoney } = useLocale();
  const { getExpenseTitle, describeExpense } = useRecordLabels();
  if (item.status === 'skipped') {
    return (
      <ListRow
        icon="warning"
        tone="warning"
        title={t('fuelCards.line', { line: item.line })}
        hint={t(`fuelCards.rowErrors.${item.code}`, { value: item.value })}
      />
    );
  }
  const { expense } = item;
  return (
    <ListRow
      {...CATEGORY_ICONS[expense.category]}
      title={getExpenseTitle(expense)}
      hint={joinDetails(describeExpense(expense), expense.note)}
      value={formatMoney(expense.amountCents)}
    />
  );
}

interface ImportPreviewProps {
  statement: Statement;
  /** Present when the driver matched the columns. */
  onEditMapping?: () => void;
}

export function ImportPreview({ statement: { entries, skippedRows }, onEditMapping }: ImportPreviewProps) {
  const { t, formatMoney, formatNumber, formatVolume, formatDate } = useLocale();
  const { from: firstDate, to: lastDate } = getStatementRange(entries) ?? {};
  const navigation = useNavigation();
  const account = useAccount();
  const showToast = useToast();
  const plan = useSnapshotQuery(useCallback((db) => readImportPlan(db, entries), [entries]));

  async function importEntries(): Promise<void> {
    const count = await importStatement(account, entries);
    showToast({ tone: 'success', message: t('fuelCards.imported', { count }) });
    navigation.goBack();
  }

  return (
    <AsyncContent value={plan}>
      {(plannedEntries) => {
        const newExpenses = plannedEntries.filter((entry) => entry.status === 'new').map((entry) => entry.expense);
        const items = [...skippedRows.map((row) => ({ ...row, status: 'skipped' as const })), ...plannedEntries].map(
          (item, index): PreviewItem => ({ ...item, id: String(index) }),
        );
        const header = (
          <Column>
            <StatTiles
              stats={[
                {
                  icon: 'water',
                  tone: 'brand',
                  label: t('expenses.fuelKind.truck'),
                  value: formatVolume(sumBy(newExpenses.filter(isTruckFuel), (expense) => expense.gallons ?? 0)),
                },
                {
                  icon: 'receipt',
                  tone: 'info',
                  label: t('expenses.amount'),
                  value: formatMoney(sumBy(newExpenses, (expense) => expense.amountCents)),
                },
              ]}
            />
            {firstDate && lastDate && (
              <AppText color="textMuted">
                {formatDate(firstDate)} – {formatDate(lastDate)}
              </AppText>
            )}
            {onEditMapping && <Button variant="tinted" label={t('fuelCards.editMapping')} onPress={onEditMapping} />}
          </Column>
        );
        return (
          <>
            <GroupedList
              header={header}
              items={STATUS_ORDER.flatMap((status) => items.filter((item) => item.status === status))}
              getGroup={(item) => item.status}
              renderHeading={(status, { rowCount }) => (
                <SectionHeader title={joinDetails(t(`fuelCards.status.${status}`), formatNumber(rowCount))} />
              )}
              renderRow={(item) => <PreviewRow item={item} />}
            />
            <Footer>
              <Button
                isLarge
                grows
                label={
                  newExpenses.length === 0
                    ? t('fuelCards.nothingNew')
                    : t('fuelCards.importCount', { count: newExpenses.length })
                }
                isDisabled={newExpenses.length === 0}
                onPress={importEntries}
              />
            </Footer>
          </>
        );
      }}
    </AsyncContent>
  );
}
