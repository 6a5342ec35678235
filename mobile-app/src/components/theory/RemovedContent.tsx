import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollContent } from '../ui';

/** For a chapter, film or sign that a content update or a category change removed. */
export function RemovedContent() {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon="help"
        title={t('theory.removed.title')}
        message={t('theory.removed.message')}
      />
    </ScrollContent>
  );
}
