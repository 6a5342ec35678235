import { useTranslation } from 'react-i18next';

import type { PriorityRoundRead } from '../../../services/api/generated';
import { AudioButton } from '../../audio/AudioButton';
import { SourceNote } from '../../theory/SourceNote';
import { Row, Text } from '../../ui';

export function PriorityExplanation({ round }: { round: PriorityRoundRead }) {
  const { t } = useTranslation();
  return (
    <>
      <Row align="flex-start" gap="md">
        <Text fill>{round.explanation}</Text>
        <AudioButton texts={[round.explanation]} label={t('exercises.readExplanation')} />
      </Row>
      <SourceNote source={round.source} />
    </>
  );
}
