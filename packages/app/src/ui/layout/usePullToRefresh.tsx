import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '#state';
import { useTheme } from '../theme';

export function usePullToRefresh(onRefresh?: () => unknown): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setRefreshing(false);
    }
  };
  return (
    <RefreshControl
      // Offline, a refetch waits for the network, and the spinner should not wait with it.
      refreshing={isRefreshing && isOnline}
      onRefresh={refresh}
      tintColor={colors.text}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );
}
