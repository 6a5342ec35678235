import { useTranslation } from 'react-i18next';

import { PriorityExplanation } from './PriorityExplanation';
import { PriorityPicture } from './PriorityPicture';
import type { PriorityOutcome } from '../../../models/priorityGame';
import { Card, Column, contentStyles, Section } from '../../ui';

export function PriorityReview({ outcomes }: { outcomes: PriorityOutcome[] }) {
  const { t } = useTranslation();
  const missedOutcomes = outcomes.filter(({ points }) => points === 0);

  if (missedOutcomes.length === 0) {
    return null;
  }
  return (
    <Section title={t('games.result.review')}>
      {missedOutcomes.map(({ round }) => (
        <Card key={round.id} isPadded={false}>
          <PriorityPicture round={round} />
          <Column style={contentStyles.padded}>
            <PriorityExplanation round={round} />
          </Column>
        </Card>
      ))}
    </Section>
  );
}
