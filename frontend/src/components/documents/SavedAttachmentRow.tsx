import type { Attachment } from '../../db/repositories/documentRepository';
import { useAccount, useConfirmation } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import { AttachmentRow } from './AttachmentRow';

/** A saved document outside an editor. A receipt is removed in its expense's editor, because that edits the expense. */
export function SavedAttachmentRow({ attachment }: { attachment: Attachment }) {
  const { t } = useLocale();
  const { database, records } = useAccount();
  const requestConfirmation = useConfirmation();

  async function removeDocument(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('documents.remove', { name: attachment.name }),
      message: t('documents.removeWarning'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await database.write((db) => records.deleteRecords(db, 'document', [attachment.id]));
  }

  return (
    <AttachmentRow attachment={attachment} onRemove={attachment.role === 'receipt' ? undefined : removeDocument} />
  );
}
