import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../hooks/useLocale';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { AppText } from '../base/AppText';
import { IconButton } from '../base/IconButton';
import { Row } from '../layout/Stack';
import { AppModal, type AppModalProps } from './AppModal';

const SLIDE_DISTANCE = 120;
const MIN_DIALOG_SCREEN_WIDTH = 600;

interface SheetProps extends AppModalProps {
  /** Stays above the scrolling content. It also fixes the sheet's height, so that filtering does not move it. */
  searchField?: ReactNode;
  footer?: ReactNode;
  /** A sheet with typed input ignores taps outside it. */
  closesOnBackdrop?: boolean;
}

/** A bottom sheet, which becomes a dialog on a wide screen. */
export function Sheet({ title, onClose, searchField, footer, closesOnBackdrop = true, children }: SheetProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isDialog, setIsDialog] = useState(false);
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0)), [offset]);

  return (
    <AppModal title={title} onClose={onClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
        onPress={closesOnBackdrop ? onClose : undefined}
        onLayout={({ nativeEvent }) => setIsDialog(nativeEvent.layout.width >= MIN_DIALOG_SCREEN_WIDTH)}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.frame, isDialog && styles.centered, { paddingTop: insets.top }]}
      >
        <Animated.View
          style={[
            styles.sheet,
            isDialog && styles.dialog,
            Boolean(searchField) && styles.fullHeight,
            { paddingBottom: insets.bottom + SPACING.gutter },
            slideStyle,
          ]}
        >
          <Row style={styles.header}>
            <AppText role="heading" variant="section" numberOfLines={2} grows>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} color="textMuted" onPress={onClose} />
          </Row>
          {Boolean(searchField) && <View style={styles.content}>{searchField}</View>}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {Boolean(footer) && (
            <Row align="stretch" style={[styles.content, styles.footer]}>
              {footer}
            </Row>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  frame: { flex: 1, justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  sheet: {
    maxHeight: '92%',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  dialog: { width: SIZES.dialogWidth, alignSelf: 'center', borderRadius: RADII.sheet },
  fullHeight: { height: '92%' },
  header: { paddingLeft: SPACING.gutter, paddingRight: SPACING.tiny, paddingVertical: SPACING.small },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
  footer: { paddingTop: SPACING.gutter },
}));
