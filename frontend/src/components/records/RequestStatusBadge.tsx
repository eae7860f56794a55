import type { DriverRequestStatus } from '../../db/repositories/requestRepository';
import { useLocale } from '../../hooks/useLocale';
import { Badge } from '../base/Badge';
import { REQUEST_STATUS_ICONS } from './recordIcons';

export function RequestStatusBadge({ status }: { status: DriverRequestStatus }) {
  const { t } = useLocale();
  return <Badge {...REQUEST_STATUS_ICONS[status]} label={t(`requests.status.${status}`)} />;
}
