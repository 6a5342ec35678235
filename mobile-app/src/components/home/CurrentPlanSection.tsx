import { useTranslation } from 'react-i18next';

import { useLessonPlan } from '../../hooks/training';
import { isPlanEmpty } from '../../models/lessons';
import { LessonPlanCard } from '../lessons/LessonPlanCard';
import { Section } from '../ui';

/** The plan from the latest feedback. Renders nothing without one. */
export function CurrentPlanSection() {
  const { t } = useTranslation();
  const plan = useLessonPlan().data;

  if (!plan || isPlanEmpty(plan)) {
    return null;
  }
  return (
    <Section title={t('lessons.detail.nextTime')}>
      <LessonPlanCard plan={plan} />
    </Section>
  );
}
