import { useTranslation } from 'react-i18next';

import type { TapArea } from '../services/api/generated';

/** For example "Car A". A `kind` that is no road user is called an area. */
export function useRoadUserName({ kind, label }: Pick<TapArea, 'kind' | 'label'>): string {
  const { t } = useTranslation();
  const kindNames: Record<string, string> = t('exercises.roadUsers', { returnObjects: true });
  const kindName = kindNames[kind] ?? t('exercises.area');
  return label ? `${kindName} ${label}` : kindName;
}
