import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { postRequestAction } from '../../api/requestsApi';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { Screen, ScrollBody } from '../../components/layout/Screen';
import { RequestCard } from '../../components/records/RequestCard';
import { useRecordLabels } from '../../components/records/useRecordLabels';
import { AsyncContent } from '../../components/states/AsyncContent';
import type { Executor } from '../../db/database';
import { findRecord } from '../../db/recordTables';
import {
  deleteOutboxEntryOfExpense,
  listDriverRequests,
  reviseExpense,
  type DriverRequest,
} from '../../db/repositories/requestRepository';
import { useAccount, useConfirmation } from '../../hooks/useApp';
import { useFleetChange } from '../../hooks/useFleet';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/routes';

function RequestDetail({ request, hasExpense }: { request: DriverRequest; hasExpense: boolean }) {
  const { t } = useLocale();
  const { getExpenseTitle } = useRecordLabels();
  const navigation = useNavigation();
  const { database, records, sync } = useAccount();
  const changeFleet = useFleetChange();
  const requestConfirmation = useConfirmation();
  const { id, expenseId, status } = request;
  const isUnsent = status === 'waiting' || status === 'refused';
  const confirmation = {
    title: t('requests.withdrawTitle'),
    message: t('requests.withdrawMessage'),
    confirmLabel: t('requests.withdraw'),
    isDestructive: true,
  };

  async function cancelUnsentRequest(): Promise<void> {
    if (!(await requestConfirmation(confirmation))) return;
    await database.write(async (db) => {
      await deleteOutboxEntryOfExpense(db, expenseId);
      // The server may hold the request although its response was lost.
      if (status === 'waiting') await reviseExpense(db, records, expenseId);
    });
    navigation.goBack();
  }

  const withdrawRequest = () => changeFleet((send) => postRequestAction(send, id, 'withdraw'), confirmation);

  return (
    <ScrollBody>
      <RequestCard request={request} title={getExpenseTitle(request)} />
      {status === 'waiting' && <Banner tone="info" message={t('requests.waitingHint')} />}
      {Boolean(request.receiptDocumentId) && !request.receiptRemoteId && (
        <Banner tone="info" message={t('requests.receiptUploading')} />
      )}
      {status === 'refused' && (
        <Button icon="refresh" label={t('common.retry')} onPress={() => sync.retryRefused(id)} />
      )}
      {hasExpense && (
        <Button
          variant="tinted"
          icon="receipt-outline"
          label={t('requests.openExpense')}
          onPress={() => navigation.navigate('ExpenseEditor', { expenseId }, { pop: true })}
        />
      )}
      {(isUnsent || status === 'pending') && (
        <Button
          variant="dangerTinted"
          icon="arrow-undo"
          label={t('requests.withdraw')}
          onPress={isUnsent ? cancelUnsentRequest : withdrawRequest}
        />
      )}
    </ScrollBody>
  );
}

async function readRequestDetail(db: Executor, id: string) {
  const [request] = await listDriverRequests(db, { id });
  return request ? { request, hasExpense: (await findRecord(db, 'expense', request.expenseId)) !== null } : null;
}

export function RequestDetailScreen({ route }: ScreenProps<'RequestDetail'>) {
  const { requestId } = route.params;
  const { t } = useLocale();
  const detail = useLiveQuery(useCallback((db) => readRequestDetail(db, requestId), [requestId]));
  return (
    <Screen title={t('requests.detailTitle')}>
      <AsyncContent value={detail}>{(loaded) => <RequestDetail {...loaded} />}</AsyncContent>
    </Screen>
  );
}
