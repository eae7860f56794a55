import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useServices } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

function ScreenFailure({ resetErrorBoundary }: FallbackProps) {
  const { t } = useLocale();
  const navigation = useNavigation();

  function leaveScreen(): void {
    if (navigation.canGoBack()) navigation.goBack();
    resetErrorBoundary();
  }

  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.failedTitle')}
        hint={t('common.screenFailedHint')}
        action={{ label: t('common.back'), onPress: leaveScreen }}
      />
    </Screen>
  );
}

/** Contains a rendering error within its screen. Tracking runs outside React, so it is not affected. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary FallbackComponent={ScreenFailure} onError={useServices().device.reportError}>
      {children}
    </ErrorBoundary>
  );
}
