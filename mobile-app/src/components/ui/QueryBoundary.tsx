import type { ReactNode } from 'react';

import { LoadError, SectionLoadError } from './LoadError';
import { SectionSkeleton, Skeleton } from './Skeleton';

interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  /** For one part of a screen's scrolling content, rather than its whole body. */
  isSection?: boolean;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, also when cached data failed to refresh; otherwise its error or skeleton. */
export function QueryBoundary<Data>({
  query,
  isSection = false,
  skeleton,
  children,
}: QueryBoundaryProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!query.error) {
    return skeleton ?? (isSection ? <SectionSkeleton /> : <Skeleton />);
  }
  const ErrorView = isSection ? SectionLoadError : LoadError;
  return <ErrorView error={query.error} onRetry={query.refetch} />;
}
