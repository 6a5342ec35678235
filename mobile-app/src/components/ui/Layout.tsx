import { type FlexStyle, View, type ViewProps } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { type Spacing, spacing } from '../../theme';

interface LayoutProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...viewProps }: LayoutProps) {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && { flex: 1 }, style]} {...viewProps} />;
}

export function Row({ wrap, style, ...layoutProps }: LayoutProps & { wrap?: boolean }) {
  return (
    <Column
      align="center"
      gap="sm"
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...layoutProps}
    />
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border.divider }} />;
}
