import { useTranslation } from 'react-i18next';

import { useProgressiveItems } from '../../hooks/useProgressiveItems';
import type { SignGroup, SignRead } from '../../services/api/generated';
import { ChipGroup } from '../ui';

/** Enough to fill a phone's width. */
const INITIAL_GROUP_COUNT = 4;

interface SignGroupChipsProps {
  signs: readonly SignRead[];
  group: SignGroup | null;
  onChange: (group: SignGroup | null) => void;
}

export function SignGroupChips({ signs, group, onChange }: SignGroupChipsProps) {
  const { t } = useTranslation();
  const groups = [...new Set(signs.map((sign) => sign.group))];
  const groupOptions = useProgressiveItems(groups, INITIAL_GROUP_COUNT).map((value) => ({
    value,
    label: t(`signs.groups.${value}.chip`),
  }));

  return (
    <ChipGroup
      isScrollable
      label={t('signs.group')}
      options={[{ value: null, label: t('common.all') }, ...groupOptions]}
      value={group}
      onChange={onChange}
    />
  );
}
