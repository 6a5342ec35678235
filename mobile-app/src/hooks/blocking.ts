import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { cursorPagination, selectItems } from './pagination';
import {
  blockUserMutation,
  listBlocksInfiniteOptions,
  unblockUserMutation,
} from '../services/api/generated/@tanstack/react-query.gen';
import type { ApiTag } from '../services/api/queryClient';

const AFFECTED_TAGS: ApiTag[] = ['battles', 'blocking', 'forum'];

export function useBlocks() {
  return useInfiniteQuery({
    ...listBlocksInfiniteOptions(),
    ...cursorPagination,
    select: selectItems,
  });
}

export function useBlockUser() {
  return useMutation({ ...blockUserMutation(), meta: { invalidates: AFFECTED_TAGS } });
}

export function useUnblockUser() {
  return useMutation({ ...unblockUserMutation(), meta: { invalidates: AFFECTED_TAGS } });
}
