import type { ReturnLine } from '@hubmile/core/ifta/taxReturn';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Figure } from '../../components/figures/Figure';
import { Column, Row } from '../../components/layout/Stack';
import { useLocale } from '../../hooks/useLocale';
import { joinDetails, NO_VALUE } from '../../i18n/formatters';
import { SPACING } from '../../theme/tokens';

const MIN_RATE_DECIMALS = 4;

/** One line of the return. Its figures are in the order of a state portal's columns. */
export function ReturnLineRow({ line }: { line: ReturnLine }) {
  const { t, formatNumber, formatFixed, formatMoney, formatDay, getJurisdictionName } = useLocale();
  const { jurisdiction, kind, period, rate, taxCents } = line;
  const title = joinDetails(jurisdiction, getJurisdictionName(jurisdiction));
  const subtitle = joinDetails(
    kind !== 'tax' && t(`ifta.lineKind.${kind}`),
    period && `${formatDay(period.from)} – ${formatDay(period.to)}`,
  );
  const formatCount = (value: number | null) => (value === null ? NO_VALUE : formatNumber(value));
  const rateDecimals = Math.max(MIN_RATE_DECIMALS, rate?.split('.')[1]?.length ?? 0);

  const figures = [
    kind !== 'surcharge' && { label: t('common.miles'), value: formatCount(line.miles) },
    kind !== 'outside_ifta' && { label: t('ifta.taxableGallons'), value: formatCount(line.taxableGallons) },
    kind !== 'surcharge' && { label: t('ifta.taxPaidGallons'), value: formatCount(line.taxPaidGallons) },
    kind === 'tax' && { label: t('ifta.netGallons'), value: formatCount(line.netGallons) },
    kind !== 'outside_ifta' && {
      label: t('ifta.taxRate'),
      value: rate === null ? NO_VALUE : formatFixed(Number(rate), rateDecimals),
    },
  ];

  return (
    <Column gap="small" role="group" aria-label={joinDetails(title, subtitle)} style={styles.line}>
      <Row align="flex-start">
        <Column gap="none" grows>
          <AppText variant="cardTitle">{title}</AppText>
          {subtitle !== '' && (
            <AppText variant="hint" color="brand">
              {subtitle}
            </AppText>
          )}
        </Column>
        <AppText variant="cardTitle" color={taxCents !== null && taxCents < 0 ? 'success' : 'text'}>
          {taxCents === null ? NO_VALUE : formatMoney(taxCents)}
        </AppText>
      </Row>
      <Row wraps gap="none" align="flex-end" style={styles.figures}>
        {figures.map(
          (figure) =>
            figure && (
              <View key={figure.label} style={styles.figure}>
                <Figure variant="label" {...figure} />
              </View>
            ),
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: SPACING.gap },
  figures: { rowGap: SPACING.tiny },
  figure: { width: '33.3%', maxWidth: 140, paddingRight: SPACING.tiny },
});
