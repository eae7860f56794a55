import { useRef, useState } from 'react';
import { getErrorCode, reportUnexpectedError } from '../services/failures';
import { useServices, useToast } from './useApp';
import { useLocale } from './useLocale';

/** Runs a user's action once at a time, so a double tap acts once, and shows any failure. */
export function useAction<Arguments extends unknown[]>(action: (...args: Arguments) => unknown) {
  const { device } = useServices();
  const { describeErrorCode } = useLocale();
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  // State would change only after a render, which is too late for a second tap in the same frame.
  const isRunningRef = useRef(false);

  async function runGuarded(args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      const result = action(...args);
      if (result instanceof Promise) {
        setIsBusy(true);
        await result;
      }
    } catch (error) {
      reportUnexpectedError(device, error);
      showToast({ tone: 'danger', message: describeErrorCode(getErrorCode(error)) });
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return { isBusy, runAction: (...args: Arguments) => void runGuarded(args) };
}
