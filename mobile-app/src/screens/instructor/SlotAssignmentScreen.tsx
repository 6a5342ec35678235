import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AssignmentSheet } from '../../components/schedule/AssignmentSheet';
import { StudentList } from '../../components/students/StudentList';
import { ChipGroup, QueryBoundary, Screen, StackHeader } from '../../components/ui';
import { useSlot } from '../../hooks/lessons';
import type { ScreenProps } from '../../navigation/routes';
import type { StudentSummary } from '../../services/api/generated';

/** Picks the student for an open slot. */
export function SlotAssignmentScreen({ route }: ScreenProps<'SlotAssignment'>) {
  const { t } = useTranslation();
  const slotQuery = useSlot(route.params.slotId);
  const [student, setStudent] = useState<StudentSummary | null>(null);
  const [showsAllCategories, setShowsAllCategories] = useState(false);

  return (
    <Screen header={<StackHeader title={t('schedule.actions.assign')} />}>
      <QueryBoundary query={slotQuery}>
        {(slot) => {
          const category = showsAllCategories ? null : slot.category;
          return (
            <>
              <StudentList filters={{ category }} onPressStudent={setStudent}>
                <ChipGroup
                  label={t('schedule.editor.category')}
                  options={[
                    { value: slot.category, label: t(`common.categories.${slot.category}`) },
                    { value: null, label: t('common.all') },
                  ]}
                  value={category}
                  onChange={(value) => setShowsAllCategories(value === null)}
                />
              </StudentList>
              {student && (
                <AssignmentSheet slot={slot} student={student} onClose={() => setStudent(null)} />
              )}
            </>
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}
