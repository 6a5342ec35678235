import { useTranslation } from 'react-i18next';

import { useFormatters } from './useFormatters';
import { formatConflictTime } from '../models/slotForm';
import { getStockholmDate } from '../models/time';
import { getErrorMessage, getErrorResponse } from '../services/api/errors';

/** Like `getErrorMessage`, but names the slot that an overlap refers to. */
export function useSlotErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (error) => {
    const response = getErrorResponse(error);
    if (!response?.conflict) {
      return getErrorMessage(error);
    }
    const owner = response.reason === 'student_overlap' ? 'student' : 'instructor';
    return t(`schedule.overlap.${owner}`, {
      date: formatDate(getStockholmDate(response.conflict.start), 'short'),
      time: formatConflictTime(response.conflict),
    });
  };
}
