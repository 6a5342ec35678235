import { keepPreviousData, useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { cursorPagination, selectItems } from './pagination';
import {
  createSchoolLinkMutation,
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
    meta: { invalidates: ['account', 'lessons', 'training'] },
  });
}
