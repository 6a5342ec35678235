import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './ScrollContent';
import { Skeleton } from './Skeleton';
import { getErrorMessage, isConnectionError } from '../../services/api/errors';

interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, also when cached data failed to refresh; otherwise its error or skeleton. */
export function QueryBoundary<Data>({ query, skeleton, children }: QueryBoundaryProps<Data>) {
  const { t } = useTranslation();

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!query.error) {
    return skeleton ?? <Skeleton />;
  }

  const isOffline = isConnectionError(query.error);
  return (
    <ScrollContent>
      <EmptyState
        tone="warning"
        icon={isOffline ? 'cloud-offline' : 'construct'}
        title={t('common.loadFailed')}
        message={isOffline ? t('common.needsConnection') : getErrorMessage(query.error)}
      >
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={query.refetch}
        />
      </EmptyState>
    </ScrollContent>
  );
}
