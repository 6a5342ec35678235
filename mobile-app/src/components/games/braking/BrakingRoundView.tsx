import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BrakePedal } from './BrakePedal';
import { BrakingVerdictCard } from './BrakingVerdictCard';
import { DistanceChart } from './DistanceChart';
import { RoadScene } from './RoadScene';
import { SceneInstruments } from './SceneInstruments';
import { useBrakingMotion } from '../../../hooks/useBrakingMotion';
import { useBrakingRun } from '../../../hooks/useBrakingRun';
import type { Rounds } from '../../../hooks/useRounds';
import {
  type BrakingOutcome,
  type BrakingRound,
  NORMAL_REACTION_MS,
  SPEED_RANGE_KMH,
} from '../../../models/brakingGame';
import { calculateStop } from '../../../models/stoppingDistance';
import { ShakingView } from '../../exercises/ShakingView';
import { Button, Card, Notice, Stepper, Text } from '../../ui';
import type { GameControls } from '../gameProps';
import { RoundFrame } from '../RoundFrame';

const INITIAL_SPEED_KMH = 50;

interface BrakingRoundViewProps {
  rounds: Rounds<BrakingRound, BrakingOutcome>;
  controls: GameControls;
  /** Shows the stop that a normal reaction gives while the player chooses the speed. */
  showsPrediction: boolean;
}

export function BrakingRoundView({ rounds, controls, showsPrediction }: BrakingRoundViewProps) {
  const { t } = useTranslation();
  const round = rounds.currentRound;
  const { surface, hazardDistance } = round;
  const [speedKmh, setSpeedKmh] = useState(INITIAL_SPEED_KMH);
  const run = useBrakingRun(round, speedKmh, controls.isPaused);
  const motion = useBrakingMotion(run.state, speedKmh, hazardDistance);
  const { phase, outcome } = run.state;
  const isReady = phase === 'ready';
  const finalOutcome = phase === 'finished' ? outcome : null;
  const hasCollided = finalOutcome?.verdict === 'collision';
  const actualStop = outcome && outcome.reactionMs !== null ? outcome.stop : null;
  const predictedStop =
    isReady && showsPrediction ? calculateStop(speedKmh, surface, NORMAL_REACTION_MS) : null;

  return (
    <RoundFrame
      rounds={rounds}
      outcome={finalOutcome}
      controls={controls}
      scene={
        <ShakingView shakeCount={hasCollided ? 1 : 0}>
          <Card isPadded={false}>
            <RoadScene
              round={round}
              motion={motion}
              isHazardVisible={!isReady && phase !== 'cruising'}
              isBraking={actualStop !== null}
              hasCollided={hasCollided}
            />
            <SceneInstruments
              surface={surface}
              speedKmh={speedKmh}
              stop={actualStop}
              distance={motion.distanceSinceHazard}
              showsWarning={phase === 'reacting'}
            />
            <DistanceChart
              hazardDistance={hazardDistance}
              stop={actualStop ?? predictedStop}
              distance={motion.distanceSinceHazard}
              showsWholeStop={isReady || phase === 'finished'}
            />
          </Card>
        </ShakingView>
      }
      footer={
        isReady ? (
          <>
            <Stepper
              {...SPEED_RANGE_KMH}
              label={t('games.braking.speedLabel')}
              value={speedKmh}
              valueText={t('games.braking.speed', { speed: speedKmh })}
              onChange={setSpeedKmh}
            />
            <Button label={t('games.braking.drive')} onPress={run.startDriving} />
          </>
        ) : (
          <BrakePedal isPressed={phase === 'braking'} onPress={run.pressBrake} />
        )
      }
    >
      {isReady && run.hasFalseStart && (
        <Notice tone="warning" icon="alert-circle" message={t('games.braking.falseStart')} />
      )}
      {finalOutcome ? (
        <BrakingVerdictCard outcome={finalOutcome} />
      ) : (
        <Text variant="prompt">
          {isReady
            ? t('games.braking.question', { distance: hazardDistance })
            : t('games.braking.instruction')}
        </Text>
      )}
      {isReady && (
        <Text color="secondary">
          {t(showsPrediction ? 'games.braking.prediction' : `games.braking.hints.${surface}`)}
        </Text>
      )}
    </RoundFrame>
  );
}
