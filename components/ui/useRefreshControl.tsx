import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useAccent, useColors } from '@/lib/theme';

/** Pull to refresh. Its spinner shows for the member's own pull, and not for background refetches. */
export function useRefreshControl(refresh: (() => unknown) | undefined) {
  const colors = useColors();
  const { accentText } = useAccent();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={async () => {
        setRefreshing(true);
        await refresh();
        setRefreshing(false);
      }}
      tintColor={accentText}
      colors={[accentText]}
      progressBackgroundColor={colors.raised}
    />
  );
}
