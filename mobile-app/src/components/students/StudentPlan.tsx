import { useTranslation } from 'react-i18next';

import { type StudentScope, useLessonPlan } from '../../hooks/training';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalize } from '../../i18n/formatters';
import { FocusStepTags } from '../training/FocusStepTags';
import { Card, Column, Text } from '../ui';

/** When the student's next lesson is, and what the latest feedback planned for it. */
export function StudentPlan({
  scope,
  nextLessonStart,
}: {
  scope: StudentScope;
  nextLessonStart: string | null;
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const plan = useLessonPlan(scope).data;

  return (
    <Card tone={nextLessonStart ? 'accent' : undefined}>
      <Column gap="xs">
        <Text variant="label" color="accent">
          {t('lessons.detail.nextLesson')}
        </Text>
        <Text variant="heading">
          {nextLessonStart ? capitalize(formatDateTime(nextLessonStart)) : t('students.noBooking')}
        </Text>
      </Column>
      {plan && <FocusStepTags stepIds={plan.focusStepIds} />}
      {plan?.nextPlan ? <Text color="secondary">{plan.nextPlan}</Text> : null}
    </Card>
  );
}
