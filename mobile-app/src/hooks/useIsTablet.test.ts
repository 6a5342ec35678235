import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsTablet } from './useIsTablet';

test.each([
  { device: 'a phone in portrait', width: 390, height: 844, expected: false },
  { device: 'a phone in landscape', width: 956, height: 440, expected: false },
  { device: 'a tablet in portrait', width: 768, height: 1024, expected: true },
  { device: 'a small tablet in landscape', width: 960, height: 600, expected: true },
])('$device gives $expected', ({ width, height, expected }) => {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });

  expect(renderHook(useIsTablet).result.current).toBe(expected);
});
