import { useQueryClient } from '@tanstack/react-query';
import { fetchFleet, fetchMembers } from '../api/fleetApi';
import type { SendRequest } from '../api/httpClient';
import type { ConfirmationOptions } from '../store/overlayStore';
import { useAccount, useConfirmation } from './useApp';
import { useServerQuery } from './useServerQuery';

/** The fleet as a manager sees it. It never loads for other users. */
export function useManagedFleet() {
  return useServerQuery(['fleet'], fetchFleet);
}

export function useMembers() {
  return useServerQuery(['members'], fetchMembers);
}

/** Returns a function that sends a fleet change, after a confirmation if one is given, and reloads what it affects. */
export function useFleetChange() {
  const { send, sync, profile } = useAccount();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();

  return async (
    sendChange: (send: SendRequest) => Promise<void>,
    confirmation?: ConfirmationOptions,
  ): Promise<boolean> => {
    if (confirmation && !(await requestConfirmation({ isDestructive: true, ...confirmation }))) return false;
    try {
      await sendChange(send);
    } catch (error) {
      // A refusal usually means that the screen is out of date.
      void sync.syncNow();
      throw error;
    }
    // The user's own fleet, role and requests arrive through sync.
    await sync.syncNow();
    if (profile.store.getState().fleetRole === 'manager')
      await queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    return true;
  };
}
