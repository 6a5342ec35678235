import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GameArtwork } from './GameArtwork';
import type { GameData } from '../../hooks/games';
import { useIsTablet } from '../../hooks/useIsTablet';
import { countGameStars, GAME_LEVELS, MAX_STAR_COUNT } from '../../models/games';
import type { Game } from '../../services/api/generated';
import { spacing } from '../../theme';
import { Card, Column, Icon, Row, Text } from '../ui';

const MAX_GAME_STAR_COUNT = GAME_LEVELS.length * MAX_STAR_COUNT;

export function GameCard({ game, course, bestScores }: GameData & { game: Game }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const starCount = countGameStars(game, bestScores[game]);

  return (
    <Card
      isPadded={false}
      onPress={() => navigation.navigate('Game', { game })}
      style={isTablet && styles.tabletCard}
    >
      <Column fill={isTablet}>
        <GameArtwork game={game} course={course} />
      </Column>
      <Row fill={isTablet} gap="md" style={styles.caption}>
        <Column fill>
          <Text variant="heading">{t(`theory.games.${game}.title`)}</Text>
          <Text variant="caption" color="tertiary">
            {t(`theory.games.${game}.message`)}
          </Text>
        </Column>
        <Row
          role="img"
          aria-label={t('games.stars', { number: starCount, total: MAX_GAME_STAR_COUNT })}
          gap="xs"
        >
          <Icon name={starCount > 0 ? 'star' : 'star-outline'} size={18} color="accent" />
          <Text variant="smallNumber">{`${starCount}/${MAX_GAME_STAR_COUNT}`}</Text>
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tabletCard: { flexDirection: 'row' },
  caption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
