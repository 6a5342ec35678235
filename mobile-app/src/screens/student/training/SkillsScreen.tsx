import { useTranslation } from 'react-i18next';

import { AssessmentCard } from '../../../components/training/AssessmentCard';
import {
  Notice,
  QueryBoundary,
  Skeleton,
  SkeletonBlock,
  VirtualList,
} from '../../../components/ui';
import { useLessonPlan, useSelfAssessments } from '../../../hooks/training';
import { useRefresh } from '../../../hooks/useRefresh';
import type { DrivingScreenProps } from '../../../navigation/routes';
import type { SelfAssessmentRead } from '../../../services/api/generated';

export function SkillsScreen({ navigation }: DrivingScreenProps<'Skills'>) {
  const { t } = useTranslation();
  const assessmentsQuery = useSelfAssessments();
  const focusStepIds = useLessonPlan().data?.focusStepIds ?? [];
  const refresh = useRefresh(['lessons', 'training']);

  function renderAssessment(assessment: SelfAssessmentRead) {
    const { drivingStepId } = assessment;

    return (
      <AssessmentCard
        assessment={assessment}
        isFocusStep={focusStepIds.includes(drivingStepId)}
        onPress={() => navigation.navigate('SelfAssessment', { drivingStepId })}
      />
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
        <VirtualList
          layout="cards"
          items={assessments}
          getKey={(assessment) => assessment.drivingStepId}
          renderItem={renderAssessment}
          header={
            assessments.every((assessment) => assessment.studentRating === null) && (
              <Notice message={t('training.assessment.intro')} />
            )
          }
          onRefresh={refresh}
        />
      )}
    </QueryBoundary>
  );
}
