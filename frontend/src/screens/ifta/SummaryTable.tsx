import type { QuarterSummary } from '@hubmile/core/ifta/summary';
import { isIftaMember } from '@hubmile/core/jurisdictions/codes';
import { orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { AppText } from '../../components/base/AppText';
import { Badge } from '../../components/base/Badge';
import { Button, type ButtonProps } from '../../components/base/Button';
import { Bar } from '../../components/figures/Bars';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { useLocale } from '../../hooks/useLocale';
import { NO_VALUE } from '../../i18n/formatters';
import { SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';

interface TableRowProps {
  miles: string;
  gallons: string;
  kind?: 'header' | 'total';
  children: ReactNode;
}

const CELL_VARIANTS = { header: 'badge', total: 'label' } as const;

function TableRow({ miles, gallons, kind, children }: TableRowProps) {
  const styles = useStyles();
  const role = kind === 'header' ? 'columnheader' : 'cell';
  const cellProps = {
    role,
    align: 'right',
    variant: kind ? CELL_VARIANTS[kind] : 'body',
    color: kind === 'header' ? 'neutral' : 'text',
    style: styles.numberCell,
  } as const;
  return (
    <Row role="row" gap="tiny" style={[styles.row, kind && styles[kind]]}>
      <Column role={role} gap="tiny" grows>
        {children}
      </Column>
      <AppText {...cellProps}>{miles}</AppText>
      <AppText {...cellProps}>{gallons}</AppText>
    </Row>
  );
}

export function SummaryTable({ summary, pendingAction }: { summary: QuarterSummary; pendingAction: ButtonProps }) {
  const { t, formatFixed, getJurisdictionName } = useLocale();
  const styles = useStyles();
  const { rows, pendingMiles, totalMiles, totalGallons } = summary;
  const maxMiles = Math.max(...rows.map((row) => row.miles));

  return (
    <Card role="table" aria-label={t('shift.milesByJurisdiction')} style={styles.table}>
      <TableRow kind="header" miles={t('common.miles').toUpperCase()} gallons={t('ifta.gallons').toUpperCase()}>
        <AppText variant="badge" color="neutral">
          {t('common.jurisdiction').toUpperCase()}
        </AppText>
      </TableRow>
      {orderBy(rows, ['miles'], ['desc']).map(({ jurisdiction, miles, gallons }) => (
        <TableRow key={jurisdiction} miles={formatFixed(miles, 1)} gallons={formatFixed(gallons, 1)}>
          <AppText>
            <AppText variant="label">{jurisdiction}</AppText> {getJurisdictionName(jurisdiction)}
          </AppText>
          {!isIftaMember(jurisdiction) && (
            <AppText variant="hint" color="textMuted">
              {t('ifta.lineKind.outside_ifta')}
            </AppText>
          )}
          <Bar fraction={miles / maxMiles} height={4} />
        </TableRow>
      ))}
      {pendingMiles > 0 && (
        <TableRow miles={formatFixed(pendingMiles, 1)} gallons={NO_VALUE}>
          <Row wraps gap="tiny">
            <Badge icon="time" tone="warning" label={t('common.pending')} />
            <Button variant="tinted" {...pendingAction} />
          </Row>
        </TableRow>
      )}
      <TableRow kind="total" miles={formatFixed(totalMiles, 1)} gallons={formatFixed(totalGallons, 1)}>
        <AppText variant="label">{t('common.total')}</AppText>
      </TableRow>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  table: { padding: 0, gap: 0, overflow: 'hidden' },
  row: {
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: colors.sunken,
  },
  header: { borderTopWidth: 0, backgroundColor: colors.sunken },
  total: { backgroundColor: colors.brandTint },
  numberCell: { minWidth: 66 },
}));
