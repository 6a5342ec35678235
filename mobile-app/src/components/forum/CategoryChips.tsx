import { useTranslation } from 'react-i18next';

import { CATEGORIES } from '../../models/categories';
import type { Category } from '../../services/api/generated';
import { ChipGroup } from '../ui';

interface CategoryChipsProps {
  value: Category;
  onChange: (category: Category) => void;
}

export function CategoryChips(props: CategoryChipsProps) {
  const { t } = useTranslation();
  const options = CATEGORIES.map((value) => ({ value, label: t(`common.categories.${value}`) }));

  return <ChipGroup isScrollable label={t('forum.category')} options={options} {...props} />;
}
