import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useInstructorOptions, useIsSchoolAdmin } from '../../hooks/ownSchool';
import { CATEGORIES } from '../../models/categories';
import { FormChipGroup } from '../ui';

interface ChoiceFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Lets an admin choose whose schedule a form changes. Renders nothing for other staff. */
export function InstructorField<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const isAdmin = useIsSchoolAdmin();
  const options = useInstructorOptions();

  if (!isAdmin || options.length < 2) {
    return null;
  }
  return <FormChipGroup {...props} label={t('common.roles.instructor')} options={options} />;
}

export function CategoryField<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const options = CATEGORIES.map((value) => ({ value, label: t(`common.categories.${value}`) }));

  return <FormChipGroup {...props} label={t('schedule.editor.category')} options={options} />;
}
