import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AudioButton } from '../../../components/audio/AudioButton';
import { MissingRecordState } from '../../../components/training/MissingRecordState';
import { RatingBar } from '../../../components/training/RatingBar';
import { RatingInput } from '../../../components/training/RatingInput';
import {
  Button,
  Card,
  DiscardChangesGuard,
  FieldFrame,
  Footer,
  FormContent,
  FormTextField,
  Heading,
  QueryBoundary,
  Row,
  Screen,
  StackHeader,
  Text,
} from '../../../components/ui';
import { Controller } from '../../../hooks/reactHookForm';
import { useSelfAssessments, useUpdateSelfAssessment } from '../../../hooks/training';
import { useApiForm } from '../../../hooks/useApiForm';
import type { ScreenProps } from '../../../navigation/routes';
import type { SelfAssessmentRead } from '../../../services/api/generated';
import { vSelfAssessmentUpdate } from '../../../services/api/generated/valibot.gen';
import { playSuccessHaptic } from '../../../services/haptics';

export function SelfAssessmentScreen({ route }: ScreenProps<'SelfAssessment'>) {
  const { t } = useTranslation();
  const assessmentsQuery = useSelfAssessments();

  function renderForm(assessments: SelfAssessmentRead[]) {
    const assessment = assessments.find(
      ({ drivingStepId }) => drivingStepId === route.params.drivingStepId,
    );
    return assessment ? <SelfAssessmentForm assessment={assessment} /> : <MissingRecordState />;
  }

  return (
    <Screen header={<StackHeader title={t('training.assessment.title')} />}>
      <QueryBoundary query={assessmentsQuery}>{renderForm}</QueryBoundary>
    </Screen>
  );
}

function SelfAssessmentForm({ assessment }: { assessment: SelfAssessmentRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateAssessment = useUpdateSelfAssessment({ isErrorHandled: true });
  const { control, submit, isSubmitting, hasUnsavedChanges } = useApiForm({
    schema: vSelfAssessmentUpdate,
    defaultValues: { studentRating: assessment.studentRating, note: assessment.note },
    onSubmit: async (body) => {
      const path = { driving_step_id: assessment.drivingStepId };
      await updateAssessment.mutateAsync({ path, body });
      playSuccessHaptic();
      navigation.goBack();
    },
  });

  return (
    <>
      <FormContent>
        <Heading
          overline={t('training.assessment.step', { number: assessment.order })}
          title={assessment.title}
        />
        <Row align="flex-start" gap="md">
          <Text color="secondary" fill>
            {assessment.help}
          </Text>
          <AudioButton texts={[assessment.title, assessment.help]} />
        </Row>
        <FieldFrame label={t('training.assessment.rating')}>
          <Controller
            control={control}
            name="studentRating"
            render={({ field }) => (
              <RatingInput
                label={t('training.assessment.rating')}
                value={field.value ?? null}
                onChange={field.onChange}
              />
            )}
          />
        </FieldFrame>
        <FieldFrame label={t('training.assessment.instructorRating')}>
          <Card>
            <RatingBar
              tone="info"
              label={t('common.roles.instructor')}
              rating={assessment.instructorRating}
            />
          </Card>
        </FieldFrame>
        <FormTextField
          control={control}
          name="note"
          multiline
          label={t('training.assessment.note')}
          hint={t('training.assessment.noteHint')}
        />
      </FormContent>
      <Footer>
        <Button label={t('common.save')} isPending={isSubmitting} onPress={submit} />
      </Footer>
      <DiscardChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </>
  );
}
