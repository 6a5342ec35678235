import { useTranslation } from 'react-i18next';
import { unwrap } from 'valibot';

import { CategoryField } from '../../components/schedule/ChoiceFields';
import {
  Button,
  ChipGroup,
  Column,
  DiscardChangesGuard,
  Footer,
  FormContent,
  FormDateTimeField,
  FormStepper,
  FormTextField,
  Screen,
  StackHeader,
} from '../../components/ui';
import { useCreateAccessCodes } from '../../hooks/accessCodes';
import { useWatch } from '../../hooks/reactHookForm';
import { useApiForm } from '../../hooks/useApiForm';
import { useClientId } from '../../hooks/useClientId';
import { useToday } from '../../hooks/useToday';
import { getItemAt } from '../../models/arrays';
import { addMonthsToDate } from '../../models/calendar';
import type { ScreenProps } from '../../navigation/routes';
import { vAccessCodeBatchCreate } from '../../services/api/generated/valibot.gen';
import { playSuccessHaptic } from '../../services/haptics';

const COMMON_CODE_COUNTS = [1, 5, 10, 25, 50, 100, 200];
const COMMON_MONTH_COUNTS = [3, 6, 12, 24];
const DEFAULT_MONTH_COUNT = 12;

export function NewAccessCodesScreen({ navigation }: ScreenProps<'NewAccessCodes'>) {
  const { t } = useTranslation();
  const today = useToday();
  const clientId = useClientId();
  const creation = useCreateAccessCodes();
  const { control, setValue, submit, isSubmitting, hasUnsavedChanges } = useApiForm({
    schema: vAccessCodeBatchCreate,
    defaultValues: {
      category: 'car',
      codeCount: 1,
      validUntil: addMonthsToDate(today, DEFAULT_MONTH_COUNT),
      buyerNote: '',
    },
    onSubmit: async (body) => {
      const { items } = await creation.mutateAsync({ body: { ...body, clientId } });
      playSuccessHaptic();
      navigation.replace('AccessCodeBatch', { createdAt: getItemAt(items, 0).createdAt });
    },
  });
  const [codeCount = 1, validUntil] = useWatch({ control, name: ['codeCount', 'validUntil'] });
  const validityOptions = COMMON_MONTH_COUNTS.map((monthCount) => ({
    value: addMonthsToDate(today, monthCount),
    label: t('admin.codes.monthCount', { monthCount }),
  }));

  return (
    <Screen header={<StackHeader title={t('admin.codes.generate')} />}>
      <FormContent>
        <CategoryField control={control} name="category" />
        <FormStepper
          control={control}
          name="codeCount"
          label={t('admin.codes.codeCount')}
          limits={unwrap(vAccessCodeBatchCreate.entries.codeCount)}
          presets={COMMON_CODE_COUNTS}
        />
        <Column gap="sm">
          <FormDateTimeField
            control={control}
            name="validUntil"
            mode="date"
            minDate={today}
            label={t('admin.codes.lastDay')}
          />
          <ChipGroup
            isScrollable
            label={t('admin.codes.lastDay')}
            options={validityOptions}
            value={validUntil}
            onChange={(date) => setValue('validUntil', date, { shouldValidate: true })}
          />
        </Column>
        <FormTextField
          control={control}
          name="buyerNote"
          label={t('admin.codes.buyerNote')}
          hint={t('admin.codes.buyerNoteHint')}
          placeholder={t('admin.codes.buyerNotePlaceholder')}
        />
      </FormContent>
      <Footer>
        <Button
          icon="key"
          label={t('admin.codes.submit', { count: codeCount })}
          isPending={isSubmitting}
          onPress={submit}
        />
      </Footer>
      <DiscardChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}
