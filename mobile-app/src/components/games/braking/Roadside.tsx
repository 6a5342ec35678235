import { Fragment, memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { Ellipse, Path, Rect } from 'react-native-svg';

import { Billboard } from './Billboard';
import { projectPoint } from './perspective';
import type { ScenePalette } from './scenePalettes';
import { getSprucePath } from '../../ui/sprucePath';

/** The scenery repeats after this many metres, so a fixed set of views gives an endless road. */
const PERIOD = 24;
/** Where each repetition starts, in drawing order. The nearest one ends outside the picture. */
const PERIOD_DEPTHS = [6, 5, 4, 3, 2, 1].map((index) => index * PERIOD + 1);

const SPRUCES = [
  { offset: 12, depth: 11 },
  { offset: -7.4, depth: 10 },
  { offset: -12.5, depth: 3 },
  { offset: 7.4, depth: 0 },
];
const POST_OFFSETS = [-4.3, 4.3];
const POST_DEPTH = 12;
const DASH_DEPTHS = [12, 0];
const DASH = { length: 3, width: 0.14, layoutSize: 10 };

interface CentreDashProps {
  depth: number;
  approach: DerivedValue<number>;
  pointsPerUnit: number;
  color: string;
}

function CentreDash({ depth, approach, pointsPerUnit, color }: CentreDashProps) {
  const positionStyle = useAnimatedStyle(() => {
    const near = projectPoint(0, depth - approach.get());
    const far = projectPoint(0, depth + DASH.length - approach.get());
    return {
      transform: [
        { translateX: near.x * pointsPerUnit - DASH.layoutSize / 2 },
        { translateY: ((near.y + far.y) * pointsPerUnit - DASH.layoutSize) / 2 },
        { scaleX: (DASH.width * far.unitsPerMetre * pointsPerUnit) / DASH.layoutSize },
        { scaleY: ((near.y - far.y) * pointsPerUnit) / DASH.layoutSize },
      ],
    };
  });
  return <Animated.View style={[styles.dash, { backgroundColor: color }, positionStyle]} />;
}

interface RoadsideProps {
  palette: ScenePalette;
  totalDistance: DerivedValue<number>;
  pointsPerUnit: number;
}

/** The centre line, marker posts and trees that pass the car. */
export const Roadside = memo(function Roadside({
  palette,
  totalDistance,
  pointsPerUnit,
}: RoadsideProps) {
  const approach = useDerivedValue(() => totalDistance.get() % PERIOD);
  const camera = { approach, pointsPerUnit };

  return PERIOD_DEPTHS.map((periodDepth) => (
    <Fragment key={periodDepth}>
      {DASH_DEPTHS.map((depth) => (
        <CentreDash key={depth} {...camera} depth={periodDepth + depth} color={palette.marking} />
      ))}
      {POST_OFFSETS.map((offset) => (
        <Billboard
          key={offset}
          {...camera}
          width={0.15}
          height={1}
          offset={offset}
          depth={periodDepth + POST_DEPTH}
        >
          <Rect width={6} height={40} rx={1.5} fill="#FFFFFF" stroke="#9BA3AF" />
          <Rect y={6} width={6} height={10} fill="#14171C" />
        </Billboard>
      ))}
      {SPRUCES.map(({ offset, depth }) => (
        <Billboard
          key={offset}
          {...camera}
          width={3.5}
          height={7}
          offset={offset}
          depth={periodDepth + depth}
        >
          <Ellipse cx={70} cy={273} rx={52} ry={7} fill="#000000" opacity={0.15} />
          <Path d={getSprucePath(70, 0, 274)} fill={palette.spruce} />
          <Path
            d="M70 0l26 74-14-9-12 14-12-14-14 9zM51 93h38l22 60-22-14-19 20-19-20-22 14z"
            fill={palette.spruceTop}
          />
          <Rect x={61} y={255} width={18} height={19} fill="#5A3A22" />
        </Billboard>
      ))}
    </Fragment>
  ));
});

const styles = StyleSheet.create({
  dash: { position: 'absolute', left: 0, top: 0, width: DASH.layoutSize, height: DASH.layoutSize },
});
