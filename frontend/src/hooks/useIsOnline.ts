import { useCallback, useEffect, useState } from 'react';
import { useServices } from './useApp';
import { useAsyncValue } from './useAsyncValue';

export function useIsOnline(): boolean {
  const { network } = useServices().device;
  const { data: wasOnline = true } = useAsyncValue(useCallback(() => network.isOnline(), [network]));
  // The event's value is used as it is: just after a loss, a query on Android still returns the lost network.
  const [reportedValue, setReportedValue] = useState<boolean>();
  useEffect(() => network.onChange(setReportedValue), [network]);
  return reportedValue ?? wasOnline;
}
