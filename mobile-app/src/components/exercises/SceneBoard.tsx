import { type PropsWithChildren, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { TapAreaMarker } from './TapAreaMarker';
import type { ExerciseRound } from '../../hooks/useExercise';
import type { TapOrderTask } from '../../models/exercises';
import { findTappedArea, PICTURE_ASPECT_RATIO } from '../../models/pictures';
import type { FindHazardExercise } from '../../services/api/generated';
import { sizes, spacing } from '../../theme';
import { ContentPicture } from '../media/ContentPicture';

/** The choice that a tap outside every area stands for. No area has this id. */
const BACKGROUND_CHOICE = '';

interface SceneBoardProps {
  exercise: TapOrderTask | FindHazardExercise;
  round: ExerciseRound;
}

/**
 * A scene in which the student taps road users. It spans the width of its card. `children` lie
 * between the picture and the markers.
 */
export function SceneBoard({ exercise, round, children }: PropsWithChildren<SceneBoardProps>) {
  const [width, setWidth] = useState<number>();
  const isOrdering = exercise.kind === 'tapOrder';
  const areas = exercise.tapAreas
    .filter((area) => !isOrdering || round.expectedChoices.includes(area.id))
    .map((area) => ({
      ...area,
      radius: Math.max(area.radius, width ? sizes.touchTarget / 2 / width : 0),
    }));

  function handleTap({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    if (!width) {
      return;
    }
    const point = { x: locationX / width, y: (locationY * PICTURE_ASPECT_RATIO) / width };
    const area = findTappedArea(areas, point);
    if (area || !isOrdering) {
      round.submitChoice(area?.id ?? BACKGROUND_CHOICE);
    }
  }

  return (
    <View style={styles.board}>
      <ContentPicture path={exercise.imageRef} label="" isRounded={false}>
        {children}
        <View
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderRelease={handleTap}
          style={[StyleSheet.absoluteFill, styles.touchSurface]}
        >
          {width !== undefined &&
            areas.map((area) => (
              <TapAreaMarker
                key={area.id}
                area={area}
                round={round}
                pictureWidth={width}
                isOutlined={isOrdering}
              />
            ))}
        </View>
      </ContentPicture>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { marginHorizontal: -spacing.lg },
  // Areas overlap, so the surface takes each touch instead of the topmost marker.
  touchSurface: { pointerEvents: 'box-only' },
});
