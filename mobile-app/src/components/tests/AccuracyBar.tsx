import { type Accuracy, getCorrectFraction } from '../../models/accuracy';
import { isBelowOfficialLevel } from '../../models/readiness';
import type { AttemptLimits } from '../../services/api/generated';
import { Column, ProgressBar, Row, Text } from '../ui';

interface AccuracyBarProps {
  label: string;
  valueText: string;
  accuracy: Accuracy;
  limits: AttemptLimits;
}

export function AccuracyBar({ label, valueText, accuracy, limits }: AccuracyBarProps) {
  return (
    <Column gap="xs">
      <Row align="flex-end">
        <Text fill>{label}</Text>
        <Text variant="bodyStrong">{valueText}</Text>
      </Row>
      <ProgressBar
        label={label}
        fraction={getCorrectFraction(accuracy)}
        tone={isBelowOfficialLevel(accuracy, limits) ? 'warning' : 'success'}
      />
    </Column>
  );
}
