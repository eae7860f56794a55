import type { DriverRequestStatus } from '../../db/repositories/requestRepository';
import { useLocale } from '../../hooks/useLocale';
import { joinDetails } from '../../i18n/formatters';
import { Badge } from '../base/Badge';
import { REQUEST_STATUS_ICONS } from './recordIcons';

export function RequestStatusBadge({ status, detail }: { status: DriverRequestStatus; detail?: string | false }) {
  const { t } = useLocale();
  return <Badge {...REQUEST_STATUS_ICONS[status]} label={joinDetails(t(`requests.status.${status}`), detail)} />;
}
