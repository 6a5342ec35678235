import { useTranslation } from 'react-i18next';

import { findNextStep } from '../../models/checklist';
import type { ChecklistPage, ChecklistStepRead } from '../../services/api/generated';
import type { Tone } from '../../theme';
import { AudioButton } from '../audio/AudioButton';
import { Card, Row, SegmentedBar, Text } from '../ui';

export function ChecklistSummary({ checklist }: { checklist: ChecklistPage }) {
  const { t } = useTranslation();
  const { doneStepCount: done, stepCount: total, progressPercent: percent } = checklist;
  const nextStep = findNextStep(checklist);
  const remainingSteps = checklist.items.filter((step) => !step.done);

  function getStepTone(step: ChecklistStepRead): Tone | null {
    if (step.done) {
      return 'accent';
    }
    return step === nextStep ? 'info' : null;
  }

  return (
    <Card>
      <Row wrap align="baseline" justify="space-between">
        <Text variant="number">{t('common.percent', { percent })}</Text>
        <Text variant="label" color={nextStep ? 'secondary' : 'success'}>
          {nextStep
            ? t('training.checklist.stepCount', { done, total })
            : t('training.checklist.complete')}
        </Text>
      </Row>
      <SegmentedBar height={8} tones={checklist.items.map(getStepTone)} />
      {nextStep && (
        <Row gap="md">
          <Text variant="bodyStrong" color="info" fill>
            {t('home.nextStep', { title: nextStep.title })}
          </Text>
          <AudioButton
            texts={remainingSteps.flatMap(({ title, help }) => [title, help])}
            label={t('training.checklist.readAloud')}
          />
        </Row>
      )}
    </Card>
  );
}
