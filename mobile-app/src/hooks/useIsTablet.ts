import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme';

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= sizes.tabletMinWidth;
}
