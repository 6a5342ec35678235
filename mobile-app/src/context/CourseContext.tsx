import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, use, useMemo } from 'react';

import { useAccount } from './AccountContext';
import { createRequiredContext } from './createRequiredContext';
import { useDeviceServices } from './DeviceServicesContext';
import { useSettings } from './SettingsContext';
import { lockPaidContent } from '../models/course';
import { downloadBundle } from '../services/api/bundleDownload';
import type { Category, ContentBundle, Locale } from '../services/api/generated';
import { loadBundle, saveBundle, type StoredBundle } from '../services/storage/bundleStorage';

interface CourseQuery {
  data: ContentBundle | undefined;
  /** Why the latest update failed. `data` keeps the earlier content. */
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

const [CourseContext, useCourseQuery] = createRequiredContext<CourseQuery>('CourseContext');

/** The active category's content as stored on the phone, in the shape that `QueryBoundary` takes. */
export { useCourseQuery };

/** The language of course texts. It lags behind the language setting while the phone is offline. */
export function useContentLocale(): Locale {
  const { locale } = useSettings().settings;
  return use(CourseContext)?.data?.locale ?? locale;
}

/**
 * Reads the stored bundle, then checks for a newer one: at start, on foreground, on reconnect, and
 * when the category, the language or `hasFullAccess` changes.
 */
export function CourseProvider({
  hasFullAccess,
  children,
}: PropsWithChildren<{ hasFullAccess: boolean }>) {
  const { fileStorage } = useDeviceServices();
  const { id: userId, activeCategory } = useAccount();
  const { locale } = useSettings().settings;
  const queryClient = useQueryClient();
  const storedBundleKey = ['storedBundle', activeCategory];

  const storedQuery = useQuery({
    queryKey: storedBundleKey,
    queryFn: activeCategory ? () => loadBundle(fileStorage, userId, activeCategory) : skipToken,
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });

  async function updateBundle(category: Category, signal: AbortSignal): Promise<null> {
    const etag = queryClient.getQueryData<StoredBundle | null>(storedBundleKey)?.etag;
    const downloaded = await downloadBundle({ category, locale, etag, signal });
    if (downloaded) {
      queryClient.setQueryData(storedBundleKey, downloaded);
      await saveBundle(fileStorage, userId, downloaded);
    }
    return null;
  }

  const { error, isFetching, refetch } = useQuery({
    queryKey: ['bundleUpdate', activeCategory, locale, hasFullAccess],
    queryFn: activeCategory ? ({ signal }) => updateBundle(activeCategory, signal) : skipToken,
    enabled: !storedQuery.isPending,
    refetchOnReconnect: 'always',
    gcTime: 0,
  });

  const bundle = storedQuery.data?.bundle;
  const data = useMemo(
    () => (bundle && !hasFullAccess ? lockPaidContent(bundle) : bundle),
    [bundle, hasFullAccess],
  );
  const value = useMemo(
    () => ({ data, error, isFetching, refetch }),
    [data, error, isFetching, refetch],
  );

  return <CourseContext value={value}>{children}</CourseContext>;
}
