import type { Jurisdiction } from '@hubmile/core/jurisdictions/codes';
import { useEffect, useRef } from 'react';
import { useServices } from '../../hooks/useApp';
import { runBestEffort } from '../../services/failures';
import type { ExpenseForm } from './expenseForm';

/**
 * Fills in the truck's jurisdiction for a new expense. `onSuggest` reports it, so that it does not count as unsaved
 * input. Returns a function that ends the suggestion, for when the driver chooses a jurisdiction or another date.
 */
export function useJurisdictionSuggestion(
  { setValue }: ExpenseForm,
  isEnabled: boolean,
  onSuggest: (jurisdiction: Jurisdiction | null) => void,
): () => void {
  const { device, tracking } = useServices();
  const isActiveRef = useRef(isEnabled);

  useEffect(() => {
    async function suggestJurisdiction(): Promise<void> {
      const jurisdiction = await tracking.findCurrentJurisdiction();
      if (!isActiveRef.current) return;
      setValue('jurisdiction', jurisdiction);
      onSuggest(jurisdiction);
    }
    if (isActiveRef.current) void runBestEffort(device, suggestJurisdiction());
  }, [device, tracking, setValue, onSuggest]);

  return () => {
    if (isActiveRef.current) setValue('jurisdiction', null);
    isActiveRef.current = false;
  };
}
