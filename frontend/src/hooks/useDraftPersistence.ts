import { useEffect, useEffectEvent } from 'react';
import { editorDraftValue, type EditorDraft } from '../db/accountValues';
import { runBestEffort } from '../services/failures';
import { useAccount } from './useApp';

/**
 * Stores an editor's input whenever the app leaves the foreground, where the system may kill it, and deletes the
 * draft when the editor closes. Returns a function that stores it at once, for use before the camera opens.
 */
export function useDraftPersistence(getDraft: () => EditorDraft, hasUnsavedChanges: boolean): () => Promise<void> {
  const { device, database } = useAccount();
  const saveDraft = () =>
    runBestEffort(
      device,
      database.write((db) => editorDraftValue.write(db, getDraft())),
    );

  const handleLifecycleChange = useEffectEvent((isForeground: boolean) => {
    if (!isForeground && hasUnsavedChanges) void saveDraft();
  });

  useEffect(() => {
    const unsubscribe = device.lifecycle.onChange((isForeground) => handleLifecycleChange(isForeground));
    return () => {
      unsubscribe();
      // In the background, Android unmounts the UI when it destroys the activity. The user did not close the editor.
      if (device.lifecycle.isForeground())
        void runBestEffort(
          device,
          database.write((db) => editorDraftValue.write(db, null)),
        );
    };
  }, [device, database]);

  return saveDraft;
}
