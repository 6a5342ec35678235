import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { input, output } from 'zod/v4/core';

import { FocusStepPicker } from './FocusStepPicker';
import { useActiveCategory } from '../../hooks/account';
import { useLessonPlan } from '../../hooks/training';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { addMonthsToDate } from '../../models/calendar';
import { zPrivateSessionWrite } from '../../services/api/generated/zod.gen';
import {
  ChipGroup,
  DateTimeField,
  FieldFrame,
  FormTextField,
  ListCard,
  Stepper,
  SwitchItem,
} from '../ui';

const COMMON_DURATIONS_MIN = [30, 45, 60, 90, 120, 180];
const DURATION_STEP_MIN = 5;
const MAX_MONTHS_AHEAD = 12;

type Schema = typeof zPrivateSessionWrite;

interface PrivateSessionFieldsProps {
  control: Control<input<Schema>, unknown, output<Schema>>;
}

export function PrivateSessionFields({ control }: PrivateSessionFieldsProps) {
  const { t } = useTranslation();
  const category = useActiveCategory();
  const today = useToday();
  const lessonPlan = useLessonPlan().data;

  return (
    <>
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateTimeField
            mode="date"
            label={t('training.private.fields.date')}
            maxDate={addMonthsToDate(today, MAX_MONTHS_AHEAD)}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="durationMin"
        render={({ field }) => <DurationField value={field.value} onChange={field.onChange} />}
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

function DurationField({ value, onChange }: { value: number; onChange: (value: number) => void }) {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatters();
  const { minValue, maxValue } = zPrivateSessionWrite.shape.durationMin;
  const label = t('training.private.fields.duration');

  return (
    <FieldFrame label={label}>
      <Stepper
        label={label}
        value={value}
        valueText={formatMinutes(value)}
        min={Number(minValue)}
        max={Number(maxValue)}
        step={DURATION_STEP_MIN}
        onChange={onChange}
      />
      <ChipGroup
        isScrollable
        label={label}
        options={COMMON_DURATIONS_MIN.map((minutes) => ({
          value: minutes,
          label: formatMinutes(minutes),
        }))}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
