import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme';

/** The height excludes a phone in landscape, which is as wide as a tablet. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= sizes.tabletMinWidth && height >= sizes.tabletMinHeight;
}
