import { useTranslation } from 'react-i18next';

import { BrakingReview } from './braking/BrakingReview';
import { PriorityReview } from './priority/PriorityReview';
import { SignReview } from './signs/SignReview';
import { Stars } from './Stars';
import { countSuccesses, type GameResult } from '../../models/gameResult';
import { type BestScores, countStars, findNextStarThreshold, isNewBest } from '../../models/games';
import {
  Button,
  Card,
  Column,
  Confetti,
  Divider,
  Footer,
  MetricRow,
  Row,
  ScrollContent,
  Text,
} from '../ui';

interface GameResultViewProps {
  result: GameResult;
  previousBestScores: BestScores;
  onPlayAgain: () => void;
  onChooseLevel: () => void;
}

export function GameResultView({
  result,
  previousBestScores,
  onPlayAgain,
  onChooseLevel,
}: GameResultViewProps) {
  const { t } = useTranslation();
  const { game, level, score } = result;
  const hasNewBest = isNewBest(previousBestScores, result);
  const previousBest = previousBestScores[game]?.[level];
  const nextStarThreshold = findNextStarThreshold(game, score);
  const { successCount, totalCount } = countSuccesses(result);

  return (
    <>
      <ScrollContent>
        <Card tone={hasNewBest ? 'accent' : undefined}>
          <Column align="center" gap="sm">
            <Text variant="label" color="secondary">
              {t('games.level', { level })}
            </Text>
            <Stars starCount={countStars(game, score)} size={44} />
            <Text variant="number">{t('games.points', { count: score })}</Text>
            <Text
              role="heading"
              variant="title"
              align="center"
              color={hasNewBest ? 'accent' : 'secondary'}
            >
              {t(hasNewBest ? 'games.result.newBest' : 'games.result.finished')}
            </Text>
          </Column>
          <Divider />
          <Column>
            <MetricRow
              label={t(`games.${game}.successes`)}
              value={`${successCount}/${totalCount}`}
            />
            {previousBest !== undefined && (
              <MetricRow
                label={t(hasNewBest ? 'games.result.previousBest' : 'games.result.best')}
                value={previousBest}
              />
            )}
            {nextStarThreshold !== undefined && (
              <MetricRow label={t('games.result.nextStar')} value={nextStarThreshold} />
            )}
          </Column>
        </Card>
        {result.game === 'signs' && <SignReview missedSigns={result.missedSigns} />}
        {result.game === 'priority' && <PriorityReview outcomes={result.outcomes} />}
        {result.game === 'braking' && <BrakingReview outcomes={result.outcomes} />}
      </ScrollContent>
      <Footer>
        <Row>
          <Button variant="secondary" label={t('games.levels')} onPress={onChooseLevel} />
          <Button fill icon="refresh" label={t('games.result.playAgain')} onPress={onPlayAgain} />
        </Row>
      </Footer>
      {hasNewBest && <Confetti />}
    </>
  );
}
