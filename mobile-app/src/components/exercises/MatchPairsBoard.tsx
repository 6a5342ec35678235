import { useTranslation } from 'react-i18next';
import Animated, { FadeInRight } from 'react-native-reanimated';

import { OptionButton } from './OptionButton';
import { useCourseQuery } from '../../context/CourseContext';
import type { ExerciseRound } from '../../hooks/useExercise';
import type { ExercisePair, MatchPairsExercise } from '../../services/api/generated';
import { motion } from '../../theme';
import { ContentPicture } from '../media/ContentPicture';
import { SignPicture } from '../signs/SignPicture';
import { ReaderText } from '../theory/ReaderText';
import { Card, CheckMark, Column, Text } from '../ui';

const PICTURE_WIDTH = 200;

function PairLeftSide({ pair: { left, imageRef } }: { pair: ExercisePair }) {
  const { t } = useTranslation();
  const sign = useCourseQuery().data?.signs.find((candidate) => candidate.imageRef === imageRef);

  return (
    <Animated.View entering={FadeInRight.duration(motion.normalMs)}>
      {imageRef ? (
        <Column style={{ width: PICTURE_WIDTH, alignSelf: 'center' }}>
          <ContentPicture path={imageRef} label={sign?.name ?? t('exercises.picture')} />
        </Column>
      ) : (
        <ReaderText variant="prompt" align="center">
          {left}
        </ReaderText>
      )}
    </Animated.View>
  );
}

interface MatchPairsBoardProps {
  exercise: MatchPairsExercise;
  round: ExerciseRound;
}

/** Shows one left side at a time, so that long texts keep the full width of a phone. */
export function MatchPairsBoard({ exercise: { pairs }, round }: MatchPairsBoardProps) {
  const { t } = useTranslation();
  const currentPair = pairs[round.correctCount];

  return (
    <Column gap="sm">
      {currentPair && (
        <Card tone="accent">
          <Text variant="label" color="accent" align="center">
            {t('exercises.pair', { number: round.correctCount + 1, total: pairs.length })}
          </Text>
          <PairLeftSide key={round.correctCount} pair={currentPair} />
        </Card>
      )}
      {round.shuffledOptions.map((option) => {
        const pair = pairs[option.answerIndex];
        return (
          <OptionButton
            key={option.answerIndex}
            option={option}
            round={round}
            answerTitle={pair?.left}
            answerMark={
              pair?.imageRef ? (
                <SignPicture path={pair.imageRef} size={40} />
              ) : (
                <CheckMark isChecked tone="success" />
              )
            }
          />
        );
      })}
    </Column>
  );
}
