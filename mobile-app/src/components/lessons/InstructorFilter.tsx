import { useTranslation } from 'react-i18next';

import { useLinkedSchool } from '../../hooks/schools';
import { getShortestName } from '../../models/names';
import { ChipGroup } from '../ui';

interface InstructorFilterProps {
  /** Null selects any instructor. */
  instructorId: string | null;
  onChange: (instructorId: string | null) => void;
}

export function InstructorFilter({ instructorId, onChange }: InstructorFilterProps) {
  const { t } = useTranslation();
  const instructors = useLinkedSchool().data?.instructors ?? [];
  const instructorOptions = instructors.map((instructor) => ({
    value: instructor.id,
    label: getShortestName(instructor, instructors),
  }));

  return (
    <ChipGroup
      isScrollable
      label={t('common.roles.instructor')}
      options={[{ value: null, label: t('lessons.booking.anyInstructor') }, ...instructorOptions]}
      value={instructorId}
      onChange={onChange}
    />
  );
}
