import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTabReselect } from '../../hooks/useTabReselect';
import { useTheme } from '../../theme';
import { showErrorToast } from './showErrorToast';

/** Returns a pull-to-refresh control that calls `refetch`, as does a press on the active tab. */
export function useRefreshControl(
  refetch: () => Promise<{ error: Error | null }>,
): ReactElement<RefreshControlProps> {
  const { palette } = useTheme();
  const isOffline = useIsOffline();
  // A query's `isRefetching` would also show the spinner during background refetches.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    const { error } = await refetch();
    setIsRefreshing(false);
    if (error && !isOffline) showErrorToast(error);
  }

  useTabReselect(refreshData);

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={palette.brand}
      colors={[palette.brand]}
      progressBackgroundColor={palette.surface}
    />
  );
}
