import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { CAR_FRONT_DEPTH, projectPoint } from './perspective';

/** The drawing is laid out at its size beside the car, and scaled from there. */
const LAYOUT_UNITS_PER_METRE = projectPoint(0, CAR_FRONT_DEPTH).unitsPerMetre;
const DRAWING_UNITS_PER_METRE = 40;

interface BillboardProps {
  /** Metres, as are `height`, `offset` and `depth`. */
  width: number;
  height: number;
  offset: number;
  depth: number;
  /** Metres by which the camera has come closer than `depth`. */
  approach: DerivedValue<number>;
  pointsPerUnit: number;
}

/** An upright drawing that stands on the ground. `children` are SVG, at 40 units per metre. */
export function Billboard({
  width,
  height,
  offset,
  depth,
  approach,
  pointsPerUnit,
  children,
}: PropsWithChildren<BillboardProps>) {
  const layoutWidth = width * LAYOUT_UNITS_PER_METRE * pointsPerUnit;
  const layoutHeight = height * LAYOUT_UNITS_PER_METRE * pointsPerUnit;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y, unitsPerMetre } = projectPoint(offset, depth - approach.get());
    const scale = unitsPerMetre / LAYOUT_UNITS_PER_METRE;
    return {
      transform: [
        { translateX: x * pointsPerUnit - layoutWidth / 2 },
        { translateY: y * pointsPerUnit - (layoutHeight * (1 + scale)) / 2 },
        { scale },
      ],
    };
  });

  return (
    <Animated.View style={[styles.billboard, positionStyle]}>
      <Svg
        width={layoutWidth}
        height={layoutHeight}
        viewBox={`0 0 ${width * DRAWING_UNITS_PER_METRE} ${height * DRAWING_UNITS_PER_METRE}`}
      >
        {children}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  billboard: { position: 'absolute', left: 0, top: 0 },
});
