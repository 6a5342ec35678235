import { useTranslation } from 'react-i18next';
import { parse } from 'valibot';

import { SlotFields } from '../../components/schedule/SlotFields';
import { SlotWarning } from '../../components/schedule/SlotWarning';
import {
  Button,
  DiscardChangesGuard,
  Footer,
  FormContent,
  Notice,
  QueryBoundary,
  Screen,
  StackHeader,
} from '../../components/ui';
import { useSlot } from '../../hooks/lessons';
import { useWatch } from '../../hooks/reactHookForm';
import { useSlotSeriesPreview, useUpdateSlot } from '../../hooks/schedule';
import { useApiForm } from '../../hooks/useApiForm';
import { useSlotErrorMessage } from '../../hooks/useSlotErrorMessage';
import { buildSlotFormValues, buildSlotSeries, slotFormSchema } from '../../models/slotForm';
import type { ScreenProps } from '../../navigation/routes';
import type { SlotRead } from '../../services/api/generated';
import { vSlotUpdate } from '../../services/api/generated/valibot.gen';
import { showBanner } from '../../services/banners';

export function EditSlotScreen({ navigation, route }: ScreenProps<'EditSlot'>) {
  const { t } = useTranslation();
  const slotQuery = useSlot(route.params.slotId);
  const action = slotQuery.data?.status === 'booked' ? 'move' : 'edit';

  return (
    <Screen header={<StackHeader title={t(`schedule.actions.${action}`)} />}>
      <QueryBoundary query={slotQuery}>
        {(slot) => <EditSlotForm slot={slot} onSaved={navigation.goBack} />}
      </QueryBoundary>
    </Screen>
  );
}

function EditSlotForm({ slot, onSaved }: { slot: SlotRead; onSaved: () => void }) {
  const { t } = useTranslation();
  const slotUpdate = useUpdateSlot();
  const { control, submit, isSubmitting, hasUnsavedChanges } = useApiForm({
    schema: slotFormSchema,
    defaultValues: buildSlotFormValues(slot),
    getMessage: useSlotErrorMessage(),
    onSubmit: async (values) => {
      const body = parse(vSlotUpdate, buildSlotSeries(values));
      await slotUpdate.mutateAsync({ path: { slot_id: slot.id }, body });
      showBanner('success', t('common.saved'));
      onSaved();
    },
  });
  const series = useWatch({ control, compute: buildSlotSeries });
  const occurrence = useSlotSeriesPreview(series, slot.id).data?.[0];

  return (
    <>
      <FormContent>
        {slot.studentName ? (
          <Notice
            icon="mail"
            message={t('schedule.editor.moveNotice', { name: slot.studentName })}
          />
        ) : null}
        <SlotFields control={control} hidesCategory={slot.status === 'booked'} />
      </FormContent>
      <Footer>
        <SlotWarning start={series.start} conflict={occurrence?.conflict} />
        <Button label={t('common.save')} isPending={isSubmitting} onPress={submit} />
      </Footer>
      <DiscardChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </>
  );
}
