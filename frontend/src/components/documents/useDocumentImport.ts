import { useState } from 'react';
import type { Attachment } from '../../db/repositories/documentRepository';
import { useAccount, useToast } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import { reportUnexpectedError } from '../../services/failures';

export type DocumentImport = ReturnType<typeof useDocumentImport>;

/** The state of importing one file. `onStage` must take over deleting the staged file if it is never saved. */
export function useDocumentImport(onStage?: (attachment: Attachment) => void) {
  const { t } = useLocale();
  const { device, documents } = useAccount();
  const showToast = useToast();
  const [attachment, setAttachment] = useState<Attachment | null>(null);
  const [sendsForProcessing, setSendsForProcessing] = useState(false);

  async function pickFile(): Promise<void> {
    const stagedFile = await documents.pickAndStageFile();
    if (!stagedFile) return;
    onStage?.(stagedFile);
    setAttachment(stagedFile);
  }

  /** Not awaited: a failure to send never undoes or delays the attachment. */
  function sendIfRequested(): void {
    if (!attachment || !sendsForProcessing) return;
    documents.sendForProcessing(attachment).then(
      () => showToast({ tone: 'success', message: t('documents.sent') }),
      (error: unknown) => {
        reportUnexpectedError(device, error);
        showToast({ tone: 'info', message: t('documents.notSent') });
      },
    );
  }

  return { attachment, sendsForProcessing, setSendsForProcessing, pickFile, sendIfRequested };
}
