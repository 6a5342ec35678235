import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { unwrap } from 'valibot';

import { CategoryField, InstructorField } from './ChoiceFields';
import { useWatch } from '../../hooks/reactHookForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import type { SlotFormValues } from '../../models/slotForm';
import { vSlotSeriesCreate } from '../../services/api/generated/valibot.gen';
import { Card, Divider, FormDateTimeField, FormStepper, FormTextField, Row } from '../ui';

const COMMON_DURATIONS_MIN = [40, 45, 60, 80, 90, 120];
const COMMON_WEEK_COUNTS = [1, 4, 8, 12, 26];
const MINUTE_STEP = 5;

type SlotFormControl = Control<SlotFormValues, unknown, SlotFormValues>;

interface SlotFieldsProps {
  control: SlotFormControl;
  /** A booked lesson keeps its category. */
  hidesCategory?: boolean;
}

export function SlotFields({ control, hidesCategory = false }: SlotFieldsProps) {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <>
      <InstructorField control={control} name="instructorId" />
      <Row wrap gap="md" align="flex-start">
        <View style={styles.dateField}>
          <FormDateTimeField
            control={control}
            name="date"
            mode="date"
            minDate={today}
            label={t('schedule.editor.date')}
          />
        </View>
        <View style={styles.timeField}>
          <FormDateTimeField
            control={control}
            name="time"
            mode="time"
            label={t('schedule.editor.time')}
          />
        </View>
      </Row>
      <FormStepper
        control={control}
        name="durationMin"
        label={t('schedule.editor.duration')}
        limits={vSlotSeriesCreate.entries.durationMin}
        step={MINUTE_STEP}
        presets={COMMON_DURATIONS_MIN}
        formatValue={(minutes) => t('common.minutes', { minutes })}
      />
      <FormTextField control={control} name="place" label={t('schedule.editor.place')} />
      {!hidesCategory && <CategoryField control={control} name="category" />}
    </>
  );
}

export function RecurrenceFields({ control }: { control: SlotFormControl }) {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatters();
  const hasConsecutiveSlots = useWatch({ control, name: 'consecutiveCount' }) > 1;
  const { consecutiveCount, breakMin, weekCount } = vSlotSeriesCreate.entries;

  return (
    <Card>
      <FormStepper
        control={control}
        name="consecutiveCount"
        label={t('schedule.editor.consecutiveCount')}
        limits={unwrap(consecutiveCount)}
      />
      {hasConsecutiveSlots && (
        <FormStepper
          control={control}
          name="breakMin"
          label={t('schedule.editor.break')}
          limits={unwrap(breakMin)}
          step={MINUTE_STEP}
          formatValue={formatMinutes}
        />
      )}
      <Divider />
      <FormStepper
        control={control}
        name="weekCount"
        label={t('schedule.editor.repeat')}
        limits={weekCount}
        presets={COMMON_WEEK_COUNTS}
        formatValue={(count) => t('schedule.editor.weekCount', { count })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  dateField: { flexGrow: 2 },
  timeField: { flexGrow: 1 },
});
