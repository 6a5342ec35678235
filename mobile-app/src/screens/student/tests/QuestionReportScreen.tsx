import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  DiscardChangesGuard,
  Footer,
  FormContent,
  FormTextField,
  Screen,
  StackHeader,
  Text,
} from '../../../components/ui';
import { useReportQuestion } from '../../../hooks/attempts';
import { useApiForm } from '../../../hooks/useApiForm';
import type { ScreenProps } from '../../../navigation/routes';
import { vQuestionReportCreate } from '../../../services/api/generated/valibot.gen';
import { showBanner } from '../../../services/banners';

export function QuestionReportScreen({ navigation, route }: ScreenProps<'QuestionReport'>) {
  const { t } = useTranslation();
  const { questionId, questionText } = route.params;
  const reportQuestion = useReportQuestion();
  const { control, submit, isSubmitting, hasUnsavedChanges } = useApiForm({
    schema: vQuestionReportCreate,
    defaultValues: { reason: '' },
    onSubmit: async (body) => {
      await reportQuestion.mutateAsync({ path: { question_id: questionId }, body });
      showBanner('success', t('tests.report.sent'));
      navigation.goBack();
    },
  });

  return (
    <Screen header={<StackHeader title={t('tests.report.open')} />}>
      <FormContent>
        <Card>
          <Text variant="bodyStrong">{questionText}</Text>
        </Card>
        <FormTextField
          control={control}
          name="reason"
          multiline
          label={t('tests.report.reason')}
          hint={t('tests.report.hint')}
        />
      </FormContent>
      <Footer>
        <Button label={t('tests.report.submit')} isPending={isSubmitting} onPress={submit} />
      </Footer>
      <DiscardChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}
