import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { allowsPrivateDriving } from '../../models/categories';
import type { Category, StudentDetail } from '../../services/api/generated';
import { CategoryIcon } from '../brand/CategoryIcon';
import { Card, DividedItems, MetricRow, ProgressDial, Row, Tag, Text } from '../ui';

export function StudentSummaryCard({
  student,
  category,
}: {
  student: StudentDetail;
  category: Category;
}) {
  const { t } = useTranslation();
  const { formatLicence, formatMinutes } = useFormatters();
  const { doneStepCount: done, stepCount: total, progressPercent: percent } = student;

  return (
    <Card>
      <Row wrap justify="space-between">
        <Row>
          <CategoryIcon category={category} size={24} color="accent" />
          <Text variant="label" color="accent">
            {formatLicence(category)}
          </Text>
        </Row>
        <Tag
          tone={student.hasFullAccess ? 'success' : 'neutral'}
          label={t(student.hasFullAccess ? 'students.fullAccess' : 'students.trial')}
        />
      </Row>
      <Row wrap gap="lg" justify="center">
        <ProgressDial width={140} fraction={percent / 100}>
          <Text variant="title" maxFontSizeMultiplier={1.1}>
            {t('common.percent', { percent })}
          </Text>
          <Text variant="tag" color="secondary" maxFontSizeMultiplier={1.2}>
            {t('training.checklist.stepCount', { done, total })}
          </Text>
        </ProgressDial>
        <View style={styles.metrics}>
          <DividedItems>
            <MetricRow
              label={t('students.tabs.StudentLessons')}
              value={student.completedLessonCount}
            />
            {allowsPrivateDriving(category) && (
              <MetricRow
                label={t('students.tabs.StudentPrivateDriving')}
                value={formatMinutes(student.privateDrivingMin)}
              />
            )}
          </DividedItems>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  metrics: { flexGrow: 1 },
});
