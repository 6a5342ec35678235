import { useTranslation } from 'react-i18next';

import { TONE_BY_OUTCOME } from './BattleItem';
import { Matchup } from './Matchup';
import { useBattleTexts } from '../../hooks/useBattleTexts';
import { useFormatters } from '../../hooks/useFormatters';
import type { Battle } from '../../models/battles';
import { Card, Column, Divider, Text } from '../ui';

export function BattleSummary({ battle }: { battle: Battle }) {
  const { t } = useTranslation();
  const { formatLicence } = useFormatters();
  const { rivalName, timeMargin } = useBattleTexts(battle);
  const { state, outcome, category } = battle;

  return (
    <Card>
      <Text variant="label" color="tertiary" align="center">
        {formatLicence(category)}
      </Text>
      <Matchup battle={battle} />
      <Divider />
      <Column gap="xs">
        <Text
          role="heading"
          variant="title"
          align="center"
          color={outcome ? TONE_BY_OUTCOME[outcome] : 'primary'}
        >
          {t(`battles.states.${state}.title`)}
        </Text>
        <Text color="secondary" align="center">
          {t(`battles.states.${state}.message`, { name: rivalName, seconds: timeMargin })}
        </Text>
      </Column>
    </Card>
  );
}
