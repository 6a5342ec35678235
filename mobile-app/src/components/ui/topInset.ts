import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** True inside the body of a `Screen`, where a tablet's panes can be screens of their own. */
export const ScreenBodyContext = createContext(false);

/** The top safe area that the caller must pad itself: none inside another screen's body. */
export function useTopInset(): number {
  const insets = useSafeAreaInsets();
  return use(ScreenBodyContext) ? 0 : insets.top;
}
