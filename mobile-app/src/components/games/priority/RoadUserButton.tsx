import { StyleSheet } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';
import type { ExerciseRound } from '../../../hooks/useExercise';
import { useRoadUserName } from '../../../hooks/useRoadUserName';
import type { RoadUser } from '../../../services/api/generated';
import { spacing } from '../../../theme';
import { MediaImage } from '../../media/MediaImage';
import { Card, Icon, NumberBadge, Text } from '../../ui';

/** Chooses a road user from below the picture, within reach of the thumb. */
export function RoadUserButton({
  roadUser,
  answer,
}: {
  roadUser: RoadUser;
  answer: ExerciseRound;
}) {
  const { colors } = useTheme();
  const name = useRoadUserName(roadUser);
  const position = answer.expectedChoices.indexOf(roadUser.id) + 1;
  const isAnswered = position <= answer.correctCount;
  const isWrong = roadUser.id === answer.wrongChoice;
  const openTone = isWrong ? 'danger' : undefined;

  return (
    <Card
      isPadded={false}
      tone={isAnswered ? 'success' : openTone}
      onPress={() => answer.submitChoice(roadUser.id)}
      style={styles.button}
    >
      <MediaImage
        isThumbnail
        path={roadUser.spriteRef}
        label=""
        style={[styles.sprite, { backgroundColor: colors.background.inset }]}
      />
      <Text variant="bodyStrong" fill>
        {name}
      </Text>
      {isAnswered && <NumberBadge tone="success" value={position} />}
      {isWrong && <Icon name="close-circle" size={26} color="danger" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.lg,
  },
  sprite: { width: 54, height: 54 },
});
