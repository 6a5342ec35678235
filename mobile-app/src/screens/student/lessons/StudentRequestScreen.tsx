import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LessonPlanCard } from '../../../components/lessons/LessonPlanCard';
import {
  Button,
  DiscardChangesGuard,
  Footer,
  FormContent,
  FormTextField,
  Heading,
  QueryBoundary,
  Screen,
  Section,
  StackHeader,
} from '../../../components/ui';
import { useSlot, useUpdateStudentRequest } from '../../../hooks/lessons';
import { useApiForm } from '../../../hooks/useApiForm';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ScreenProps } from '../../../navigation/routes';
import type { SlotDetail } from '../../../services/api/generated';
import { vStudentRequestUpdate } from '../../../services/api/generated/valibot.gen';
import { showBanner } from '../../../services/banners';

export function StudentRequestScreen({ route }: ScreenProps<'StudentRequest'>) {
  const { t } = useTranslation();
  const lessonQuery = useSlot(route.params.slotId);

  return (
    <Screen header={<StackHeader title={t('lessons.request.title')} />}>
      <QueryBoundary query={lessonQuery}>
        {(lesson) => <StudentRequestForm lesson={lesson} />}
      </QueryBoundary>
    </Screen>
  );
}

function StudentRequestForm({ lesson }: { lesson: SlotDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const updateRequest = useUpdateStudentRequest();
  const { control, submit, isSubmitting, hasUnsavedChanges } = useApiForm({
    schema: vStudentRequestUpdate,
    defaultValues: { studentRequest: lesson.studentRequest },
    onSubmit: async (body) => {
      await updateRequest.mutateAsync({ path: { slot_id: lesson.id }, body });
      showBanner('success', t('common.saved'));
      navigation.goBack();
    },
  });

  return (
    <>
      <FormContent>
        <Heading overline={formatDateTime(lesson.start)} title={t('lessons.request.heading')} />
        <FormTextField
          control={control}
          name="studentRequest"
          multiline
          label={t('lessons.request.title')}
          hint={t('lessons.request.hint')}
          placeholder={t('lessons.request.placeholder')}
        />
        <Section title={t('lessons.detail.plan')}>
          <LessonPlanCard plan={lesson.plan} />
        </Section>
      </FormContent>
      <Footer>
        <Button label={t('common.save')} isPending={isSubmitting} onPress={submit} />
      </Footer>
      <DiscardChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </>
  );
}
