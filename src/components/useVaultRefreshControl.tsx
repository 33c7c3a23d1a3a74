import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useAppDispatch } from '../store/hooks';
import { refreshVault } from '../store/refreshVault';
import { usePalette } from '../theme/usePalette';

/** The `refreshControl` of a list that re-reads the vault on pull. */
export function useVaultRefreshControl() {
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await dispatch(refreshVault());
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void handleRefresh()}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      tintColor={colors.onSurfaceVariant}
    />
  );
}
