import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { CaptionSwitcher } from './CaptionSwitcher';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { PICTURE_ASPECT_RATIO } from '../../models/pictures';
import type { ImageSeriesBlock } from '../../services/api/generated';
import { spacing } from '../../theme';
import { ContentPicture } from '../media/ContentPicture';
import { Card, Column, IconButton, Row, SegmentedBar, Text } from '../ui';

interface ImageSeriesCardProps {
  block: ImageSeriesBlock;
  /** The step that is being read aloud, to which the series turns. */
  narratedStepIndex: number | undefined;
}

export function ImageSeriesCard({
  block: { title, steps },
  narratedStepIndex,
}: ImageSeriesCardProps) {
  const { t } = useTranslation();
  const { Pager } = useDeviceServices();
  const [stepIndex, setStepIndex] = useState(0);
  const [previousNarratedIndex, setPreviousNarratedIndex] = useState<number>();

  if (narratedStepIndex !== previousNarratedIndex) {
    setPreviousNarratedIndex(narratedStepIndex);
    setStepIndex(narratedStepIndex ?? stepIndex);
  }

  function showStep(index: number): void {
    setStepIndex(index);
    AccessibilityInfo.announceForAccessibility(steps[index]?.caption ?? '');
  }

  return (
    <Card isPadded={false}>
      <Pager pageIndex={stepIndex} onPageChange={setStepIndex} style={styles.pager}>
        {steps.map(({ imageRef }, index) => (
          <View key={index} aria-hidden={index !== stepIndex}>
            {index <= stepIndex + 1 && (
              <ContentPicture path={imageRef} label="" isRounded={false} />
            )}
          </View>
        ))}
      </Pager>
      <Column gap="sm" style={styles.body}>
        <Row>
          <Column fill>
            <Text variant="label" color="accent">
              {t('theory.series.step', { number: stepIndex + 1, total: steps.length })}
            </Text>
            <Text role="heading" variant="heading">
              {title}
            </Text>
          </Column>
          <IconButton
            icon="chevron-back"
            label={t('theory.series.previous')}
            isDisabled={stepIndex === 0}
            onPress={() => showStep(stepIndex - 1)}
          />
          <IconButton
            icon="chevron-forward"
            label={t('theory.series.next')}
            isDisabled={stepIndex >= steps.length - 1}
            onPress={() => showStep(stepIndex + 1)}
          />
        </Row>
        <SegmentedBar
          height={4}
          tones={steps.map((_, index) => (index <= stepIndex ? 'accent' : null))}
        />
        <CaptionSwitcher captions={steps.map((step) => step.caption)} activeIndex={stepIndex} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  pager: { width: '100%', aspectRatio: PICTURE_ASPECT_RATIO },
  body: { padding: spacing.lg, paddingTop: spacing.md },
});
