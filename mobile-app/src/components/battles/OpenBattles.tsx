import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InvitationButtons, PlayButton } from './BattleActions';
import { BattleItem } from './BattleItem';
import { Matchup } from './Matchup';
import { type Battle, isPlayable } from '../../models/battles';
import { spacing } from '../../theme';
import { Card, ListCard, Section, Touchable } from '../ui';

interface OpenBattlesProps {
  /** Newest first. */
  battles: Battle[];
  maxOpenCount: number;
}

/** Battles to play, invitations to answer, and battles that wait for the other player. */
export function OpenBattles({ battles, maxOpenCount }: OpenBattlesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const battlesByDeadline = [...battles].reverse();
  const playableBattles = battlesByDeadline.filter(isPlayable);
  const invitations = battlesByDeadline.filter(({ state }) => state === 'invitation');
  const playedBattles = battlesByDeadline.filter(({ self }) => self.result);
  const primaryBattle = playableBattles[0] ?? invitations[0];
  const getVariant = (battle: Battle) => (battle === primaryBattle ? 'primary' : 'secondary');

  return (
    <Section
      title={t('battles.active')}
      detail={t('battles.openCount', { openCount: battles.length, maxOpenCount })}
    >
      {playableBattles.map((battle) => (
        <Card key={battle.id} tone={battle === primaryBattle ? 'accent' : undefined}>
          <Touchable onPress={() => navigation.navigate('Battle', { battleId: battle.id })}>
            <Matchup battle={battle} />
          </Touchable>
          <PlayButton battle={battle} size="small" variant={getVariant(battle)} />
        </Card>
      ))}
      {invitations.map((battle) => (
        <Card key={battle.id} style={styles.invitation}>
          <BattleItem battle={battle} />
          <InvitationButtons battle={battle} size="small" variant={getVariant(battle)} />
        </Card>
      ))}
      {playedBattles.length > 0 && (
        <ListCard>
          {playedBattles.map((battle) => (
            <BattleItem key={battle.id} battle={battle} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  invitation: { paddingTop: spacing.xs, gap: spacing.xs },
});
