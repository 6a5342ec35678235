import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListItem, Section } from '../ui';

const RULES = [
  { name: 'questions', icon: 'list', tone: 'info' },
  { name: 'winner', icon: 'trophy', tone: 'accent' },
  { name: 'deadline', icon: 'hourglass', tone: 'warning' },
] as const;

export function BattleRules() {
  const { t } = useTranslation();

  return (
    <Section title={t('battles.rules.title')}>
      <ListCard>
        {RULES.map(({ name, icon, tone }) => (
          <ListItem
            key={name}
            title={t(`battles.rules.${name}`)}
            subtitle={t(`battles.rules.${name}Hint`)}
            leading={<IconTile icon={icon} tone={tone} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}
