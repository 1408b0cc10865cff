import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../constants/theme';
import { TabScreenContext } from '../context/TabScreenContext';

/** Returns the bottom padding that keeps scrolled content clear of the tab bar and the home bar. */
export function useBottomClearance() {
  const isTabScreen = useContext(TabScreenContext) !== null;
  const { bottom } = useSafeAreaInsets();
  return bottom + spacing.lg + (isTabScreen ? sizes.tabBar + spacing.md : 0);
}
