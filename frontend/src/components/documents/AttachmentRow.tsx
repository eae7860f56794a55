import { useCallback, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { Attachment } from '../../db/repositories/documentRepository';
import { useAccount } from '../../hooks/useApp';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useLocale } from '../../hooks/useLocale';
import { RADII } from '../../theme/tokens';
import { IconSquare } from '../base/Icon';
import { IconButton } from '../base/IconButton';
import { ListRow } from '../layout/ListRow';
import { Column, Row } from '../layout/Stack';
import { FileViewer } from './FileViewer';

const BYTES_PER_KILOBYTE = 1024;

export function AttachmentRow({ attachment, onRemove }: { attachment: Attachment; onRemove?: () => unknown }) {
  const { t, formatNumber } = useLocale();
  const { documents } = useAccount();
  const [isViewing, setIsViewing] = useState(false);
  const { fileName, name, mime } = attachment;
  const { data: file } = useAsyncValue(
    useCallback(() => documents.findFile({ fileName, name, mime }), [documents, fileName, name, mime]),
  );
  const thumbnail = file && mime !== 'application/pdf' && (
    <Image aria-hidden source={{ uri: file.uri }} resizeMethod="resize" style={styles.thumbnail} />
  );

  const elsewhereHint = attachment.role === 'receipt' ? t('documents.receiptElsewhere') : t('documents.fileElsewhere');
  const sizeHint = t('documents.onThisDevice', {
    kilobytes: formatNumber(Math.ceil(attachment.sizeBytes / BYTES_PER_KILOBYTE)),
  });

  return (
    <Row gap="none">
      <Column grows>
        <ListRow
          leading={
            thumbnail || <IconSquare icon={file === null ? 'phone-portrait-outline' : 'document-text'} tone="info" />
          }
          title={name}
          hint={file === null ? elsewhereHint : sizeHint}
          hasChevron={!onRemove}
          onPress={file ? () => setIsViewing(true) : undefined}
        />
      </Column>
      {onRemove && (
        <IconButton icon="trash-outline" color="textMuted" label={t('documents.remove', { name })} onPress={onRemove} />
      )}
      {isViewing && file && <FileViewer title={name} file={file} onClose={() => setIsViewing(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 40, height: 40, borderRadius: RADII.control } });
