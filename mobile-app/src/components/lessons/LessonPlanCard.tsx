import { useTranslation } from 'react-i18next';

import { isPlanEmpty } from '../../models/lessons';
import type { LessonPlanRead } from '../../services/api/generated';
import { FocusStepTags } from '../training/FocusStepTags';
import { Card, Text } from '../ui';

export function LessonPlanCard({ plan }: { plan: LessonPlanRead }) {
  const { t } = useTranslation();

  return (
    <Card>
      <FocusStepTags stepIds={plan.focusStepIds} />
      {plan.nextPlan ? <Text>{plan.nextPlan}</Text> : null}
      {isPlanEmpty(plan) && <Text color="secondary">{t('lessons.detail.noPlan')}</Text>}
    </Card>
  );
}
