import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTablet } from './useIsTablet';

/** The bottom safe area that a screen must pad itself: none above a phone's tab bar. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  return isTabScreen && !isTablet ? 0 : insets.bottom;
}
