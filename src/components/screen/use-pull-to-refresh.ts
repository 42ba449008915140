import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useColors } from '@/theme/theme';

/** The spinner shows only for a pull, never for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): RefreshControlProps {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
    onRefresh: () => {
      // An offline refetch pauses until the connection returns.
      if (!onlineManager.isOnline()) return;
      setIsRefreshing(true);
      void refetch().finally(() => setIsRefreshing(false));
    },
  };
}
