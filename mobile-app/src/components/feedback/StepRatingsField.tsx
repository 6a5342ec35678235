import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type StudentScope, useSelfAssessments } from '../../hooks/training';
import { useDisclosure } from '../../hooks/useDisclosure';
import { replaceRating } from '../../models/feedback';
import { getErrorMessage, getErrorReason } from '../../services/api/errors';
import type { StepRating } from '../../services/api/generated';
import { FocusStepPicker } from '../training/FocusStepPicker';
import { RatingInput } from '../training/RatingInput';
import { Button, Card, FieldFrame, Row, Sheet, Tag, Text } from '../ui';

interface StepRatingsFieldProps {
  student: StudentScope;
  /** Listed from the start; a sheet adds the others. */
  plannedStepIds: string[];
  value: StepRating[];
  onChange: (ratings: StepRating[]) => void;
}

/** Rates the driving steps that a lesson covered. */
export function StepRatingsField({
  student,
  plannedStepIds,
  value,
  onChange,
}: StepRatingsFieldProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const [listedStepIds, setListedStepIds] = useState(plannedStepIds);
  const { data: assessments, error, refetch } = useSelfAssessments(student);
  const label = t('feedback.ratings');

  function changeListedSteps(stepIds: string[]): void {
    setListedStepIds(stepIds);
    onChange(value.filter(({ drivingStepId }) => stepIds.includes(drivingStepId)));
  }

  // A student who has left the school can no longer be rated.
  if (getErrorReason(error) === 'not_found') {
    return null;
  }
  if (!assessments) {
    return (
      <FieldFrame label={label} error={error ? getErrorMessage(error) : undefined}>
        <Button
          variant="secondary"
          size="small"
          label={t(error ? 'common.retry' : 'common.loading')}
          isPending={!error}
          onPress={refetch}
        />
      </FieldFrame>
    );
  }

  return (
    <FieldFrame label={label}>
      {assessments
        .filter(({ drivingStepId }) => listedStepIds.includes(drivingStepId))
        .map(({ drivingStepId, title, instructorRating }) => (
          <Card key={drivingStepId}>
            <Row wrap justify="space-between">
              <Text variant="bodyStrong">{title}</Text>
              {instructorRating !== null && (
                <Tag label={t('feedback.currentRating', { rating: instructorRating })} />
              )}
            </Row>
            <RatingInput
              tone="info"
              label={title}
              value={value.find((entry) => entry.drivingStepId === drivingStepId)?.rating ?? null}
              onChange={(rating) => onChange(replaceRating(value, drivingStepId, rating))}
            />
          </Card>
        ))}
      <Button
        variant="secondary"
        size="small"
        icon="add"
        label={t('feedback.chooseSteps')}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('feedback.chooseSteps')}
        footer={<Button label={t('common.done')} onPress={sheet.close} />}
      >
        <FocusStepPicker
          label={t('feedback.practisedSteps')}
          category={student.category}
          value={listedStepIds}
          onChange={changeListedSteps}
        />
      </Sheet>
    </FieldFrame>
  );
}
