import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { cursorPagination, selectItems } from './pagination';
import type { ListStudentsData } from '../services/api/generated';
import {
  getStudentOptions,
  listStudentsInfiniteOptions,
} from '../services/api/generated/@tanstack/react-query.gen';

/** The students with an active link to the staff member's school. */
export function useStudents(query: ListStudentsData['query']) {
  return useInfiniteQuery({
    ...listStudentsInfiniteOptions({ query }),
    ...cursorPagination,
    select: selectItems,
    placeholderData: keepPreviousData,
  });
}

export function useStudent(studentId: string) {
  return useQuery(getStudentOptions({ path: { student_id: studentId } }));
}
