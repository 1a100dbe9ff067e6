import type { ComponentType, ReactElement } from 'react';
import type { Loader } from '#features';

import { Platform } from 'react-native';

import { useT } from '#i18n';
import { useIsOnline } from '#state';
import { EmptyState, ErrorBoundary, OfflineState, Screen, SkeletonRows } from '#ui';
import { useLoaded } from './useLoaded';

// A browser remembers a script that failed to download until the page is loaded again.
export const reloadPage = Platform.OS === 'web' ? () => window.location.reload() : undefined;

export function CrashScreen({ onRetry }: { onRetry?: () => void }): ReactElement {
  const t = useT();
  return (
    <Screen>
      <EmptyState
        icon="triangle-alert"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

interface LazyScreenProps<Props> {
  load: Loader<ComponentType<Props>>;
  isOpening?: boolean;
  props: Props;
}

export function LazyScreen<Props extends object>({ load, isOpening, props }: LazyScreenProps<Props>): ReactElement {
  const { part: Loaded, hasFailed } = useLoaded(load, isOpening);
  const isOnline = useIsOnline();
  if (Loaded) {
    return (
      <ErrorBoundary fallback={(retry) => <CrashScreen onRetry={retry} />}>
        <Loaded {...props} />
      </ErrorBoundary>
    );
  }
  if (hasFailed && isOnline) return <CrashScreen onRetry={reloadPage} />;
  return <Screen>{hasFailed ? <OfflineState /> : <SkeletonRows />}</Screen>;
}
