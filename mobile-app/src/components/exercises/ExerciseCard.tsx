import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseFeedback } from './ExerciseFeedback';
import { MatchPairsBoard } from './MatchPairsBoard';
import { OrderStepsBoard } from './OrderStepsBoard';
import { SceneBoard } from './SceneBoard';
import { type ExerciseRound, useExercise } from '../../hooks/useExercise';
import type { ExerciseRead } from '../../services/api/generated';
import { AudioButton } from '../audio/AudioButton';
import { ReaderText } from '../theory/ReaderText';
import { Card, Column, Row, Text } from '../ui';

/** The prompt and the texts that remain to choose from, in the order shown. */
function listSpokenTexts(exercise: ExerciseRead, round: ExerciseRound): string[] {
  const openChoices = round.shuffledOptions
    .filter(({ answerIndex }) => answerIndex >= round.correctCount)
    .map(({ choice }) => choice);

  switch (exercise.kind) {
    case 'orderSteps':
      return [exercise.prompt, ...openChoices];
    case 'matchPairs':
      return [exercise.prompt, exercise.pairs[round.correctCount]?.left ?? '', ...openChoices];
    default:
      return [exercise.prompt];
  }
}

function ExerciseBoard({ exercise, round }: { exercise: ExerciseRead; round: ExerciseRound }) {
  switch (exercise.kind) {
    case 'tapOrder':
    case 'findHazard':
      return <SceneBoard exercise={exercise} round={round} />;
    case 'orderSteps':
      return <OrderStepsBoard exercise={exercise} round={round} />;
    case 'matchPairs':
      return <MatchPairsBoard exercise={exercise} round={round} />;
  }
}

function ExerciseRoundCard({
  exercise,
  onRestart,
}: {
  exercise: ExerciseRead;
  onRestart: () => void;
}) {
  const { t } = useTranslation();
  const round = useExercise(exercise);

  return (
    <Card>
      <Row>
        <Column fill>
          <Text variant="label" color="info">
            {t('exercises.overline')}
          </Text>
          <Text role="heading" variant="heading">
            {t(`exercises.kinds.${exercise.kind}.title`)}
          </Text>
        </Column>
        <AudioButton
          texts={listSpokenTexts(exercise, round)}
          audioRef={exercise.audioRef}
          label={t('exercises.readExercise')}
        />
      </Row>
      <ReaderText variant="bodyStrong">{exercise.prompt}</ReaderText>
      <ExerciseBoard exercise={exercise} round={round} />
      <ExerciseFeedback exercise={exercise} round={round} onRestart={onRestart} />
    </Card>
  );
}

export function ExerciseCard({ exercise }: { exercise: ExerciseRead }) {
  const [roundNumber, setRoundNumber] = useState(1);
  return (
    <ExerciseRoundCard
      key={roundNumber}
      exercise={exercise}
      onRestart={() => setRoundNumber(roundNumber + 1)}
    />
  );
}
