import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InvitationButtons, PlayButton } from './BattleActions';
import { BattleItem, type BattleSelection } from './BattleItem';
import { Matchup } from './Matchup';
import { type Battle, isPlayable } from '../../models/battles';
import { spacing } from '../../theme';
import { Card, ListCard, Section, Touchable } from '../ui';

interface OpenBattlesProps extends BattleSelection {
  /** Newest first. */
  battles: Battle[];
  maxOpenCount: number;
}

/** Battles to play, invitations to answer, and battles that wait for the other player. */
export function OpenBattles({ battles, maxOpenCount, ...selection }: OpenBattlesProps) {
  const { t } = useTranslation();
  const { selectedBattleId, onSelectBattle } = selection;
  const battlesByDeadline = [...battles].reverse();
  const playableBattles = battlesByDeadline.filter(isPlayable);
  const invitations = battlesByDeadline.filter(({ state }) => state === 'invitation');
  const playedBattles = battlesByDeadline.filter(({ self }) => self.result);
  // A selected battle has the primary action, in the detail pane.
  const primaryBattle = selectedBattleId ? undefined : (playableBattles[0] ?? invitations[0]);
  const highlightedBattleId = selectedBattleId ?? primaryBattle?.id;
  const getVariant = (battle: Battle) => (battle === primaryBattle ? 'primary' : 'secondary');

  return (
    <Section
      title={t('battles.active')}
      detail={t('battles.openCount', { openCount: battles.length, maxOpenCount })}
    >
      {playableBattles.map((battle) => (
        <Card key={battle.id} tone={battle.id === highlightedBattleId ? 'accent' : undefined}>
          <Touchable onPress={() => onSelectBattle(battle.id)}>
            <Matchup battle={battle} />
          </Touchable>
          <PlayButton battle={battle} size="small" variant={getVariant(battle)} />
        </Card>
      ))}
      {invitations.map((battle) => (
        <Card key={battle.id} style={styles.invitation}>
          <BattleItem battle={battle} {...selection} />
          <InvitationButtons battle={battle} size="small" variant={getVariant(battle)} />
        </Card>
      ))}
      {playedBattles.length > 0 && (
        <ListCard>
          {playedBattles.map((battle) => (
            <BattleItem key={battle.id} battle={battle} {...selection} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  invitation: { paddingTop: spacing.xs, gap: spacing.xs },
});
