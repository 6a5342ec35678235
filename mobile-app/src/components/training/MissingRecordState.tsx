import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui';

/** Replaces a form whose record was deleted on another device or retired from the course. */
export function MissingRecordState() {
  const { t } = useTranslation();

  return (
    <EmptyState
      tone="warning"
      icon="help"
      title={t('common.loadFailed')}
      message={t('errors.reasons.not_found')}
    />
  );
}
