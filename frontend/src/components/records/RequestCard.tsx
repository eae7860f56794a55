import type { ReactNode } from 'react';
import type { DriverRequest } from '../../db/repositories/requestRepository';
import { useLocale } from '../../hooks/useLocale';
import { joinDetails } from '../../i18n/formatters';
import { AppText } from '../base/AppText';
import { Banner } from '../base/Banner';
import { Card, Divider } from '../layout/Card';
import { Column, Row } from '../layout/Stack';
import { REQUEST_STATUS_ICONS } from './recordIcons';
import { RequestStatusBadge } from './RequestStatusBadge';

interface RequestCardProps {
  request: DriverRequest;
  title: string;
  /** Shown beside the amount. */
  receipt?: ReactNode;
  /** The buttons at the foot. */
  children?: ReactNode;
}

export function RequestCard({ request, title, receipt, children }: RequestCardProps) {
  const { t, formatDay, formatDate, formatMoney, describeErrorCode } = useLocale();
  const { status, category, vendor, note, reason, errorCode, decidedAt, decidedByName } = request;
  return (
    <Card railTone={REQUEST_STATUS_ICONS[status].tone}>
      <Column gap="tiny">
        <Row align="flex-start" gap="small">
          <AppText variant="cardTitle" numberOfLines={2} grows>
            {title}
          </AppText>
          <RequestStatusBadge status={status} />
        </Row>
        <AppText variant="hint" color="textMuted">
          {joinDetails(t(`expenses.category.${category}`), vendor !== title && vendor, formatDay(request.date))}
        </AppText>
        {note !== '' && <AppText color="textSecondary">{note}</AppText>}
      </Column>
      <Row wraps justify="space-between" gap="small">
        <AppText variant="amount" color="brand">
          {formatMoney(request.amountCents)}
        </AppText>
        {receipt}
      </Row>
      {typeof decidedAt === 'number' && (
        <AppText variant="hint" color="textMuted">
          {t('requests.decidedBy', { name: decidedByName, date: formatDate(decidedAt) })}
        </AppText>
      )}
      {typeof reason === 'string' && (
        <Banner tone="neutral" icon="chatbubble-ellipses" message={t('requests.reasonGiven', { reason })} />
      )}
      {typeof errorCode === 'string' && <Banner tone="danger" message={describeErrorCode(errorCode)} />}
      {Boolean(children) && (
        <>
          <Divider />
          <Row align="stretch" gap="small">
            {children}
          </Row>
        </>
      )}
    </Card>
  );
}
