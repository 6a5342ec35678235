import { useTranslation } from 'react-i18next';

import { FeedbackForm } from '../../components/feedback/FeedbackForm';
import { QueryBoundary, Screen, StackHeader } from '../../components/ui';
import { useSlot } from '../../hooks/lessons';
import type { ScreenProps } from '../../navigation/routes';

export function FeedbackScreen({ navigation, route }: ScreenProps<'Feedback'>) {
  const { t } = useTranslation();
  const lessonQuery = useSlot(route.params.slotId);

  return (
    <Screen header={<StackHeader title={t('lessons.detail.feedback')} />}>
      <QueryBoundary query={lessonQuery}>
        {(lesson) => <FeedbackForm lesson={lesson} onSaved={navigation.goBack} />}
      </QueryBoundary>
    </Screen>
  );
}
