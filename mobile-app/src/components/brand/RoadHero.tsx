import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';

import { DaySky, NightSky } from './HeroSky';
import { VEHICLE_BY_CATEGORY } from './HeroVehicles';
import { useTheme } from '../../context/ThemeContext';
import type { Category } from '../../services/api/generated';
import { getSprucePath } from '../ui/sprucePath';

// prettier-ignore
const PALETTES = {
  dark: { hills: '#16323F', treeLine: '#0E222B', ground: '#0B181D', spruces: '#071216', road: '#252B34', paint: '#C9CED6' },
  light: { hills: '#9CC3BE', treeLine: '#6FA88E', ground: '#8DBB7A', spruces: '#2F6B52', road: '#4A525E', paint: '#FFFFFF' },
};

/** The scenery extends beyond these boxes, so that any aspect ratio is filled. */
const VIEW_BOXES = { full: '20 -40 350 340', card: '20 20 350 280', banner: '30 84 340 216' };

const TREE_LINE = Array.from({ length: 130 }, (_, index) => ({
  x: index * 9.2 - 400,
  height: 15 + ((index * 6) % 15),
}))
  .filter(({ x }) => x < 190 || x > 235)
  .map(({ x, height }) => getSprucePath(x, 171 - height, height))
  .join('');

// prettier-ignore
const SPRUCES = ([
  [-250, 120, 110], [-170, 134, 76], [-110, 104, 150], [-40, 128, 90], [14, 110, 130], [52, 126, 88],
  [84, 138, 58], [112, 147, 38], [316, 144, 44], [344, 130, 70], [378, 106, 116], [436, 126, 92],
  [500, 102, 156], [570, 132, 80], [650, 116, 120],
] as const).map(([x, y, height]) => getSprucePath(x, y, height)).join('');

const CENTRE_LINE =
  'M208.7 173.3h.8l-2.8 5.3h-1zM202 185.2h1.3l-4.9 9.2h-1.6zM190.8 205h2.1l-8.4 15.8h-2.6z' +
  'M172.9 236.6h3.3l-12.5 23.8h-4.2zM147.5 281.5h5.1l-9.7 18.5h-5.8z';

/** From the nearest marker to the farthest. */
const MARKER_TRANSFORMS = [
  'translate(338 280) scale(1.3)',
  'translate(292 230) scale(0.85)',
  'translate(268 204) scale(0.52)',
  'translate(243 184) scale(0.32)',
];

const MARKER_COLORS = { done: '#FFC21A', next: '#2DD4BF', ahead: '#7C8594' };

interface RoadHeroProps {
  category: Category;
  framing: keyof typeof VIEW_BOXES;
  doneStepCount: number;
  stepCount: number;
}

/** The markers start at the last completed checklist step and end at the last step. */
function getMarkerColor(markerIndex: number, doneStepCount: number, stepCount: number): string {
  const firstStepIndex = Math.max(
    0,
    Math.min(doneStepCount - 1, stepCount - MARKER_TRANSFORMS.length),
  );
  const stepIndex = firstStepIndex + markerIndex;
  if (stepIndex < doneStepCount) {
    return MARKER_COLORS.done;
  }
  return stepIndex === doneStepCount ? MARKER_COLORS.next : MARKER_COLORS.ahead;
}

/** The category's vehicle on a road whose markers follow the checklist. Fills its parent. */
export const RoadHero = memo(function RoadHero({
  category,
  framing,
  doneStepCount,
  stepCount,
}: RoadHeroProps) {
  const { scheme } = useTheme();
  const palette = PALETTES[scheme];
  const Vehicle = VEHICLE_BY_CATEGORY[category];

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={VIEW_BOXES[framing]}
        preserveAspectRatio="xMidYMax meet"
      >
        {scheme === 'dark' ? <NightSky /> : <DaySky />}
        <Path
          d="M-400 140q100-30 200 0t200 10q50-30 110-12t110 4 170-14 200 14 200-10v40H-400z"
          fill={palette.hills}
        />
        <Path d={TREE_LINE} fill={palette.treeLine} />
        <Rect x={-400} y={168} width={1190} height={133} fill={palette.ground} />
        <Path d={SPRUCES} fill={palette.spruces} />
        <Path d="M205 168h14L330 300H-50z" fill={palette.road} />
        <Path d={`M206 168L-36 300h6zM218 168L318 300h-5z${CENTRE_LINE}`} fill={palette.paint} />
        {MARKER_TRANSFORMS.map((transform, index) => (
          <G key={transform} transform={transform}>
            <Ellipse rx={13} ry={3} fill="#000000" opacity={0.25} />
            <Path d="M-9 0v-16h18V0z" fill={palette.paint} />
            <Path
              d="M-9-15v-5a9 9 0 0 1 18 0v5z"
              fill={getMarkerColor(index, doneStepCount, stepCount)}
            />
          </G>
        ))}
        <G transform="translate(216 276)">
          <Vehicle />
        </G>
      </Svg>
    </View>
  );
});
