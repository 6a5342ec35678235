import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useTheme } from '../../context/ThemeContext';
import type { Category } from '../../services/api/generated';
import { getTextColor, type TextColor } from '../../theme';

const ICON_BY_CATEGORY = {
  car: 'car-hatchback',
  truck: 'truck',
  motorcycle: 'motorbike',
  moped: 'moped',
} as const satisfies Record<Category, string>;

interface CategoryIconProps {
  category: Category;
  size: number;
  color?: TextColor;
}

export function CategoryIcon({ category, size, color = 'secondary' }: CategoryIconProps) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={ICON_BY_CATEGORY[category]}
      size={size}
      color={getTextColor(colors, color)}
    />
  );
}
