import type { AmbiguousDate, DateOrder } from '@hubmile/core/fuelCards/statementDates';
import { Banner } from '../../components/base/Banner';
import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { ScrollBody } from '../../components/layout/Screen';
import { useLocale } from '../../hooks/useLocale';

export function DateOrderQuestion({
  example,
  onAnswer,
}: {
  example: AmbiguousDate;
  onAnswer: (order: DateOrder) => unknown;
}) {
  const { t, formatDate } = useLocale();
  return (
    <ScrollBody>
      <Banner tone="info" message={t('fuelCards.dateQuestion', { text: example.text })} />
      <RowGroup>
        {example.readings.map(({ order, date }) => (
          <ListRow
            key={order}
            icon="calendar"
            title={formatDate(date)}
            hint={t(`fuelCards.dateOrder.${order}`)}
            onPress={() => onAnswer(order)}
          />
        ))}
      </RowGroup>
    </ScrollBody>
  );
}
