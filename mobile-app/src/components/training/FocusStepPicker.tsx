import { useTranslation } from 'react-i18next';

import { useDrivingSteps } from '../../hooks/training';
import { getErrorMessage } from '../../services/api/errors';
import type { Category, DrivingStepContent } from '../../services/api/generated';
import { Button, Chip, FieldFrame, Row, SkeletonBlock, Text } from '../ui';

interface FocusStepPickerProps {
  label: string;
  category: Category;
  value: readonly string[];
  onChange: (stepIds: string[]) => void;
  /** Listed first, as the instructor's latest focus. */
  suggestedStepIds?: readonly string[];
}

export function FocusStepPicker({
  label,
  category,
  value,
  onChange,
  suggestedStepIds = [],
}: FocusStepPickerProps) {
  const { t } = useTranslation();
  const { data: allSteps, error, refetch } = useDrivingSteps();

  if (!allSteps) {
    return (
      <FieldFrame label={label} error={error ? getErrorMessage(error) : undefined}>
        {error ? (
          <Button variant="secondary" size="small" label={t('common.retry')} onPress={refetch} />
        ) : (
          <SkeletonBlock height={96} />
        )}
      </FieldFrame>
    );
  }

  const steps = allSteps.filter((step) => step.category === category);
  const suggestedSteps = steps.filter((step) => suggestedStepIds.includes(step.id));
  const otherSteps = steps.filter((step) => !suggestedStepIds.includes(step.id));

  function renderChip({ id, title }: DrivingStepContent) {
    const isSelected = value.includes(id);
    const toggledIds = isSelected ? value.filter((stepId) => stepId !== id) : [...value, id];

    return (
      <Chip
        key={id}
        role="checkbox"
        label={title}
        isSelected={isSelected}
        onPress={() => onChange(toggledIds)}
      />
    );
  }

  return (
    <FieldFrame label={label}>
      {suggestedSteps.length > 0 && (
        <>
          <Text variant="caption" color="info">
            {t('training.suggestedSteps')}
          </Text>
          <Row wrap>{suggestedSteps.map(renderChip)}</Row>
          <Text variant="caption" color="tertiary">
            {t('training.otherSteps')}
          </Text>
        </>
      )}
      <Row wrap>{otherSteps.map(renderChip)}</Row>
    </FieldFrame>
  );
}
