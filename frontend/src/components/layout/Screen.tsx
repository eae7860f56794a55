import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../hooks/useLocale';
import { AccountContext } from '../../store/appContext';
import { SIZES, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { AppText } from '../base/AppText';
import { IconButton } from '../base/IconButton';
import { FirstSyncBanner } from '../states/FirstSyncBanner';
import { Column, Row } from './Stack';

/** Keeps a focused field and its error clear of the keyboard and the footer above it. */
const KEYBOARD_CLEARANCE = SIZES.primaryButton + 3 * SPACING.section;

interface ScreenFrameProps {
  title?: string;
  hint?: string | null;
  action?: ReactNode;
  children: ReactNode;
}

function useIsTabScreen(): boolean {
  return use(TabBarLayoutContext) !== undefined;
}

export function Screen({ title, hint, action, children }: ScreenFrameProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();
  const isSignedIn = use(AccountContext) !== null;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTabScreen ? 0 : insets.bottom,
  };

  return (
    <View role="main" style={[styles.page, safeArea]}>
      <View style={styles.content}>
        {title !== undefined && (
          <Row style={styles.header}>
            {!isTabScreen && (
              <IconButton icon="arrow-back" label={t('common.back')} hasBorder onPress={() => navigation.goBack()} />
            )}
            <Column gap="none" grows>
              <AppText role="heading" variant="title" numberOfLines={2}>
                {title}
              </AppText>
              {Boolean(hint) && (
                <AppText variant="hint" color="textMuted" numberOfLines={2}>
                  {hint}
                </AppText>
              )}
            </Column>
            {action}
          </Row>
        )}
        {isSignedIn && <FirstSyncBanner />}
        {children}
      </View>
    </View>
  );
}

export function ScrollBody({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.body}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** The screen's main actions, within reach of a thumb and above the keyboard. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView enabled={!useIsTabScreen()} offset={{ opened: insets.bottom }}>
      <Row align="stretch" style={styles.footer}>
        {children}
      </Row>
    </KeyboardStickyView>
  );
}

/** Controls that stay above a scrolling list. */
export function Toolbar({ children }: { children: ReactNode }) {
  return (
    <Column gap="small" style={useStyles().toolbar}>
      {children}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1, width: '100%', maxWidth: SIZES.contentWidth, alignSelf: 'center' },
  header: { minHeight: 76, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gutter, paddingBottom: SPACING.gap },
  toolbar: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
  body: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
  footer: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gap, backgroundColor: colors.page },
}));
