import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InferInput, InferOutput } from 'valibot';

import { FocusStepPicker } from './FocusStepPicker';
import { useActiveCategory } from '../../hooks/account';
import { Controller } from '../../hooks/reactHookForm';
import { useLessonPlan } from '../../hooks/training';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { addMonthsToDate } from '../../models/calendar';
import { vPrivateSessionWrite } from '../../services/api/generated/valibot.gen';
import { FormDateTimeField, FormStepper, FormTextField, ListCard, SwitchItem } from '../ui';

const COMMON_DURATIONS_MIN = [30, 45, 60, 90, 120, 180];
const DURATION_STEP_MIN = 5;
const MAX_MONTHS_AHEAD = 12;

type Schema = typeof vPrivateSessionWrite;

interface PrivateSessionFieldsProps {
  control: Control<InferInput<Schema>, unknown, InferOutput<Schema>>;
}

export function PrivateSessionFields({ control }: PrivateSessionFieldsProps) {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatters();
  const category = useActiveCategory();
  const today = useToday();
  const lessonPlan = useLessonPlan().data;

  return (
    <>
      <FormDateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('training.private.fields.date')}
        maxDate={addMonthsToDate(today, MAX_MONTHS_AHEAD)}
      />
      <FormStepper
        control={control}
        name="durationMin"
        label={t('training.private.fields.duration')}
        limits={vPrivateSessionWrite.entries.durationMin}
        step={DURATION_STEP_MIN}
        presets={COMMON_DURATIONS_MIN}
        formatValue={formatMinutes}
      />
      <FormTextField
        control={control}
        name="supervisorName"
        autoCapitalize="words"
        label={t('training.private.fields.supervisor')}
      />
      <FormTextField
        control={control}
        name="routeNote"
        multiline
        label={t('training.private.fields.route')}
        placeholder={t('training.private.fields.routePlaceholder')}
      />
      <Controller
        control={control}
        name="done"
        render={({ field }) => (
          <ListCard>
            <SwitchItem
              title={t('training.private.fields.done')}
              subtitle={t('training.private.fields.doneHint')}
              isOn={field.value ?? false}
              onChange={field.onChange}
            />
          </ListCard>
        )}
      />
      <Controller
        control={control}
        name="focusStepIds"
        render={({ field }) => (
          <FocusStepPicker
            label={t('training.private.fields.focus')}
            category={category}
            suggestedStepIds={lessonPlan?.focusStepIds}
            value={field.value ?? []}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
