import { useCallback, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FileReference } from '../../device/files';
import { useServices } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../base/AppText';
import { IconButton } from '../base/IconButton';
import { Column, Row } from '../layout/Stack';
import { AppModal } from '../overlays/AppModal';
import { EmptyState } from '../states/EmptyState';
import { ZoomableImage } from './ZoomableImage';

interface FileViewerProps {
  title: string;
  file: FileReference;
  onClose: () => void;
}

/** Shows an image full screen. Any other file is handed to another app. */
export function FileViewer({ title, file, onClose }: FileViewerProps) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { sharing } = useServices().device;
  const insets = useSafeAreaInsets();
  const [canDisplay, setCanDisplay] = useState(file.mime.startsWith('image/'));
  const handleImageError = useCallback(() => setCanDisplay(false), []);

  return (
    <AppModal title={title} onClose={onClose}>
      <Column
        gap="none"
        grows
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom, backgroundColor: colors.page }}
      >
        <Row style={{ padding: SPACING.gutter }}>
          <IconButton icon="close" label={t('common.close')} hasBorder onPress={onClose} />
          <AppText role="heading" variant="cardTitle" numberOfLines={2} grows>
            {title}
          </AppText>
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            hasBorder
            onPress={() => sharing.shareFile(file)}
          />
        </Row>
        {canDisplay ? (
          <ZoomableImage uri={file.uri} label={title} onError={handleImageError} />
        ) : (
          <EmptyState
            icon="document-text-outline"
            title={t('documents.externalTitle')}
            hint={t('documents.externalHint')}
            action={{ label: t('common.open'), icon: 'open-outline', onPress: () => sharing.openFile(file) }}
          />
        )}
      </Column>
    </AppModal>
  );
}
