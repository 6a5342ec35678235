import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useBattleTexts } from '../../hooks/useBattleTexts';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useToday } from '../../hooks/useToday';
import type { Battle } from '../../models/battles';
import { getStockholmDate } from '../../models/time';
import type { BattleOutcome } from '../../services/api/generated';
import type { Tone } from '../../theme';
import { Avatar, Column, ListItem, Row, Tag, Text } from '../ui';

const MIN_WIDTH_FOR_INLINE_SCORE = 360;

export const TONE_BY_OUTCOME: Record<BattleOutcome, Tone> = {
  won: 'success',
  lost: 'danger',
  draw: 'info',
  declined: 'neutral',
  no_result: 'neutral',
};

export interface BattleSelection {
  /** The battle that a tablet's detail pane shows. */
  selectedBattleId: string | null;
  onSelectBattle: (battleId: string) => void;
}

interface BattleItemProps extends BattleSelection {
  battle: Battle;
}

/** A list row for a battle that the user cannot play just now. */
export function BattleItem({ battle, selectedBattleId, onSelectBattle }: BattleItemProps) {
  const { t } = useTranslation();
  const { rivalName, timeLeft, timeMargin } = useBattleTexts(battle);
  const date = useFormatters().formatRelativeDate(getStockholmDate(battle.createdAt), useToday());

  function listDetails(): string[] {
    switch (battle.state) {
      case 'invitation':
        return [t('battles.invitation.received'), timeLeft];
      case 'awaitingAcceptance':
      case 'awaitingResult':
        return [t('battles.played'), timeLeft];
      case 'wonByTime':
        return [date, t('battles.faster', { seconds: timeMargin })];
      case 'lostByTime':
        return [date, t('battles.slower', { seconds: timeMargin })];
      default:
        return [date];
    }
  }

  return (
    <ListItem
      title={rivalName}
      subtitle={listDetails().join(' · ')}
      leading={<Avatar name={battle.rival.user?.username ?? '?'} />}
      trailing={battle.state === 'invitation' ? undefined : <BattleStatus battle={battle} />}
      isSelected={battle.id === selectedBattleId}
      onPress={() => onSelectBattle(battle.id)}
    />
  );
}

function BattleStatus({ battle: { self, rival, outcome } }: { battle: Battle }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  // A tablet's list pane can be as narrow as a small phone.
  const isStacked = useIsTablet() || width < MIN_WIDTH_FOR_INLINE_SCORE;
  const Layout = isStacked ? Column : Row;

  if (outcome === null) {
    return <Tag tone="warning" label={t('battles.waiting')} />;
  }
  return (
    <Layout align={isStacked ? 'flex-end' : 'center'}>
      {self.result && rival.result && (
        <Text variant="smallNumber">
          {self.result.score}–{rival.result.score}
        </Text>
      )}
      <Tag tone={TONE_BY_OUTCOME[outcome]} label={t(`battles.outcomes.${outcome}`)} />
    </Layout>
  );
}
