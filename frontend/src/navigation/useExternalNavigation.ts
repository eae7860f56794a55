import { parseResetToken } from '@hubmile/core/account/resetLink';
import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { editorDraftValue } from '../db/accountValues';
import { useApp, useServices } from '../hooks/useApp';
import type { Account } from '../services/account/openAccount';
import { runBestEffort } from '../services/failures';
import type { StackRoutes } from './routes';

type Navigation = NavigationContainerRef<StackRoutes>;

async function reopenDraft(navigation: Navigation, account: Account): Promise<void> {
  const draft = await account.database.read(editorDraftValue.read);
  const recordId = draft?.recordId ?? undefined;
  if (draft?.type === 'load') navigation.navigate('LoadEditor', { loadId: recordId });
  if (draft?.type === 'expense') navigation.navigate('ExpenseEditor', { expenseId: recordId });
}

/** Opens the screen for a reset link, a tapped notification, or an editor that was open when the app was killed. */
export function useExternalNavigation(navigation: Navigation | null, account: Account | null): void {
  const { device, notifier } = useServices();
  // Android dismisses a modal whose screen is covered, without telling JavaScript.
  const runAfterModals = useStore(useApp().stores.overlays, (state) => state.runAfterModals);

  useEffect(() => {
    if (!navigation) return;
    return device.links.onLink((url) => {
      const token = parseResetToken(url);
      if (token) runAfterModals(() => navigation.navigate('ResetPassword', { token }));
    });
  }, [navigation, device, runAfterModals]);

  useEffect(() => {
    if (!navigation || !account) return;
    void runBestEffort(device, reopenDraft(navigation, account));
    return notifier.onMessage(({ requestId }) =>
      runAfterModals(() => navigation.navigate('RequestDetail', { requestId })),
    );
  }, [navigation, account, device, notifier, runAfterModals]);
}
