import { useCallback, useEffect } from 'react';
import { useServices } from './useApp';
import { useAsyncValue } from './useAsyncValue';

export function useIsOnline(): boolean {
  const { network } = useServices().device;
  const { data: isOnline = true, refetch } = useAsyncValue(useCallback(() => network.isOnline(), [network]));
  useEffect(() => network.onChange(refetch), [network, refetch]);
  return isOnline;
}
