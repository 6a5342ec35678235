import { useTranslation } from 'react-i18next';

import { LessonDetailPane } from '../../../components/lessons/LessonDetailPane';
import { Screen, StackHeader } from '../../../components/ui';
import { useSlot } from '../../../hooks/lessons';
import type { ScreenProps } from '../../../navigation/routes';

export function LessonDetailScreen({ navigation, route }: ScreenProps<'LessonDetail'>) {
  const { t } = useTranslation();
  const { slotId } = route.params;
  const lessonNumber = useSlot(slotId).data?.lessonNumber;
  const title = lessonNumber
    ? t('lessons.detail.numberedTitle', { number: lessonNumber })
    : t('lessons.detail.title');

  return (
    <Screen header={<StackHeader title={title} />}>
      <LessonDetailPane
        key={slotId}
        slotId={slotId}
        onOpenLesson={(lesson) => navigation.push('LessonDetail', { slotId: lesson.id })}
        onCancelled={() => navigation.goBack()}
      />
    </Screen>
  );
}
