import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AssessmentCard } from '../../../components/training/AssessmentCard';
import {
  Notice,
  QueryBoundary,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
} from '../../../components/ui';
import { useLessonPlan, useSelfAssessments } from '../../../hooks/training';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useRefresh } from '../../../hooks/useRefresh';
import type { DrivingScreenProps } from '../../../navigation/routes';
import type { SelfAssessmentRead } from '../../../services/api/generated';
import { spacing } from '../../../theme';

export function SkillsScreen({ navigation }: DrivingScreenProps<'Skills'>) {
  const { t } = useTranslation();
  const cellWidth = useIsTablet() ? '50%' : '100%';
  const assessmentsQuery = useSelfAssessments();
  const focusStepIds = useLessonPlan().data?.focusStepIds ?? [];
  const refresh = useRefresh(['lessons', 'training']);

  function renderAssessment(assessment: SelfAssessmentRead) {
    const { drivingStepId } = assessment;

    return (
      <View key={drivingStepId} style={[styles.cell, { width: cellWidth }]}>
        <AssessmentCard
          assessment={assessment}
          isFocusStep={focusStepIds.includes(drivingStepId)}
          onPress={() => navigation.navigate('SelfAssessment', { drivingStepId })}
        />
      </View>
    );
  }

  return (
    <QueryBoundary
      query={assessmentsQuery}
      skeleton={
        <Skeleton>
          {Array.from({ length: 5 }, (_, index) => (
            <SkeletonBlock key={index} height={116} />
          ))}
        </Skeleton>
      }
    >
      {(assessments) => (
        <ScrollContent isWide onRefresh={refresh}>
          {assessments.every((assessment) => assessment.studentRating === null) && (
            <Notice message={t('training.assessment.intro')} />
          )}
          <View style={styles.grid}>{assessments.map(renderAssessment)}</View>
        </ScrollContent>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
