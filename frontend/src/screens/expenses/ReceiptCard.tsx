import { without } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { Button } from '../../components/base/Button';
import { AttachmentRow } from '../../components/documents/AttachmentRow';
import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Row } from '../../components/layout/Stack';
import { addAttachment, type Attachment } from '../../db/repositories/documentRepository';
import type { PhotoSource } from '../../device/pickers';
import { useAction } from '../../hooks/useAction';
import { useAccount } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import { pickPhoto } from '../../services/files/photos';
import { SPACING } from '../../theme/tokens';

interface ReceiptCardProps {
  attachments: Attachment[];
  onChange: (attachments: Attachment[]) => void;
  /** The editor was restored from a draft, so the camera may have a photo waiting. */
  wasRestored: boolean;
  saveDraft: () => Promise<void>;
}

export function ReceiptCard({ attachments, onChange, wasRestored, saveDraft }: ReceiptCardProps) {
  const { t } = useLocale();
  const { device, documents } = useAccount();
  const receipts = attachments.filter((attachment) => attachment.role === 'receipt');

  async function attachPhoto(uri: string | null): Promise<void> {
    if (uri)
      onChange(addAttachment(attachments, await documents.stageReceiptPhoto(uri, t('expenses.receiptFileName'))));
  }

  async function takePhoto(source: PhotoSource): Promise<void> {
    await saveDraft();
    await attachPhoto(await pickPhoto(device, source));
    // Again, because the paper receipt may be thrown away before the expense is saved.
    await saveDraft();
  }

  const { runAction } = useAction(async () => attachPhoto(await device.photos.getPendingPhoto()));
  const attachPendingPhoto = useEffectEvent(runAction);
  useEffect(() => {
    if (wasRestored) attachPendingPhoto();
  }, [wasRestored]);

  return (
    <RowGroup>
      <ListRow icon="receipt" title={t('expenses.receipt')} hint={t('expenses.receiptHint')} />
      {receipts.map((receipt) => (
        <AttachmentRow key={receipt.id} attachment={receipt} onRemove={() => onChange(without(attachments, receipt))} />
      ))}
      <Row style={{ paddingVertical: SPACING.gap }}>
        <Button grows icon="camera" label={t('expenses.camera')} onPress={() => takePhoto('camera')} />
        <Button
          variant="outline"
          grows
          icon="images"
          label={t('expenses.gallery')}
          onPress={() => takePhoto('gallery')}
        />
      </Row>
    </RowGroup>
  );
}
