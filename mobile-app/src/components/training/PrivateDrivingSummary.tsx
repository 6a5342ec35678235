import { useTranslation } from 'react-i18next';

import { FocusStepTags } from './FocusStepTags';
import { type StudentScope, useLessonPlan } from '../../hooks/training';
import { useFormatters } from '../../hooks/useFormatters';
import { Card, Column, Divider, Text } from '../ui';

interface PrivateDrivingSummaryProps {
  totalDoneMin: number;
  student?: StudentScope;
}

/** The student's total of private driving, and the instructor's latest focus steps. */
export function PrivateDrivingSummary({ totalDoneMin, student }: PrivateDrivingSummaryProps) {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatters();
  const focusStepIds = useLessonPlan(student).data?.focusStepIds ?? [];

  return (
    <Card>
      <Column accessible>
        <Text variant="label" color="accent">
          {t('training.private.total')}
        </Text>
        <Text variant="number">{formatMinutes(totalDoneMin)}</Text>
      </Column>

      {focusStepIds.length > 0 && (
        <>
          <Divider />
          <Text variant="label" color="secondary">
            {t('training.suggestedSteps')}
          </Text>
          <FocusStepTags stepIds={focusStepIds} />
        </>
      )}
    </Card>
  );
}
