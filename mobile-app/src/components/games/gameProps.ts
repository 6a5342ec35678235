import type { GamePause } from '../../hooks/useGamePause';
import type { GameResult } from '../../models/gameResult';
import type { GameLevel } from '../../models/games';
import type { ContentBundle } from '../../services/api/generated';

export interface GameControls extends GamePause {
  quitGame: () => void;
}

export interface GameProps {
  course: ContentBundle;
  level: GameLevel;
  controls: GameControls;
  onFinish: (result: GameResult) => void;
}
