import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from '../context/AccountContext';
import { useAuthSession } from '../context/AuthContext';
import { getShortestName } from '../models/names';
import {
  getSchoolOptions,
  updateSchoolMutation,
} from '../services/api/generated/@tanstack/react-query.gen';

export function useIsSchoolAdmin(): boolean {
  return useAuthSession().role === 'schoolAdmin';
}

/** The school at which the signed-in staff member works. */
export function useOwnSchool() {
  const { schoolId } = useAccount();
  if (schoolId === null) {
    throw new Error('useOwnSchool was called for an account whose schoolId is null.');
  }
  return useQuery({
    ...getSchoolOptions({ path: { school_id: schoolId } }),
    meta: { isPersisted: true },
  });
}

/** The signed-in staff member first, then their colleagues. */
export function useInstructorOptions(): { value: string; label: string }[] {
  const account = useAccount();
  const colleagues = useOwnSchool().data?.instructors.filter(({ id }) => id !== account.id) ?? [];
  const instructors = [account, ...colleagues];
  return instructors.map((instructor) => ({
    value: instructor.id,
    label: getShortestName(instructor, instructors),
  }));
}

export function useUpdateSchool() {
  return useMutation({
    ...updateSchoolMutation(),
    meta: { isErrorHandled: true, invalidates: ['account', 'schools'] },
  });
}
