import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, use, useMemo, useState } from 'react';

import { useAccount } from './AccountContext';
import { useAuthSession } from './AuthContext';
import { createRequiredContext } from './createRequiredContext';
import { useDeviceServices } from './DeviceServicesContext';
import { MediaStoreContext } from './MediaStoreContext';
import { useSettings } from './SettingsContext';
import { lockPaidContent } from '../models/course';
import { downloadBundle } from '../services/api/bundleDownload';
import type { Category, ContentBundle, Locale } from '../services/api/generated';
import { createSequentialRunner } from '../services/createSequentialRunner';
import { MediaStore } from '../services/downloads/MediaStore';
import { loadBundle, saveBundle, type StoredBundle } from '../services/storage/bundleStorage';
import { assertSignedIn } from '../services/study/assertSignedIn';

const DOWNLOAD_RETRY_INTERVAL_MS = 30_000;

interface CachedBundle extends StoredBundle {
  hasSaveFailed?: boolean;
}

interface CourseQuery {
  data: ContentBundle | undefined;
  /** Why the latest update failed. `data` keeps the earlier content. */
  error: Error | null;
  /** `data` is only in memory, and the next start opens the previously saved content. */
  hasSaveFailed: boolean;
  /** The student has a grant, but `data` is still the trial's bundle. */
  isAwaitingFullAccess: boolean;
  /** `data` is not yet in the chosen language. */
  isAwaitingTranslation: boolean;
  refetch: () => Promise<unknown>;
}

const [CourseContext, useCourseQuery] = createRequiredContext<CourseQuery>('CourseContext');

/** The active category's content as stored on the phone, in the shape that `QueryBoundary` takes. */
export { useCourseQuery };

/** The language of course texts. It differs from the setting until the translation is downloaded. */
export function useContentLocale(): Locale {
  const { locale } = useSettings().settings;
  return use(CourseContext)?.data?.locale ?? locale;
}

/** The `refetchInterval` of a query that repeats until it succeeds. */
export function getDownloadRetryInterval(query: {
  state: { error: Error | null };
}): number | false {
  return query.state.error !== null && DOWNLOAD_RETRY_INTERVAL_MS;
}

/**
 * Reads the stored bundle, then checks for a newer one: at start, on foreground, on reconnect, and
 * when the category, the language or `hasFullAccess` changes.
 */
export function CourseProvider({
  hasFullAccess,
  children,
}: PropsWithChildren<{ hasFullAccess: boolean }>) {
  const deviceServices = useDeviceServices();
  const { fileStorage } = deviceServices;
  const authSession = useAuthSession();
  const { id: userId, activeCategory } = useAccount();
  const { locale } = useSettings().settings;
  const queryClient = useQueryClient();
  const [mediaStore] = useState(() => new MediaStore(deviceServices, authSession));
  // An aborted update can still be saving its bundle, and the next one must send that ETag.
  const [runSequentially] = useState(createSequentialRunner);
  const storedBundleKey = ['storedBundle', activeCategory];

  async function loadCourse(category: Category): Promise<CachedBundle | null> {
    // The first pictures must already resolve to downloaded files.
    await mediaStore.load();
    return loadBundle(fileStorage, userId, category);
  }

  const storedQuery = useQuery({
    queryKey: storedBundleKey,
    queryFn: activeCategory ? () => loadCourse(activeCategory) : skipToken,
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });

  /** Shows `stored` even if it cannot be saved, so that a phone with a full disk works online. */
  async function applyBundle(stored: StoredBundle): Promise<void> {
    assertSignedIn(authSession);
    try {
      await saveBundle(fileStorage, userId, stored);
      queryClient.setQueryData(storedBundleKey, { ...stored, hasSaveFailed: false });
    } catch (error) {
      queryClient.setQueryData(storedBundleKey, { ...stored, hasSaveFailed: true });
      throw error;
    }
  }

  async function updateBundle(category: Category, signal: AbortSignal): Promise<void> {
    const cached = queryClient.getQueryData<CachedBundle | null>(storedBundleKey);
    const downloaded = await downloadBundle({ category, locale, etag: cached?.etag, signal });
    if (downloaded) {
      await applyBundle(downloaded);
    } else if (cached?.hasSaveFailed) {
      await applyBundle(cached);
    }
  }

  const { error, isFetching, refetch } = useQuery({
    queryKey: ['bundleUpdate', activeCategory, locale, hasFullAccess],
    queryFn: activeCategory
      ? ({ signal }) => runSequentially(() => updateBundle(activeCategory, signal)).then(() => null)
      : skipToken,
    enabled: !storedQuery.isPending,
    refetchOnReconnect: 'always',
    refetchInterval: getDownloadRetryInterval,
    gcTime: 0,
  });

  const bundle = storedQuery.data?.bundle;
  const hasSaveFailed = storedQuery.data?.hasSaveFailed ?? false;
  const isUpdatePending = bundle !== undefined && (isFetching || error !== null);
  const isAwaitingFullAccess = isUpdatePending && hasFullAccess && !bundle.hasFullAccess;
  const isAwaitingTranslation = isUpdatePending && bundle.locale !== locale;
  const data = useMemo(
    () => (bundle && !hasFullAccess ? lockPaidContent(bundle) : bundle),
    [bundle, hasFullAccess],
  );
  const value = useMemo(
    () => ({
      data,
      error,
      hasSaveFailed,
      isAwaitingFullAccess,
      isAwaitingTranslation,
      // Cancelling would restart a slow download from its first byte.
      refetch: () => refetch({ cancelRefetch: false }),
    }),
    [data, error, hasSaveFailed, isAwaitingFullAccess, isAwaitingTranslation, refetch],
  );

  return (
    <CourseContext value={value}>
      <MediaStoreContext value={mediaStore}>{children}</MediaStoreContext>
    </CourseContext>
  );
}
