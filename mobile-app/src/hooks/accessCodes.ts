import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { cursorPagination, selectItems } from './pagination';
import { useFormatters } from './useFormatters';
import { useShareText } from './useShareText';
import { useAccount } from '../context/AccountContext';
import { formatAccessCode } from '../models/accessCodes';
import { getItemAt } from '../models/arrays';
import { fetchAllPages } from '../services/api/fetchAllPages';
import {
  type AccessCodeRead,
  listAccessCodes,
  type ListAccessCodesData,
} from '../services/api/generated';
import {
  createAccessCodesMutation,
  listAccessCodesInfiniteOptions,
  revokeAccessCodeMutation,
} from '../services/api/generated/@tanstack/react-query.gen';

/** The school's codes, newest first. */
export function useAccessCodes(query: ListAccessCodesData['query']) {
  return useInfiniteQuery({
    ...listAccessCodesInfiniteOptions({ query }),
    ...cursorPagination,
    select: selectItems,
    placeholderData: keepPreviousData,
  });
}

/** The codes that were generated together, which share their `createdAt`. */
export function useAccessCodeBatch(createdAt: string) {
  return useQuery({
    queryKey: [{ _id: 'accessCodeBatch', tags: ['grants'], createdAt }],
    queryFn: ({ signal }) =>
      fetchAllPages((pageQuery) => listAccessCodes({ query: { createdAt, ...pageQuery }, signal })),
  });
}

export function useCreateAccessCodes() {
  return useMutation({
    ...createAccessCodesMutation(),
    meta: { isErrorHandled: true, invalidates: ['grants'] },
  });
}

export function useRevokeAccessCode() {
  return useMutation({ ...revokeAccessCodeMutation(), meta: { invalidates: ['grants'] } });
}

/** Returns the function that opens the share sheet with codes of one batch. */
export function useShareAccessCodes(): (accessCodes: AccessCodeRead[]) => void {
  const { t } = useTranslation();
  const { formatDate, formatLicence } = useFormatters();
  const { schoolName } = useAccount();
  const shareText = useShareText();

  return (accessCodes) => {
    const { category, validUntil } = getItemAt(accessCodes, 0);
    shareText(
      t('admin.codes.message', {
        count: accessCodes.length,
        school: schoolName,
        codes: accessCodes.map(({ code }) => formatAccessCode(code)).join('\n'),
        licence: formatLicence(category),
        date: formatDate(validUntil, 'withYear'),
      }),
    );
  };
}
