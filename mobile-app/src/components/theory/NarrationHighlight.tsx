import { createContext, type PropsWithChildren, use, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';

/** Scrolls the reader so that the given view is near its top. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** Marks `children` and scrolls to them while they are read aloud. */
export function NarrationHighlight({
  isActive,
  children,
}: PropsWithChildren<{ isActive: boolean }>) {
  const { accent } = useTheme().colors;
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (isActive && viewRef.current) {
      scrollToView?.(viewRef.current);
    }
  }, [isActive, scrollToView]);

  return (
    <View ref={viewRef} collapsable={false}>
      {isActive && (
        <View
          style={[styles.highlight, { backgroundColor: accent.tint, borderColor: accent.stroke }]}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  highlight: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: -spacing.xs,
    left: -10,
    right: -spacing.sm,
    borderLeftWidth: 3,
    borderRadius: radii.tag,
  },
});
