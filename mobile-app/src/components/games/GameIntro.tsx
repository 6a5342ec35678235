import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GameArtwork } from './GameArtwork';
import { Stars } from './Stars';
import type { GameData } from '../../hooks/games';
import { countStars, GAME_LEVELS, type GameLevel, suggestLevel } from '../../models/games';
import { listLevelSigns } from '../../models/signGame';
import type { ContentBundle, Game } from '../../services/api/generated';
import { playSelectionHaptic } from '../../services/haptics';
import { AudioButton } from '../audio/AudioButton';
import {
  Button,
  Card,
  CheckMark,
  contentStyles,
  Footer,
  ListCard,
  ListItem,
  Notice,
  Row,
  Text,
} from '../ui';
import { GamePanes } from './GamePanes';

/** An editor can unpublish every sign or round of a level. */
function hasLevelContent(course: ContentBundle, game: Game, level: GameLevel): boolean {
  switch (game) {
    case 'signs':
      return listLevelSigns(course.signs, level).length > 0;
    case 'priority':
      return course.priorityRounds.some((round) => round.level === level);
    case 'braking':
      return true;
  }
}

interface GameIntroProps extends GameData {
  game: Game;
  onStart: (level: GameLevel) => void;
}

export function GameIntro({ game, course, bestScores, onStart }: GameIntroProps) {
  const { t } = useTranslation();
  const scores = bestScores[game] ?? {};
  const [selectedLevel, setSelectedLevel] = useState(() => suggestLevel(game, scores));
  const isPlayable = hasLevelContent(course, game, selectedLevel);
  const rules = t(`games.${game}.rules`);

  return (
    <>
      <GamePanes
        scene={
          <Card isPadded={false}>
            <GameArtwork game={game} course={course} />
            <Row align="flex-start" style={contentStyles.padded}>
              <Text color="secondary" fill>
                {rules}
              </Text>
              <AudioButton texts={[rules]} />
            </Row>
          </Card>
        }
      >
        <View role="radiogroup" aria-label={t('games.levels')}>
          <ListCard>
            {GAME_LEVELS.map((level) => (
              <ListItem
                key={level}
                role="radio"
                aria-checked={level === selectedLevel}
                title={t('games.level', { level })}
                subtitle={t(`games.${game}.levels.level${level}`)}
                leading={<CheckMark isChecked={level === selectedLevel} />}
                trailing={<Stars starCount={countStars(game, scores[level])} />}
                onPress={() => {
                  playSelectionHaptic();
                  setSelectedLevel(level);
                }}
              >
                {scores[level] !== undefined && (
                  <Text variant="caption" color="accent">
                    {t('games.best', { score: scores[level] })}
                  </Text>
                )}
              </ListItem>
            ))}
          </ListCard>
        </View>
      </GamePanes>
      <Footer>
        {!isPlayable && <Notice message={t('games.emptyLevel')} />}
        <Button
          icon="play"
          label={t('games.play', { level: selectedLevel })}
          isDisabled={!isPlayable}
          onPress={() => onStart(selectedLevel)}
        />
      </Footer>
    </>
  );
}
