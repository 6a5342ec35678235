import type { ComponentType } from 'react';

import { BrakingGame } from './braking/BrakingGame';
import type { GameProps } from './gameProps';
import { PriorityGame } from './priority/PriorityGame';
import { SignGame } from './signs/SignGame';
import { useGamePause } from '../../hooks/useGamePause';
import type { Game } from '../../services/api/generated';

const COMPONENT_BY_GAME: Record<Game, ComponentType<GameProps>> = {
  signs: SignGame,
  priority: PriorityGame,
  braking: BrakingGame,
};

interface RunningGameProps extends Omit<GameProps, 'controls'> {
  game: Game;
  onQuit: () => void;
}

export function RunningGame({ game, onQuit, ...gameProps }: RunningGameProps) {
  const pause = useGamePause(onQuit);
  const GameComponent = COMPONENT_BY_GAME[game];
  return <GameComponent {...gameProps} controls={{ ...pause, quitGame: onQuit }} />;
}
