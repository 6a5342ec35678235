import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressMetrics } from './ProgressMetrics';
import { useActiveCategory } from '../../hooks/account';
import { useChecklist } from '../../hooks/training';
import { useIsNarrowPhone } from '../../hooks/useIsNarrowPhone';
import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../theme';
import { RoadHero } from '../brand/RoadHero';
import { Card, ProgressDial, Row, Text } from '../ui';

/** The hero, the checklist's percentage and the student's totals. */
export function ProgressCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const category = useActiveCategory();
  const isTablet = useIsTablet();
  const isNarrow = useIsNarrowPhone();
  const checklist = useChecklist().data;
  const { doneStepCount = 0, stepCount = 0, progressPercent = 0 } = checklist ?? {};

  return (
    <Card isPadded={false} onPress={onPress}>
      <View style={isTablet ? styles.tallHero : styles.hero}>
        <RoadHero
          framing={isTablet ? 'card' : 'banner'}
          category={category}
          doneStepCount={doneStepCount}
          stepCount={stepCount}
        />
      </View>
      <Row wrap gap={isNarrow ? 'md' : 'lg'} justify="center" style={styles.figures}>
        <ProgressDial width={isNarrow ? 114 : 156} fraction={progressPercent / 100}>
          <Text variant={isNarrow ? 'title' : 'display'} maxFontSizeMultiplier={1.1}>
            {checklist ? t('common.percent', { percent: progressPercent }) : '–'}
          </Text>
          <Text variant="tag" color="secondary" maxFontSizeMultiplier={1.2}>
            {checklist
              ? t('training.checklist.stepCount', { done: doneStepCount, total: stepCount })
              : t('driving.tabs.Checklist')}
          </Text>
        </ProgressDial>
        <View style={styles.metrics}>
          <ProgressMetrics />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { aspectRatio: 1.95 },
  tallHero: { aspectRatio: 1.3 },
  figures: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  metrics: { flexGrow: 1 },
});
