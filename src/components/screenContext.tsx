import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../theme';

interface ScreenChrome {
  /** Shown at the top of every screen: the demo and sync banners. */
  banners?: ReactNode;
  /** Runs on pull to refresh. */
  refresh?: () => Promise<void>;
}

export const ScreenChromeContext = createContext<ScreenChrome>({});

/** The space that a screen's list leaves below its last row, to clear the add button and home indicator. */
export const BottomSpaceContext = createContext(0);

export function useRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const { refresh } = useContext(ScreenChromeContext);
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refresh?.();
    setIsRefreshing(false);
  }

  return (
    refresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={runRefresh}
        tintColor={colors.accent}
        colors={[colors.primary]}
      />
    )
  );
}
