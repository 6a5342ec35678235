import { useMutation, useQuery } from '@tanstack/react-query';

import { fetchToken, useTokenMutationOptions } from './auth';
import { useIsSchoolAdmin } from './ownSchool';
import { DELETION_RECOVERY, useRecoverableMutation } from './useRecoverableMutation';
import { parseToken } from '../models/authSession';
import { fetchAllPages } from '../services/api/fetchAllPages';
import { listInvitations, listSchoolLinks } from '../services/api/generated';
import {
  acceptInvitationMutation,
  approveSchoolLinkMutation,
  createInvitationMutation,
  endSchoolLinkMutation,
  listStaffOptions,
  previewInvitationMutation,
  rejectSchoolLinkMutation,
  removeStaffMemberMutation,
  resendInvitationMutation,
  revokeInvitationMutation,
} from '../services/api/generated/@tanstack/react-query.gen';
import type { ApiTag } from '../services/api/queryClient';

/** The data that changes when someone joins or leaves the school. */
const MEMBERSHIP_TAGS: ApiTag[] = ['lessons', 'membership', 'schools', 'student_overview'];

/** Newest first. Only an admin may read them, so the query is disabled for other staff. */
export function usePendingLinks() {
  return useQuery({
    queryKey: [{ _id: 'pendingLinks', tags: ['membership'] }],
    queryFn: ({ signal }) =>
      fetchAllPages((pageQuery) =>
        listSchoolLinks({ query: { status: 'pending', ...pageQuery }, signal }),
      ),
    enabled: useIsSchoolAdmin(),
    meta: { isPersisted: true },
  });
}

export function useApproveSchoolLink() {
  return useMutation({ ...approveSchoolLinkMutation(), meta: { invalidates: MEMBERSHIP_TAGS } });
}

export function useRejectSchoolLink() {
  return useMutation({ ...rejectSchoolLinkMutation(), meta: { invalidates: MEMBERSHIP_TAGS } });
}

export function useEndSchoolLink() {
  return useMutation({ ...endSchoolLinkMutation(), meta: { invalidates: MEMBERSHIP_TAGS } });
}

export function useStaffMembers() {
  return useQuery({ ...listStaffOptions(), select: (page) => page.items });
}

export function useRemoveStaffMember() {
  return useRecoverableMutation({
    ...removeStaffMemberMutation(),
    recovery: DELETION_RECOVERY,
    meta: { invalidates: MEMBERSHIP_TAGS },
  });
}

/** The invitations that have not been accepted, newest first. */
export function useInvitations() {
  return useQuery({
    queryKey: [{ _id: 'invitations', tags: ['membership'] }],
    queryFn: ({ signal }) => fetchAllPages((query) => listInvitations({ query, signal })),
  });
}

export function useCreateInvitation() {
  return useMutation({
    ...createInvitationMutation(),
    meta: { isErrorHandled: true, invalidates: ['membership'] },
  });
}

export function useResendInvitation() {
  return useMutation({ ...resendInvitationMutation(), meta: { invalidates: ['membership'] } });
}

export function useRevokeInvitation() {
  return useRecoverableMutation({
    ...revokeInvitationMutation(),
    recovery: DELETION_RECOVERY,
    meta: { invalidates: ['membership'] },
  });
}

export function usePreviewInvitation() {
  return useMutation({ ...previewInvitationMutation(), meta: { isErrorHandled: true } });
}

export function useAcceptInvitation(email: string) {
  return useRecoverableMutation({
    ...acceptInvitationMutation(),
    ...useTokenMutationOptions(),
    recovery: {
      reason: 'invalid_invitation',
      async recoverResult({ body }) {
        const { token } = await fetchToken(email, body.password);
        if (parseToken(token).role === 'student') {
          throw new Error('The account has not joined the staff.');
        }
        return { token };
      },
    },
  });
}
