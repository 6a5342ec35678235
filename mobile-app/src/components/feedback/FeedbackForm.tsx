import { useTranslation } from 'react-i18next';
import { check, forward, pipe } from 'valibot';

import { SentenceSuggestions } from './SentenceSuggestions';
import { StepRatingsField } from './StepRatingsField';
import { Controller, useWatch } from '../../hooks/reactHookForm';
import { useSaveFeedback } from '../../hooks/schedule';
import { useApiForm } from '../../hooks/useApiForm';
import { useFormatters } from '../../hooks/useFormatters';
import { appendSentence, hasFeedbackContent } from '../../models/feedback';
import type { SlotDetail } from '../../services/api/generated';
import { vFeedbackWrite } from '../../services/api/generated/valibot.gen';
import { showBanner } from '../../services/banners';
import { playSuccessHaptic } from '../../services/haptics';
import { FocusStepPicker } from '../training/FocusStepPicker';
import {
  Button,
  Column,
  DiscardChangesGuard,
  Footer,
  FormContent,
  FormTextField,
  Heading,
} from '../ui';

const SENTENCE_KEYS = ['progress', 'calm', 'observation', 'mirrors', 'speed', 'practice'] as const;

export function FeedbackForm({ lesson, onSaved }: { lesson: SlotDetail; onSaved: () => void }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const feedbackMutation = useSaveFeedback();
  const { category, feedback, plan, studentId } = lesson;
  const { control, setValue, submit, isSubmitting, hasUnsavedChanges } = useApiForm({
    schema: pipe(
      vFeedbackWrite,
      forward(
        check((body) => hasFeedbackContent(body), t('feedback.emptyError')),
        ['text'],
      ),
    ),
    defaultValues: {
      text: feedback?.text ?? '',
      focusStepIds: feedback?.focusStepIds ?? [],
      nextPlan: feedback?.nextPlan ?? '',
      ratings: [],
    },
    onSubmit: async (body) => {
      await feedbackMutation.mutateAsync({ path: { slot_id: lesson.id }, body });
      playSuccessHaptic();
      showBanner('success', t('feedback.saved'));
      onSaved();
    },
  });
  const text = useWatch({ control, name: 'text' }) ?? '';
  const unusedSentences = SENTENCE_KEYS.map((key) => t(`feedback.sentences.${key}`)).filter(
    (sentence) => !text.includes(sentence),
  );

  function addSentence(sentence: string): void {
    setValue('text', appendSentence(text, sentence), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <FormContent>
        <Heading
          overline={formatDateTime(lesson.start)}
          title={lesson.studentName ?? t('schedule.formerStudent')}
        />
        <Column gap="sm">
          <FormTextField
            control={control}
            name="text"
            multiline
            label={t('feedback.text')}
            placeholder={t('feedback.textPlaceholder')}
          />
          <SentenceSuggestions sentences={unusedSentences} onSelect={addSentence} />
        </Column>
        {studentId && (
          <Controller
            control={control}
            name="ratings"
            rules={{ deps: 'text' }}
            render={({ field }) => (
              <StepRatingsField
                student={{ studentId, category }}
                plannedStepIds={plan.focusStepIds}
                value={field.value ?? []}
                onChange={field.onChange}
              />
            )}
          />
        )}
        <Controller
          control={control}
          name="focusStepIds"
          rules={{ deps: 'text' }}
          render={({ field }) => (
            <FocusStepPicker
              label={t('lessons.detail.nextTime')}
              category={category}
              value={field.value ?? []}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="nextPlan"
          multiline
          label={t('feedback.nextPlan')}
          placeholder={t('feedback.nextPlanPlaceholder')}
        />
      </FormContent>
      <Footer>
        <Button label={t('feedback.save')} isPending={isSubmitting} onPress={submit} />
      </Footer>
      <DiscardChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </>
  );
}
