import { useTranslation } from 'react-i18next';

import type { Tone } from '../../theme';
import { Column, Heading, SegmentedBar } from '../ui';

const STEP_NUMBERS = [1, 2, 3];

interface OnboardingHeadingProps {
  stepNumber: number;
  title: string;
  subtitle: string;
}

export function OnboardingHeading({ stepNumber, title, subtitle }: OnboardingHeadingProps) {
  const { t } = useTranslation();

  function getSegmentTone(segmentNumber: number): Tone | null {
    if (segmentNumber === stepNumber) {
      return 'info';
    }
    return segmentNumber < stepNumber ? 'accent' : null;
  }

  return (
    <Column gap="xxl">
      <SegmentedBar tones={STEP_NUMBERS.map(getSegmentTone)} />
      <Heading
        variant="display"
        overline={t('auth.onboardingStep', { stepNumber, stepCount: STEP_NUMBERS.length })}
        title={title}
        subtitle={subtitle}
      />
    </Column>
  );
}
