import { useTranslation } from 'react-i18next';

import { TONE_BY_VERDICT } from './BrakingVerdictCard';
import { useBrakingTexts } from '../../../hooks/useBrakingTexts';
import type { BrakingOutcome } from '../../../models/brakingGame';
import { IconTile, ListCard, ListItem, Notice, Section, Text } from '../../ui';
import { ICON_BY_VERDICT_TONE } from '../RoundVerdict';

export function BrakingReview({ outcomes }: { outcomes: BrakingOutcome[] }) {
  const { t } = useTranslation();
  const { describeOutcome } = useBrakingTexts();

  return (
    <Section title={t('games.braking.review')}>
      <ListCard>
        {outcomes.map((outcome, index) => {
          const tone = TONE_BY_VERDICT[outcome.verdict];
          const surface = t(`games.braking.surfaces.${outcome.round.surface}`);
          return (
            <ListItem
              key={index}
              title={`${surface} · ${t('games.braking.speed', { speed: outcome.stop.speedKmh })}`}
              subtitle={describeOutcome(outcome)}
              leading={<IconTile icon={ICON_BY_VERDICT_TONE[tone]} tone={tone} />}
              trailing={<Text variant="smallNumber">{outcome.points}</Text>}
            />
          );
        })}
      </ListCard>
      <Notice message={t('games.braking.assumptions')} />
    </Section>
  );
}
