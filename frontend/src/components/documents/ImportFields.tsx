import type { ReactNode } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../base/AppText';
import { Banner } from '../base/Banner';
import { Button } from '../base/Button';
import { SwitchRow } from '../fields/SwitchRow';
import { RowGroup } from '../layout/Card';
import { AttachmentRow } from './AttachmentRow';
import type { DocumentImport } from './useDocumentImport';

/** `children` are extra option rows. */
export function ImportFields({ documentImport, children }: { documentImport: DocumentImport; children?: ReactNode }) {
  const { t } = useLocale();
  const { attachment, pickFile, sendsForProcessing, setSendsForProcessing } = documentImport;
  return (
    <>
      <Banner tone="info" icon="pause-circle" message={t('documents.recognitionPaused')} />
      <RowGroup>{attachment && <AttachmentRow attachment={attachment} />}</RowGroup>
      <Button
        variant="outline"
        icon="folder-open-outline"
        label={attachment ? t('documents.chooseAnother') : t('documents.choose')}
        onPress={pickFile}
      />
      <AppText variant="hint" color="textMuted" align="center">
        {t('documents.limits')}
      </AppText>
      <RowGroup>
        {children}
        <SwitchRow
          title={t('documents.sendForProcessing')}
          hint={t('documents.sendForProcessingHint')}
          value={sendsForProcessing}
          onChange={setSendsForProcessing}
        />
      </RowGroup>
    </>
  );
}
