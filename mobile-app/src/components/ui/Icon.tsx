import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../context/ThemeContext';
import { getTextColor, type TextColor, type Tone } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
  /** The tone whose fill is behind the icon. Overrides `color`. */
  onFill?: Tone;
}

export function Icon({ name, size = 22, color = 'primary', onFill }: IconProps) {
  const { colors } = useTheme();
  const iconColor = onFill ? colors[onFill].onFill : getTextColor(colors, color);
  return <Ionicons aria-hidden name={name} size={size} color={iconColor} />;
}
