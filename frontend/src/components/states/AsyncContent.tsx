import type { ReactNode } from 'react';
import type { AsyncValue } from '../../hooks/useAsyncValue';
import { useLocale } from '../../hooks/useLocale';
import { getErrorCode } from '../../services/failures';
import { Banner } from '../base/Banner';
import { Toolbar } from '../layout/Screen';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface AsyncContentProps<Value> {
  /** A `null` result means that the record was deleted. */
  value: AsyncValue<Value | null>;
  children: (data: Value) => ReactNode;
}

/** The loading, failed and deleted states of a screen. Data that could not be refreshed stays under a warning. */
export function AsyncContent<Value>({ value: { data, error, refetch }, children }: AsyncContentProps<Value>) {
  const { t, describeErrorCode } = useLocale();
  const errorCode = error ? getErrorCode(error) : null;
  const isOffline = errorCode === 'network';
  const retryAction = { label: t('common.retry'), onPress: refetch };

  if (data === null)
    return <EmptyState icon="trash-outline" title={t('common.missingTitle')} hint={t('errors.record_missing')} />;
  if (data === undefined) {
    if (!errorCode)
      return (
        <Toolbar>
          <Skeleton />
        </Toolbar>
      );
    return (
      <EmptyState
        icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        title={isOffline ? t('common.offlineTitle') : t('common.failedTitle')}
        hint={describeErrorCode(errorCode)}
        action={retryAction}
      />
    );
  }
  return (
    <>
      {errorCode !== null && (
        <Toolbar>
          <Banner
            tone="warning"
            message={isOffline ? t('common.offlineStale') : describeErrorCode(errorCode)}
            action={retryAction}
          />
        </Toolbar>
      )}
      {children(data)}
    </>
  );
}
