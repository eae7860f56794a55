import { useNavigation } from '@react-navigation/native';
import { SwitchRow } from '../../components/fields/SwitchRow';
import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { RequestStatusBadge } from '../../components/records/RequestStatusBadge';
import type { DriverRequest } from '../../db/repositories/requestRepository';
import { useUser } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import { joinDetails } from '../../i18n/formatters';

interface ReimbursementCardProps {
  latestRequest: DriverRequest | undefined;
  hasChanges: boolean;
  value: boolean;
  onChange: (requestsReimbursement: boolean) => void;
}

export function ReimbursementCard({ latestRequest, hasChanges, value, onChange }: ReimbursementCardProps) {
  const { t, formatMoney } = useLocale();
  const navigation = useNavigation();
  const { fleetName } = useUser();
  const status = latestRequest?.status;
  // Saving a change withdraws a pending request, so only then can it be made again.
  const canRequest = fleetName !== null && status !== 'approved' && (status !== 'pending' || hasChanges);

  return (
    <RowGroup>
      {latestRequest && (
        <ListRow
          title={t('requests.detailTitle')}
          hint={joinDetails(formatMoney(latestRequest.amountCents), latestRequest.reason)}
          badge={<RequestStatusBadge status={latestRequest.status} />}
          // A waiting request is cancelled with the switch below.
          onPress={
            status === 'waiting'
              ? undefined
              : () => navigation.navigate('RequestDetail', { requestId: latestRequest.id }, { pop: true })
          }
        />
      )}
      {canRequest && (
        <SwitchRow
          title={t('requests.request')}
          hint={t('requests.fromFleet', { name: fleetName })}
          value={value}
          onChange={onChange}
        />
      )}
    </RowGroup>
  );
}
