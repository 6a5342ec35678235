import { useTranslation } from 'react-i18next';
import Animated, { FadeInDown } from 'react-native-reanimated';

import type { ExerciseRound } from '../../hooks/useExercise';
import type { ExerciseRead } from '../../services/api/generated';
import { motion, type Tone } from '../../theme';
import { AudioButton } from '../audio/AudioButton';
import { ReaderText } from '../theory/ReaderText';
import { SourceNote } from '../theory/SourceNote';
import { Button, Column, Icon, type IconName, Row, Text } from '../ui';

const MISTAKE_COUNT_TO_REVEAL = 2;

function getHintStyle({ wrongChoice, correctCount }: ExerciseRound): [IconName, Tone] {
  if (wrongChoice !== null) {
    return ['close-circle', 'danger'];
  }
  return correctCount > 0 ? ['checkmark-circle', 'success'] : ['finger-print', 'neutral'];
}

interface ExerciseFeedbackProps {
  exercise: ExerciseRead;
  round: ExerciseRound;
  onRestart: () => void;
}

export function ExerciseFeedback({ exercise, round, onRestart }: ExerciseFeedbackProps) {
  const { t } = useTranslation();

  if (!round.isSolved) {
    const [icon, tone] = getHintStyle(round);
    return (
      <>
        <Row>
          <Icon name={icon} size={20} color={tone} />
          <Text color={tone} fill>
            {round.feedback}
          </Text>
        </Row>
        {round.mistakeCount >= MISTAKE_COUNT_TO_REVEAL && (
          <Button
            variant="secondary"
            size="small"
            label={t('exercises.reveal')}
            onPress={round.revealAnswer}
          />
        )}
      </>
    );
  }
  return (
    <Animated.View entering={FadeInDown.duration(motion.slowMs)}>
      <Column gap="sm">
        <Row>
          <Icon name="checkmark-circle" size={26} color="success" />
          <Text role="heading" variant="heading" color="success" fill>
            {round.feedback}
          </Text>
          <AudioButton texts={[exercise.explanation]} label={t('exercises.readExplanation')} />
        </Row>
        <ReaderText variant="body">{exercise.explanation}</ReaderText>
        <SourceNote source={exercise.source} />
        <Button
          variant="text"
          size="small"
          icon="refresh"
          label={t('exercises.restart')}
          onPress={onRestart}
        />
      </Column>
    </Animated.View>
  );
}
