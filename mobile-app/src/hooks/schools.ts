import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { cursorPagination, selectItems } from './pagination';
import { useAccount } from '../context/AccountContext';
import {
  createSchoolLinkMutation,
  endSchoolLinkMutation,
  getSchoolOptions,
  listSchoolsInfiniteOptions,
} from '../services/api/generated/@tanstack/react-query.gen';

export function useSchoolSearch(searchText: string) {
  return useInfiniteQuery({
    ...listSchoolsInfiniteOptions({ query: { q: searchText } }),
    ...cursorPagination,
    select: selectItems,
    placeholderData: keepPreviousData,
  });
}

export function useRequestSchoolLink() {
  return useMutation({
    ...createSchoolLinkMutation(),
    meta: { invalidates: ['account', 'chat', 'lessons', 'training'] },
  });
}

/** The school of the signed-in student's pending or active link. */
export function useLinkedSchool() {
  const { schoolLink } = useAccount();

  return useQuery({
    ...getSchoolOptions({ path: { school_id: schoolLink?.schoolId ?? '' } }),
    enabled: schoolLink !== null,
    meta: { isPersisted: true },
  });
}

export function useLeaveSchool() {
  return useMutation({
    ...endSchoolLinkMutation(),
    meta: { isErrorHandled: true, invalidates: ['account', 'chat', 'lessons', 'training'] },
  });
}
