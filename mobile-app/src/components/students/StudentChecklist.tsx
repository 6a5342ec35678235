import { useTranslation } from 'react-i18next';

import { type StudentScope, useChecklist } from '../../hooks/training';
import { findNextStep } from '../../models/checklist';
import { ChecklistItem } from '../training/ChecklistItem';
import { ListCard, QueryBoundary, Section } from '../ui';

export function StudentChecklist({ scope }: { scope: StudentScope }) {
  const { t } = useTranslation();
  const checklistQuery = useChecklist(scope);

  return (
    <Section title={t('students.checklist')}>
      <QueryBoundary isSection query={checklistQuery}>
        {(checklist) => (
          <ListCard>
            {checklist.items.map((step) => (
              <ChecklistItem
                key={step.id}
                step={step}
                studentId={scope.studentId}
                isNext={step === findNextStep(checklist)}
              />
            ))}
          </ListCard>
        )}
      </QueryBoundary>
    </Section>
  );
}
