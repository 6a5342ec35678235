import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import type { Category } from '../../services/api/generated';
import { getTextColor, type TextColor } from '../../theme';

const GROUND_Y = 40;

/** Side views on a 48 by 48 grid. `body` is filled and `frame` is stroked. */
const SHAPE_BY_CATEGORY: Record<
  Category,
  { body: string; frame?: string; wheelXs: number[]; wheelRadius: number }
> = {
  car: {
    body: 'M2 35v-8l6-11h20l8 9 8 2q2 1 2 3v5h-3a7 7 0 0 0-14 0H19a7 7 0 0 0-14 0zM10 19l-3 6h11v-6zM21 19v6h11l-5-6z',
    wheelXs: [12, 36],
    wheelRadius: 3.5,
  },
  truck: {
    body: 'M2 8h28v18H2zM32 14h9l5 10v11h-1a7 7 0 0 0-14 0H19a7 7 0 0 0-14 0H2v-7h30zM35 17v7h8l-4-7z',
    wheelXs: [12, 38],
    wheelRadius: 3.5,
  },
  motorcycle: {
    body: 'M3 19l15 3q3-6 11-4l4 4-5 13h-9l-4-9-10-4z',
    frame: 'M39 33L31 13h-5M9 33h12M35 18h1',
    wheelXs: [9, 39],
    wheelRadius: 6,
  },
  moped: {
    body: 'M3 32q0-11 9-11h9v11h7l5-9 3 3-7 10H19v-4zM7 15h13v4H7z',
    frame: 'M38 35L32 9h-5M35 13h1',
    wheelXs: [11, 38],
    wheelRadius: 4,
  },
};

interface CategoryIconProps {
  category: Category;
  size: number;
  color?: TextColor;
}

export function CategoryIcon({ category, size, color = 'secondary' }: CategoryIconProps) {
  const iconColor = getTextColor(useTheme().colors, color);
  const { body, frame, wheelXs, wheelRadius } = SHAPE_BY_CATEGORY[category];
  const strokeProps = {
    fill: 'none',
    stroke: iconColor,
    strokeWidth: 3,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path d={body} fill={iconColor} fillRule="evenodd" />
      {frame ? <Path d={frame} {...strokeProps} /> : null}
      {wheelXs.map((x) => (
        <Circle key={x} cx={x} cy={GROUND_Y - wheelRadius - 1.5} r={wheelRadius} {...strokeProps} />
      ))}
    </Svg>
  );
}
