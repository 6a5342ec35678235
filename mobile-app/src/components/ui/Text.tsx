import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { getTextColor, type TextColor, type TextVariant, typography } from '../../theme';

const LARGE_FONT_SIZE = 22;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row and wraps inside it. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'primary',
  align,
  fill = false,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const textStyle = typography[variant];

  return (
    <NativeText
      // Large type grows less, as in the system's own scale, so that single words still fit.
      maxFontSizeMultiplier={textStyle.fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      style={[
        textStyle,
        { color: getTextColor(colors, color), textAlign: align },
        fill ? { flex: 1 } : { flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
