import { useTranslation } from 'react-i18next';

import { SeriesPreview } from '../../components/schedule/SeriesPreview';
import { RecurrenceFields, SlotFields } from '../../components/schedule/SlotFields';
import { SlotWarning } from '../../components/schedule/SlotWarning';
import {
  Button,
  DiscardChangesGuard,
  Footer,
  FormContent,
  Notice,
  Screen,
  StackHeader,
  SwitchItem,
} from '../../components/ui';
import { useWatch } from '../../hooks/reactHookForm';
import { useCreateSlotSeries, useSlotSeriesPreview } from '../../hooks/schedule';
import { useApiForm } from '../../hooks/useApiForm';
import { useClientId } from '../../hooks/useClientId';
import { useSlotErrorMessage } from '../../hooks/useSlotErrorMessage';
import { buildSlotSeries, slotFormSchema, type SlotFormValues } from '../../models/slotForm';
import type { ScreenProps } from '../../navigation/routes';
import { isOutcomeUnknown } from '../../services/api/errors';
import { showBanner } from '../../services/banners';

export function NewSlotScreen({ navigation, route }: ScreenProps<'NewSlot'>) {
  const { t } = useTranslation();
  const clientId = useClientId();
  const creation = useCreateSlotSeries();
  const { control, setValue, submit, isSubmitting, hasUnsavedChanges } = useApiForm({
    schema: slotFormSchema,
    defaultValues: route.params.defaultValues,
    getMessage: useSlotErrorMessage(),
    onSubmit: createSlots,
  });
  const series = useWatch({ control, compute: buildSlotSeries });
  const previewQuery = useSlotSeriesPreview(series);
  const occurrences = previewQuery.data ?? [];
  const conflicts = occurrences.flatMap(({ conflict }) => conflict ?? []);
  const canSkipConflicts = conflicts.length > 0 && conflicts.length < occurrences.length;
  const skippedCount = canSkipConflicts && series.skipConflicts ? conflicts.length : 0;
  const slotCount = series.weekCount * series.consecutiveCount - skippedCount;

  async function createSlots(values: SlotFormValues): Promise<void> {
    const { items } = await creation.mutateAsync(
      { body: buildSlotSeries(values), query: { clientId } },
      {
        onError(error) {
          // After a lost response, the preview would report the new slots as conflicts.
          if (!isOutcomeUnknown(error)) {
            void previewQuery.refetch();
          }
        },
      },
    );
    showBanner('success', t('schedule.editor.created', { count: items.length }));
    navigation.popTo('StaffTabs', {
      screen: 'Schedule',
      params: { date: values.date, instructorId: values.instructorId },
    });
  }

  return (
    <Screen header={<StackHeader title={t('schedule.editor.newSlot')} />}>
      <FormContent>
        <SlotFields control={control} />
        <RecurrenceFields control={control} />
        {occurrences.length > 1 && <SeriesPreview occurrences={occurrences} />}
        {previewQuery.isError && (
          <Notice
            tone="warning"
            icon="cloud-offline"
            message={t('schedule.editor.previewFailed')}
          />
        )}
      </FormContent>
      <Footer>
        <SlotWarning start={series.start} conflict={skippedCount === 0 ? conflicts[0] : null} />
        {canSkipConflicts && (
          <SwitchItem
            title={t('schedule.editor.skipConflicts', { count: conflicts.length })}
            isOn={series.skipConflicts}
            onChange={(isOn) => setValue('skipConflicts', isOn)}
          />
        )}
        <Button
          label={t('schedule.editor.create', { count: slotCount })}
          isPending={isSubmitting}
          onPress={submit}
        />
      </Footer>
      <DiscardChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}
