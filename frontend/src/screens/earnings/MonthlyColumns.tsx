import type { EarningsTotals } from '@hubmile/core/earnings/earnings';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Card, Divider } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { useLocale } from '../../hooks/useLocale';
import { joinDetails } from '../../i18n/formatters';
import { useTheme } from '../../theme/useTheme';

const CHART_HEIGHT = 120;

export interface MonthColumn extends EarningsTotals {
  month: string;
  isSelected: boolean;
}

export function MonthlyColumns({ columns }: { columns: MonthColumn[] }) {
  const { t, formatMonth, formatMonthInitial, formatMoney, formatShortMoney } = useLocale();
  const { colors } = useTheme();
  const maxCents = Math.max(...columns.flatMap((column) => [column.revenueCents, column.costCents]));
  if (maxCents === 0) return null;
  const series = [
    { field: 'revenueCents', label: t('earnings.revenue'), color: colors.brand },
    { field: 'costCents', label: t('expenses.title'), color: colors.outline },
  ] as const;

  return (
    <Card>
      <Row wraps justify="space-between">
        <AppText variant="cardTitle">{t('earnings.byMonth')}</AppText>
        <Row>
          {series.map(({ label, color }) => (
            <Row key={label} gap="tiny">
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <AppText variant="hint" color="textMuted">
                {label}
              </AppText>
            </Row>
          ))}
        </Row>
      </Row>
      <Column gap="none">
        <AppText variant="hint" color="textMuted">
          {formatShortMoney(maxCents)}
        </AppText>
        <Divider />
        <Row gap="tiny">
          {columns.map((column) => (
            <Column
              key={column.month}
              gap="tiny"
              grows
              accessible
              role="img"
              aria-label={joinDetails(
                formatMonth(column.month),
                ...series.map(({ field, label }) => `${label}: ${formatMoney(column[field])}`),
              )}
            >
              <Row align="flex-end" style={[styles.pair, !column.isSelected && styles.dimmed]}>
                {series.map(({ field, color }) => (
                  <View
                    key={field}
                    style={[
                      styles.column,
                      { height: (column[field] / maxCents) * CHART_HEIGHT, backgroundColor: color },
                    ]}
                  />
                ))}
              </Row>
              <AppText variant="badge" align="center" color={column.isSelected ? 'text' : 'textMuted'}>
                {formatMonthInitial(column.month)}
              </AppText>
            </Column>
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
  pair: { height: CHART_HEIGHT, columnGap: 1 },
  dimmed: { opacity: 0.35 },
  column: { flex: 1, minHeight: 1, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
});
