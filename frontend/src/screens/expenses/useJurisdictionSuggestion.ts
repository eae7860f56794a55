import type { Jurisdiction } from '@hubmile/core/jurisdictions/codes';
import { useEffect, useRef } from 'react';
import { useServices } from '../../hooks/useApp';
import { runBestEffort } from '../../services/failures';
import type { ExpenseForm } from './expenseForm';

/** Fills in the truck's jurisdiction for a new expense. `onSuggest` reports it, so that it is not unsaved input. */
export function useJurisdictionSuggestion(
  { setValue }: ExpenseForm,
  isEnabled: boolean,
  onSuggest: (jurisdiction: Jurisdiction | null) => void,
) {
  const { device, tracking } = useServices();
  const isActiveRef = useRef(isEnabled);
  const lookupRef = useRef<Promise<void>>(null);

  useEffect(() => {
    async function suggestJurisdiction(): Promise<void> {
      const jurisdiction = await tracking.findCurrentJurisdiction();
      if (!isActiveRef.current) return;
      setValue('jurisdiction', jurisdiction);
      onSuggest(jurisdiction);
    }
    if (isActiveRef.current) lookupRef.current = runBestEffort(device, suggestJurisdiction());
  }, [device, tracking, setValue, onSuggest]);

  return {
    /** For when the driver chooses a jurisdiction or another date. */
    clearSuggestion(): void {
      if (isActiveRef.current) setValue('jurisdiction', null);
      isActiveRef.current = false;
    },

    async waitForSuggestion(): Promise<void> {
      if (isActiveRef.current) await lookupRef.current;
    },
  };
}
