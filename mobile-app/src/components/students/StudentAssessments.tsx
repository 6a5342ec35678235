import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type StudentScope,
  useLessonPlan,
  useSelfAssessments,
  useUpdateSelfAssessment,
} from '../../hooks/training';
import type { SelfAssessmentRead } from '../../services/api/generated';
import { AssessmentCard } from '../training/AssessmentCard';
import { RatingBar } from '../training/RatingBar';
import { RatingInput } from '../training/RatingInput';
import { Button, FieldFrame, Notice, QueryBoundary, ScrollContent, Sheet, Text } from '../ui';

export function StudentAssessments({ scope }: { scope: StudentScope }) {
  const { t } = useTranslation();
  const assessmentsQuery = useSelfAssessments(scope);
  const focusStepIds = useLessonPlan(scope).data?.focusStepIds ?? [];
  const [selectedAssessment, setSelectedAssessment] = useState<SelfAssessmentRead | null>(null);

  return (
    <QueryBoundary query={assessmentsQuery}>
      {(assessments) => (
        <ScrollContent onRefresh={assessmentsQuery.refetch}>
          <Text color="secondary">{t('students.assessmentHint')}</Text>
          {assessments.map((assessment) => (
            <AssessmentCard
              key={assessment.drivingStepId}
              assessment={assessment}
              isFocusStep={focusStepIds.includes(assessment.drivingStepId)}
              onPress={() => setSelectedAssessment(assessment)}
            />
          ))}
          {selectedAssessment && (
            <InstructorRatingSheet
              studentId={scope.studentId}
              assessment={selectedAssessment}
              onClose={() => setSelectedAssessment(null)}
            />
          )}
        </ScrollContent>
      )}
    </QueryBoundary>
  );
}

interface InstructorRatingSheetProps {
  studentId: string;
  assessment: SelfAssessmentRead;
  onClose: () => void;
}

function InstructorRatingSheet({ studentId, assessment, onClose }: InstructorRatingSheetProps) {
  const { t } = useTranslation();
  const [instructorRating, setInstructorRating] = useState(assessment.instructorRating);
  const assessmentUpdate = useUpdateSelfAssessment();
  const label = t('students.instructorRating');

  function saveRating(): void {
    assessmentUpdate.mutate(
      {
        path: { driving_step_id: assessment.drivingStepId },
        query: { studentId },
        body: { instructorRating },
      },
      { onSuccess: onClose },
    );
  }

  return (
    <Sheet
      isOpen
      overline={t('training.assessment.step', { number: assessment.order })}
      title={assessment.title}
      footer={
        <Button
          label={t('common.save')}
          isPending={assessmentUpdate.isPending}
          onPress={saveRating}
        />
      }
      onClose={onClose}
    >
      <Text color="secondary">{assessment.help}</Text>
      <RatingBar
        tone="accent"
        label={t('common.roles.student')}
        rating={assessment.studentRating}
      />
      {assessment.note ? (
        <Notice tone="neutral" icon="chatbox-ellipses" message={assessment.note} />
      ) : null}
      <FieldFrame label={label}>
        <RatingInput
          tone="info"
          label={label}
          value={instructorRating}
          onChange={setInstructorRating}
        />
      </FieldFrame>
    </Sheet>
  );
}
