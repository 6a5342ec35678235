import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { cursorPagination, selectItems } from './pagination';
import { useNotificationPermissionRequest } from './useNotificationDelivery';
import { DELETION_RECOVERY, useRecoverableMutation } from './useRecoverableMutation';
import type { Category } from '../services/api/generated';
import {
  createReplyMutation,
  createThreadMutation,
  deletePostMutation,
  getThreadOptions,
  listRepliesInfiniteOptions,
  listThreadsInfiniteOptions,
  reportPostMutation,
} from '../services/api/generated/@tanstack/react-query.gen';

/** A user opens any number of threads and searches, so unused ones leave the cache. */
const GC_TIME_MS = 30 * 60_000;

export function useThreads(category: Category, searchText: string) {
  const query = { category, q: searchText };
  return useInfiniteQuery({
    ...listThreadsInfiniteOptions({ query }),
    ...cursorPagination,
    initialPageParam: { query },
    select: selectItems,
    gcTime: GC_TIME_MS,
  });
}

export function useThread(threadId: string) {
  return useQuery({
    ...getThreadOptions({ path: { thread_id: threadId } }),
    refetchOnMount: 'always',
    gcTime: GC_TIME_MS,
  });
}

export function useReplies(threadId: string) {
  return useInfiniteQuery({
    ...listRepliesInfiniteOptions({ path: { thread_id: threadId } }),
    ...cursorPagination,
    initialPageParam: { path: { thread_id: threadId } },
    select: selectItems,
    refetchOnMount: 'always',
    gcTime: GC_TIME_MS,
  });
}

/** An unsent reply. It stays in memory when the user leaves the thread, until sign-out. */
export function useReplyDraft(threadId: string): [string, (text: string) => void] {
  const queryClient = useQueryClient();
  const queryKey = ['replyDraft', threadId];
  const [draft, setDraft] = useState(() => queryClient.getQueryData<string>(queryKey) ?? '');

  function saveDraft(text: string): void {
    setDraft(text);
    queryClient.setQueryData(queryKey, text);
  }

  return [draft, saveDraft];
}

export function useCreateThread() {
  return useMutation({
    ...createThreadMutation(),
    onSuccess: useNotificationPermissionRequest(),
    meta: { isErrorHandled: true, invalidates: ['forum'] },
  });
}

export function useCreateReply() {
  return useMutation({
    ...createReplyMutation(),
    onSuccess: useNotificationPermissionRequest(),
    meta: { isErrorHandled: true, invalidates: ['forum'] },
  });
}

export function useDeletePost() {
  return useRecoverableMutation({
    ...deletePostMutation(),
    recovery: DELETION_RECOVERY,
    meta: { invalidates: ['forum'] },
  });
}

export function useReportPost() {
  return useMutation({ ...reportPostMutation(), meta: { invalidates: ['forum'] } });
}
