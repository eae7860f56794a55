import { useEffect, useReducer, useState } from 'react';
import { reportUnexpectedError } from '../services/failures';
import { useServices } from './useApp';

export interface AsyncValue<Value> {
  /** `undefined` until the first result. It keeps the previous result while the next one loads. */
  data: Value | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Runs `load` again whenever its identity changes, so it must be memoized. */
export function useAsyncValue<Value>(load: () => Promise<Value>, isEnabled = true): AsyncValue<Value> {
  const { device } = useServices();
  const [result, setResult] = useState<{ data?: Value; error?: unknown }>({});
  const [attemptCount, refetch] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!isEnabled) return;
    let isCurrent = true;
    load().then(
      (data) => isCurrent && setResult({ data }),
      (error: unknown) => {
        reportUnexpectedError(device, error);
        if (isCurrent) setResult({ error });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [load, isEnabled, attemptCount, device]);

  return { data: result.data, error: result.error, refetch };
}
