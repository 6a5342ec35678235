import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GameIntro } from '../../../components/games/GameIntro';
import { GameResultView } from '../../../components/games/GameResultView';
import { RunningGame } from '../../../components/games/RunningGame';
import { QueryBoundary, Screen, StackHeader } from '../../../components/ui';
import { useGameDataQuery, useRecordScore } from '../../../hooks/games';
import type { GameResult } from '../../../models/gameResult';
import type { BestScores, GameLevel } from '../../../models/games';
import type { ScreenProps } from '../../../navigation/routes';

type GameStage =
  | { name: 'intro' }
  | { name: 'running'; level: GameLevel }
  | { name: 'result'; result: GameResult; previousBestScores: BestScores };

export function GameScreen({ route }: ScreenProps<'Game'>) {
  const { game } = route.params;
  const { t } = useTranslation();
  const gameDataQuery = useGameDataQuery();
  const recordScore = useRecordScore();
  const [stage, setStage] = useState<GameStage>({ name: 'intro' });
  const startGame = (level: GameLevel): void => setStage({ name: 'running', level });
  const showIntro = (): void => setStage({ name: 'intro' });

  if (stage.name === 'running' && gameDataQuery.data) {
    const { course, bestScores } = gameDataQuery.data;
    return (
      <RunningGame
        game={game}
        level={stage.level}
        course={course}
        onQuit={showIntro}
        onFinish={(result) => {
          setStage({ name: 'result', result, previousBestScores: bestScores });
          recordScore(result);
        }}
      />
    );
  }
  return (
    <Screen hidesRetryBanner header={<StackHeader title={t(`theory.games.${game}.title`)} />}>
      {stage.name === 'result' ? (
        <GameResultView
          result={stage.result}
          previousBestScores={stage.previousBestScores}
          onPlayAgain={() => startGame(stage.result.level)}
          onChooseLevel={showIntro}
        />
      ) : (
        <QueryBoundary query={gameDataQuery}>
          {(gameData) => <GameIntro game={game} {...gameData} onStart={startGame} />}
        </QueryBoundary>
      )}
    </Screen>
  );
}
