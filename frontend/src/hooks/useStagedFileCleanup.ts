import { useEffect, useState } from 'react';
import type { Attachment } from '../db/repositories/documentRepository';
import { runBestEffort } from '../services/failures';
import { useAccount } from './useApp';

/** When the user leaves, deletes the file of each attachment that was ever passed in and was not saved. */
export function useStagedFileCleanup(attachments: Attachment[]): void {
  const { device, documents } = useAccount();
  const [seenAttachments] = useState(() => new Map<string, Attachment>());

  useEffect(() => {
    for (const attachment of attachments) seenAttachments.set(attachment.id, attachment);
  }, [attachments, seenAttachments]);

  useEffect(
    () => () => {
      // An unmount in the background is the system's doing, and a stored draft still refers to these files.
      if (!device.lifecycle.isForeground()) return;
      for (const attachment of seenAttachments.values())
        void runBestEffort(device, documents.discardIfUnsaved(attachment));
    },
    [device, documents, seenAttachments],
  );
}
