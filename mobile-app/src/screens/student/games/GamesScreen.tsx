import { useTranslation } from 'react-i18next';

import { GameCard } from '../../../components/games/GameCard';
import {
  QueryBoundary,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  StackHeader,
} from '../../../components/ui';
import { useGameDataQuery } from '../../../hooks/games';
import { GAMES } from '../../../models/games';

export function GamesScreen() {
  const { t } = useTranslation();
  const gameDataQuery = useGameDataQuery();

  return (
    <Screen hidesRetryBanner header={<StackHeader title={t('theory.shortcuts.Games')} />}>
      <QueryBoundary
        query={gameDataQuery}
        skeleton={
          <Skeleton>
            {GAMES.map((game) => (
              <SkeletonBlock key={game} height={220} />
            ))}
          </Skeleton>
        }
      >
        {(gameData) => (
          <ScrollContent>
            {GAMES.map((game) => (
              <GameCard key={game} game={game} {...gameData} />
            ))}
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
