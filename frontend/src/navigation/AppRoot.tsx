import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { Column } from '../components/layout/Stack';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { EmptyState } from '../components/states/EmptyState';
import { useApp } from '../hooks/useApp';
import { useLocale } from '../hooks/useLocale';
import { THEMES } from '../theme/tokens';
import { ThemeContext } from '../theme/useTheme';
import { RootNavigator } from './RootNavigator';

void preventAutoHideAsync();

/** Launches the services behind the splash screen, and applies the theme. */
export function AppRoot() {
  const { t, describeErrorCode } = useLocale();
  const { stores } = useApp();
  const { isReady, errorCode, launchApp } = useStore(stores.launch);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useStore(stores.settings, (state) => state.settings?.appearance ?? 'system');
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];

  useEffect(() => void launchApp(), [launchApp]);
  useEffect(() => {
    if (isReady || errorCode) hideSplashScreen();
  }, [isReady, errorCode]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <Column gap="none" justify="center" grows style={{ backgroundColor: theme.colors.page }}>
        {isReady && <RootNavigator />}
        {errorCode !== null && (
          <EmptyState
            icon="alert-circle-outline"
            title={t('common.failedTitle')}
            hint={describeErrorCode(errorCode)}
            action={{ label: t('common.retry'), onPress: launchApp }}
          />
        )}
        <OverlayHost />
      </Column>
    </ThemeContext>
  );
}
