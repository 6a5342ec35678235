import { useTranslation } from 'react-i18next';

import { useInstructorOptions } from '../../hooks/ownSchool';
import { ChipGroup } from '../ui';

interface ScheduleFilterProps {
  /** Null selects the whole school. */
  instructorId: string | null;
  onChange: (instructorId: string | null) => void;
}

export function ScheduleFilter({ instructorId, onChange }: ScheduleFilterProps) {
  const { t } = useTranslation();
  const options = [{ value: null, label: t('common.all') }, ...useInstructorOptions()];

  return (
    <ChipGroup
      isScrollable
      label={t('common.roles.instructor')}
      options={options}
      value={instructorId}
      onChange={onChange}
    />
  );
}
