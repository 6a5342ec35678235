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
    body: 'M3 36q-2 0-2-2v-6q0-1.5.8-2.6L6 18q1.2-2 3.5-2H26q2 0 3.4 1.4L36 24l7.5 1.6Q47 26.4 47 30v4q0 2-2 2h-1.1a7 7 0 1 0-13.8 0H17.9a7 7 0 1 0-13.8 0zM9.5 18.5L6.3 24H16v-5.5zM18.5 18.5V24h14l-5.5-5.5z',
    wheelXs: [11, 37],
    wheelRadius: 4,
  },
  truck: {
    body: 'M3 8h26q2 0 2 2v16H1V10q0-2 2-2zM35 12h7q2 0 2.5 2L47 24v10q0 2-2 2h-1.1a7 7 0 1 0-13.8 0H17.9a7 7 0 1 0-13.8 0H3q-2 0-2-2v-6.5h32V14q0-2 2-2zM36 15v8h8l-2-8z',
    wheelXs: [11, 37],
    wheelRadius: 4,
  },
  motorcycle: {
    body: 'M3 18q-1-2 1-2l8 1.5 5 2.5h2q2-4.5 7-4.5l5 1.5 1.5 4.5q-4 3.5-4 10.5 0 2-2 2H20q-2 0-2-2-.5-6-6.5-9.5zM21.5 24a1 1 0 0 0 0 2H26a1 1 0 0 0 0-2zM21.5 28a1 1 0 0 0 0 2H25a1 1 0 0 0 0-2zM32 13q7 0 8 5l-5.5 2z',
    frame: 'M39.5 32.5l-8-21h-4M8.5 32.5H20',
    wheelXs: [8.5, 39.5],
    wheelRadius: 6,
  },
  moped: {
    body: 'M4 32q-1.5 0-1.5-1.5Q3 22 12 22h8q2 0 2 2v5q0 2 2 2h3q6-4 6-10l-1-6h3l4.5 9.5q4.5 0 7 3.5-9-2.5-13 2.5-1.5 2-1.5 4H19L17.5 32zM8 16.5h12a2 2 0 0 1 0 4H8a2 2 0 0 1 0-4zM32 9.5h5q1.5 2.5 0 5h-4z',
    frame: 'M27 11h5.5l2 8',
    wheelXs: [11, 39.5],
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
