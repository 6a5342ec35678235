import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useBattleTexts } from '../../hooks/useBattleTexts';
import { splitDuration } from '../../models/attempts';
import type { Battle, BattlePlayer } from '../../models/battles';
import { spacing, type Tone } from '../../theme';
import { Avatar, Column, Icon, Row, Text } from '../ui';

const AVATAR_SIZE = 60;

/** The two players, around the score or, before there is one, the time left. */
export function Matchup({ battle }: { battle: Battle }) {
  const { t } = useTranslation();
  const { rivalName, timeLeft } = useBattleTexts(battle);
  const { self, rival, outcome } = battle;
  const isOpen = outcome === null;
  const hasScore = self.result && (rival.result || isOpen);

  return (
    <Row align="flex-start">
      <Player player={self} name={t('battles.you')} tone="accent" isWinner={outcome === 'won'} />
      <Column align="center" justify="center" style={styles.centre}>
        <Text variant="number" style={styles.score}>
          {hasScore ? `${self.result?.score}–${rival.result?.score ?? '?'}` : t('battles.versus')}
        </Text>
        {isOpen && (
          <Text variant="label" color="accent" maxFontSizeMultiplier={1.3}>
            {timeLeft}
          </Text>
        )}
      </Column>
      <Player player={rival} name={rivalName} tone="info" isWinner={outcome === 'lost'} />
    </Row>
  );
}

interface PlayerProps {
  player: BattlePlayer;
  name: string;
  tone: Tone;
  isWinner: boolean;
}

function Player({ player: { user, result }, name, tone, isWinner }: PlayerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Column fill align="center">
      <View style={styles.avatar}>
        <Avatar name={user?.username ?? '?'} size={AVATAR_SIZE} tone={tone} />
        {isWinner && (
          <View style={[styles.winnerBadge, { backgroundColor: colors.accent.fill }]}>
            <Icon name="trophy" size={14} onFill="accent" />
          </View>
        )}
      </View>
      <View style={styles.name}>
        <Text variant="bodyStrong" align="center" numberOfLines={1}>
          {name}
        </Text>
      </View>
      {result && (
        <Text variant="caption" color="tertiary" align="center">
          {t('battles.result', {
            score: result.score,
            ...splitDuration(Math.round(result.durationMs / 1000)),
          })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  centre: { minHeight: AVATAR_SIZE },
  score: { textTransform: 'uppercase' },
  avatar: { marginBottom: spacing.xs },
  // A long name may extend below the score and into the card's padding.
  name: { alignSelf: 'stretch', marginHorizontal: -spacing.md },
  winnerBadge: {
    position: 'absolute',
    top: -4,
    right: -8,
    width: 26,
    height: 26,
    borderRadius: 13,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
