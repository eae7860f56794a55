import { orderBy, sumBy } from 'es-toolkit';
import { View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Figure } from '../../components/figures/Figure';
import { HeroCard } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Column, Row } from '../../components/layout/Stack';
import type { CategoryTotal } from '../../db/repositories/expenseRepository';
import { useLocale } from '../../hooks/useLocale';
import { createStyleHook } from '../../theme/useTheme';

const SEGMENT_OPACITY_STEP = 0.14;

/** A month's total and its total for each category. The newest month is the screen's hero block. */
export function MonthTotals({ month, totals, isHero }: { month: string; totals: CategoryTotal[]; isHero: boolean }) {
  const { t, formatMonth, formatMoney } = useLocale();
  const styles = useStyles();
  const ranked = orderBy(totals, ['amountCents'], ['desc']);
  const totalText = formatMoney(sumBy(totals, (total) => total.amountCents));
  const categoryFigures = (
    <Row wraps gap="small" style={styles.categories}>
      {ranked.map(({ category, amountCents }) => (
        <Figure
          key={category}
          isOnHero={isHero}
          variant="label"
          label={t(`expenses.category.${category}`)}
          value={formatMoney(amountCents)}
        />
      ))}
    </Row>
  );

  if (!isHero) {
    return (
      <Column gap="small">
        <SectionHeader title={formatMonth(month)}>
          <AppText variant="cardTitle">{totalText}</AppText>
        </SectionHeader>
        {categoryFigures}
      </Column>
    );
  }
  return (
    <HeroCard>
      <Figure isOnHero variant="hero" label={formatMonth(month)} value={totalText} />
      <Row style={styles.segments}>
        {ranked.map(({ category, amountCents }, index) => (
          <View
            key={category}
            style={[styles.segment, { flexGrow: amountCents, opacity: 1 - index * SEGMENT_OPACITY_STEP }]}
          />
        ))}
      </Row>
      {categoryFigures}
    </HeroCard>
  );
}

const useStyles = createStyleHook((colors) => ({
  categories: { columnGap: 20 },
  segments: { columnGap: 3 },
  segment: { minWidth: 4, height: 8, borderRadius: 4, backgroundColor: colors.onPrimary },
}));
