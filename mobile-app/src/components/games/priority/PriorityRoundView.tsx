import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PriorityExplanation } from './PriorityExplanation';
import { RoadUserButton } from './RoadUserButton';
import { TimeBonusTag } from './TimeBonusTag';
import { TrafficLayer } from './TrafficLayer';
import { useStopwatch } from '../../../hooks/gameTimers';
import { useExercise } from '../../../hooks/useExercise';
import type { Rounds } from '../../../hooks/useRounds';
import {
  createTapOrderTask,
  type PriorityOutcome,
  scorePriorityRound,
} from '../../../models/priorityGame';
import type { PriorityRoundRead } from '../../../services/api/generated';
import { SceneBoard } from '../../exercises/SceneBoard';
import { Button, Card, Row, Text } from '../../ui';
import type { GameControls } from '../gameProps';
import { RoundFrame } from '../RoundFrame';
import { RoundVerdict } from '../RoundVerdict';

interface PriorityRoundViewProps {
  rounds: Rounds<PriorityRoundRead, PriorityOutcome>;
  controls: GameControls;
}

export function PriorityRoundView({ rounds, controls }: PriorityRoundViewProps) {
  const { t } = useTranslation();
  const round = rounds.currentRound;
  const task = useMemo(() => createTapOrderTask(round), [round]);
  const answer = useExercise(task);
  const { isSolved, mistakeCount } = answer;
  const [isSceneVisible, setIsSceneVisible] = useState(false);
  const [elapsedMs, setElapsedMs] = useState(0);
  const [replayCount, setReplayCount] = useState(0);
  const points = scorePriorityRound(round, { mistakeCount, elapsedMs });
  const isClockRunning = isSceneVisible && !isSolved && !controls.isPaused;

  useStopwatch((durationMs) => setElapsedMs((current) => current + durationMs), isClockRunning);

  return (
    <RoundFrame
      rounds={rounds}
      outcome={isSolved ? { round, points } : null}
      controls={controls}
      footer={null}
      scene={
        <Card style={styles.sceneCard}>
          <SceneBoard exercise={task} round={answer}>
            <TrafficLayer
              key={replayCount}
              round={round}
              releasedCount={answer.correctCount}
              onVisible={() => setIsSceneVisible(true)}
            />
          </SceneBoard>
        </Card>
      }
    >
      {isSolved ? (
        <RoundVerdict
          tone={mistakeCount === 0 ? 'success' : 'warning'}
          title={t(mistakeCount === 0 ? 'games.priority.correct' : 'games.priority.corrected')}
          points={points}
        >
          <PriorityExplanation round={round} />
          <Button
            variant="text"
            size="small"
            icon="play"
            label={t('games.priority.replay')}
            onPress={() => setReplayCount(replayCount + 1)}
          />
        </RoundVerdict>
      ) : (
        <>
          <Row wrap justify="space-between">
            <Text variant="prompt">
              {t(answer.correctCount === 0 ? 'theory.games.priority.title' : 'games.priority.next')}
            </Text>
            {mistakeCount === 0 && (
              <TimeBonusTag round={round} elapsedMs={elapsedMs} isRunning={isClockRunning} />
            )}
          </Row>
          <Text color={answer.wrongChoice === null ? 'secondary' : 'danger'}>
            {answer.feedback}
          </Text>
          {round.roadUsers.map((roadUser) => (
            <RoadUserButton key={roadUser.id} roadUser={roadUser} answer={answer} />
          ))}
        </>
      )}
    </RoundFrame>
  );
}

const styles = StyleSheet.create({
  sceneCard: { paddingVertical: 0 },
});
