import type { AmbiguousDate, DateOrder } from '@hubmile/core/fuelCards/statementDates';
import { Banner } from '../../components/base/Banner';
import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { ScrollBody } from '../../components/layout/Screen';
import { useLocale } from '../../hooks/useLocale';

const DATE_ORDERS: DateOrder[] = ['month_first', 'day_first'];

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
        {DATE_ORDERS.map((order) => (
          <ListRow
            key={order}
            icon="calendar"
            title={formatDate(example.readings[order])}
            hint={t(`fuelCards.dateOrder.${order}`)}
            onPress={() => onAnswer(order)}
          />
        ))}
      </RowGroup>
    </ScrollBody>
  );
}
