import { findLatestRequest } from '../db/repositories/requestRepository';
import { useAccount, useConfirmation } from './useApp';
import { useLocale } from './useLocale';

/** Returns a function that asks before an edit withdraws the expense's pending request. */
export function useWithdrawalWarning(): (expenseId: string) => Promise<boolean> {
  const { t } = useLocale();
  const { database } = useAccount();
  const requestConfirmation = useConfirmation();

  return async (expenseId) => {
    const latestRequest = await database.read((db) => findLatestRequest(db, expenseId));
    if (latestRequest?.status !== 'pending') return true;
    return requestConfirmation({
      title: t('requests.withdrawTitle'),
      message: t('requests.editWarning'),
      confirmLabel: t('requests.saveAndWithdraw'),
    });
  };
}
