import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useApp, useToast } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import type { Dialog, Toast } from '../../store/overlayStore';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { createStyleHook, useTheme } from '../../theme/useTheme';
import { AppText } from '../base/AppText';
import { Banner } from '../base/Banner';
import { Button } from '../base/Button';
import { Card } from '../layout/Card';
import { Row } from '../layout/Stack';
import { FadingModal } from './FadingModal';

const TOAST_DURATIONS_MS: Record<Toast['tone'], number> = { success: 3000, info: 5000, danger: 8000 };

function ConfirmationDialog({ title, message, confirmLabel, cancelLabel, isDestructive, closeDialog }: Dialog) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <FadingModal title={title} onShow={() => Keyboard.dismiss()} onClose={() => closeDialog(false)}>
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.centered}>
        <Card style={styles.dialog}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
          <Row align="stretch">
            <Button
              variant="neutral"
              grows
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => closeDialog(false)}
            />
            <Button
              variant={isDestructive ? 'danger' : 'solid'}
              grows
              label={confirmLabel}
              onPress={() => closeDialog(true)}
            />
          </Row>
        </Card>
      </ScrollView>
    </FadingModal>
  );
}

function ToastView({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const showToast = useToast();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => showToast(null), TOAST_DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, showToast]);

  return (
    <View style={[styles.toastArea, { top }]}>
      <View style={[styles.dialog, styles.toast, { borderColor: colors[toast.tone] }]}>
        <Banner {...toast} />
      </View>
    </View>
  );
}

/** Shows the current dialog and toast, if `modalId` is the innermost open modal. The root's host has no id. */
export function OverlayHost({ modalId }: { modalId?: string }) {
  const { dialog, toast, modalIds } = useStore(useApp().stores.overlays);
  if (modalIds.at(-1) !== modalId) return null;
  return (
    <>
      {toast && <ToastView toast={toast} />}
      {dialog && <ConfirmationDialog {...dialog} />}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  centered: { flexGrow: 1, justifyContent: 'center', padding: SPACING.gutter },
  dialog: { width: '100%', maxWidth: SIZES.dialogWidth, alignSelf: 'center' },
  toastArea: { position: 'absolute', left: 0, right: 0, padding: SPACING.gap, pointerEvents: 'none' },
  toast: { borderWidth: 1, borderRadius: RADII.control + 1 },
}));
