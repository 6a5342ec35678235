import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveBattleAnswers } from '../../hooks/battles';
import { useConnection } from '../../hooks/useConnection';
import { useNow } from '../../hooks/useNow';
import { getItemAt } from '../../models/arrays';
import { splitDuration } from '../../models/attempts';
import { getResumeIndex } from '../../models/battles';
import type { BattleRoundRead } from '../../services/api/generated';
import { QuestionContent } from '../tests/QuestionContent';
import {
  Button,
  DiscardChangesGuard,
  Footer,
  IconButton,
  ProgressBar,
  Row,
  Screen,
  StackHeader,
  TimerBadge,
} from '../ui';

const TICK_INTERVAL_MS = 1000;

interface RoundViewProps {
  battleId: string;
  round: BattleRoundRead & { startedAtMs: number };
  isSubmitting: boolean;
  onSubmit: (answers: BattleRoundRead['answers']) => void;
}

export function RoundView({ battleId, round, isSubmitting, onSubmit }: RoundViewProps) {
  const { t } = useTranslation();
  const { isOnline } = useConnection();
  const { mutate: saveAnswers, isSuccess: isSaved } = useSaveBattleAnswers();
  const [answers, setAnswers] = useState(round.answers);
  const [currentIndex, setCurrentIndex] = useState(() => getResumeIndex(round.answers));
  const hasNewAnswers = answers !== round.answers;
  const questionCount = round.questions.length;
  const number = currentIndex + 1;
  const isLastQuestion = number === questionCount;
  const position = t('tests.question.position', { number, questionCount });

  useEffect(() => {
    // Depending on `isOnline` repeats a save that failed without a connection.
    if (hasNewAnswers) {
      saveAnswers({ path: { battle_id: battleId }, body: { answers } });
    }
  }, [answers, hasNewAnswers, isOnline, battleId, saveAnswers]);

  function selectOption(optionIndex: number): void {
    setAnswers(answers.map((answer, index) => (index === currentIndex ? optionIndex : answer)));
  }

  return (
    <Screen
      header={
        <StackHeader title={position} leadingAction="close">
          <RoundTimer startedAtMs={round.startedAtMs} />
        </StackHeader>
      }
    >
      <ProgressBar height={3} fraction={number / questionCount} label={position} />
      <QuestionContent
        key={currentIndex}
        question={getItemAt(round.questions, currentIndex)}
        selectedIndex={getItemAt(answers, currentIndex)}
        onSelect={selectOption}
      />
      <Footer>
        <Row>
          <IconButton
            icon="chevron-back"
            label={t('tests.running.previous')}
            isDisabled={currentIndex === 0}
            onPress={() => setCurrentIndex(currentIndex - 1)}
          />
          <Button
            fill
            label={t(isLastQuestion ? 'tests.running.submit' : 'tests.running.next')}
            isDisabled={answers[currentIndex] === null}
            isPending={isSubmitting}
            onPress={() => (isLastQuestion ? onSubmit(answers) : setCurrentIndex(number))}
          />
        </Row>
      </Footer>
      <DiscardChangesGuard
        hasUnsavedChanges={!isSubmitting}
        texts={{
          title: t('battles.round.leaveTitle'),
          message: t(
            hasNewAnswers && !isSaved
              ? 'battles.round.leaveUnsavedMessage'
              : 'battles.round.leaveMessage',
          ),
          confirmLabel: t('battles.round.leave'),
          dismissLabel: t('battles.round.stay'),
        }}
      />
    </Screen>
  );
}

/** Holds the clock's state itself, so that a tick renders nothing else. */
function RoundTimer({ startedAtMs }: { startedAtMs: number }) {
  const { t } = useTranslation();
  const elapsedMs = useNow(TICK_INTERVAL_MS).getTime() - startedAtMs;
  const { minutes, seconds } = splitDuration(Math.max(0, Math.floor(elapsedMs / 1000)));
  const time = `${minutes}:${seconds}`;

  return <TimerBadge time={time} label={t('battles.round.elapsed', { time })} />;
}
