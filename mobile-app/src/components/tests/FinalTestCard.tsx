import { useTranslation } from 'react-i18next';

import type { ContentBundle } from '../../services/api/generated';
import { Button, Card, Column, Icon, Row, Text } from '../ui';

interface FinalTestCardProps {
  course: ContentBundle;
  /** Whether starting a Final test is the screen's primary action. */
  isPrimary: boolean;
  onStart: () => void;
}

export function FinalTestCard({ course, isPrimary, onStart }: FinalTestCardProps) {
  const { t } = useTranslation();
  const { testLimits, hasFullAccess } = course;

  return (
    <Card tone={isPrimary ? 'accent' : undefined}>
      <Row gap="md">
        <Column fill>
          <Text role="heading" variant="title">
            {t('tests.types.final')}
          </Text>
          <Text variant="caption" color="secondary">
            {t('tests.final.summary', {
              questionCount: testLimits.finalQuestionCount,
              minutes: testLimits.finalTimeLimitMin,
              passScore: testLimits.finalPassScore,
            })}
          </Text>
        </Column>
        <Icon name="stopwatch" size={32} color="accent" />
      </Row>
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        size="small"
        icon={hasFullAccess ? undefined : 'lock-closed'}
        label={t(hasFullAccess ? 'tests.start' : 'tests.unlock')}
        onPress={onStart}
      />
    </Card>
  );
}
