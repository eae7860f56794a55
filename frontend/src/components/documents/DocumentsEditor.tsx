import { without } from 'es-toolkit';
import { useState } from 'react';
import { addAttachment, selectReceipt, type Attachment } from '../../db/repositories/documentRepository';
import { useLocale } from '../../hooks/useLocale';
import { useStagedFileCleanup } from '../../hooks/useStagedFileCleanup';
import { Button } from '../base/Button';
import { SwitchRow } from '../fields/SwitchRow';
import { RowGroup } from '../layout/Card';
import { SectionHeader } from '../layout/SectionHeader';
import { FormSheet } from '../overlays/FormSheet';
import { AttachmentRow } from './AttachmentRow';
import { ImportFields } from './ImportFields';
import { useDocumentImport } from './useDocumentImport';

interface DocumentsEditorProps {
  /** All the record's attachments. A receipt among them is shown by its own card. */
  attachments: Attachment[];
  onChange: (attachments: Attachment[]) => void;
  acceptsReceipt?: boolean;
}

function ImportSheet({
  attachments,
  onChange,
  acceptsReceipt = false,
  onStage,
  onClose,
}: DocumentsEditorProps & { onStage: (attachment: Attachment) => void; onClose: () => void }) {
  const { t } = useLocale();
  const documentImport = useDocumentImport(onStage);
  const [isReceipt, setIsReceipt] = useState(acceptsReceipt && !selectReceipt(attachments));
  const { attachment } = documentImport;

  function attachFile(): void {
    if (attachment) onChange(addAttachment(attachments, { ...attachment, role: isReceipt ? 'receipt' : 'attachment' }));
    documentImport.sendIfRequested();
    onClose();
  }

  return (
    <FormSheet
      title={t('documents.importTitle')}
      submitLabel={t('documents.attach')}
      isSubmitDisabled={!attachment}
      onSubmit={attachFile}
      onClose={onClose}
    >
      <ImportFields documentImport={documentImport}>
        {acceptsReceipt && <SwitchRow title={t('documents.useAsReceipt')} value={isReceipt} onChange={setIsReceipt} />}
      </ImportFields>
    </FormSheet>
  );
}

/** An editor's documents. Changes take effect when the record is saved; otherwise their staged files are deleted. */
export function DocumentsEditor(props: DocumentsEditorProps) {
  const { attachments, onChange } = props;
  const { t } = useLocale();
  const [isImporting, setIsImporting] = useState(false);
  const [stagedFiles, setStagedFiles] = useState<Attachment[]>([]);
  useStagedFileCleanup([...attachments, ...stagedFiles]);

  return (
    <>
      <SectionHeader title={t('documents.title')}>
        <Button variant="tinted" icon="attach" label={t('common.import')} onPress={() => setIsImporting(true)} />
      </SectionHeader>
      <RowGroup>
        {attachments
          .filter((attachment) => attachment.role !== 'receipt')
          .map((attachment) => (
            <AttachmentRow
              key={attachment.id}
              attachment={attachment}
              onRemove={() => onChange(without(attachments, attachment))}
            />
          ))}
      </RowGroup>
      {isImporting && (
        <ImportSheet
          {...props}
          onStage={(stagedFile) => setStagedFiles([stagedFile])}
          onClose={() => setIsImporting(false)}
        />
      )}
    </>
  );
}
