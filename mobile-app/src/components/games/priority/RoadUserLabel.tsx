import { StyleSheet } from 'react-native';

import { getItemAt } from '../../../models/arrays';
import { PICTURE_ASPECT_RATIO } from '../../../models/pictures';
import { createTapArea } from '../../../models/priorityGame';
import type { RoadUser } from '../../../services/api/generated';
import { colorsByScheme, sizes } from '../../../theme';
import { Column, Text } from '../../ui';

const SIZE = 22;
/** The picture is the same in both colour schemes, and so is its label. */
const { background, text } = colorsByScheme.dark;

/**
 * Degrees clockwise from the top. A label stands to the left of a vehicle, since signs stand to its
 * right, and behind a road user who travels beside the carriageway.
 */
function getLabelBearing({ kind, path }: RoadUser): number {
  const { heading } = getItemAt(path, 0);
  return kind === 'pedestrian' || kind === 'cyclist' ? heading + 180 : heading - 90;
}

interface RoadUserLabelProps {
  roadUser: RoadUser;
  pictureWidth: number;
}

/** The letter that the explanation uses, beside the road user's start position. */
export function RoadUserLabel({ roadUser, pictureWidth }: RoadUserLabelProps) {
  const { x, y, radius } = createTapArea(roadUser);
  const angle = (getLabelBearing(roadUser) * Math.PI) / 180;
  const offset = Math.max(radius * pictureWidth, sizes.touchTarget / 2) + SIZE / 2;
  const getEdge = (fraction: number, direction: number, extent: number): number =>
    Math.min(extent - SIZE, Math.max(0, fraction * extent + direction * offset - SIZE / 2));

  return (
    <Column
      align="center"
      justify="center"
      style={[
        styles.label,
        {
          left: getEdge(x, Math.sin(angle), pictureWidth),
          top: getEdge(y, -Math.cos(angle), pictureWidth / PICTURE_ASPECT_RATIO),
        },
      ]}
    >
      <Text variant="caption" allowFontScaling={false} style={styles.letter}>
        {roadUser.label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    borderWidth: 1.5,
    borderColor: text.primary,
    backgroundColor: background.page,
  },
  letter: { color: text.primary },
});
