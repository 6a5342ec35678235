import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReaderSkeleton } from './ReaderSkeleton';
import { useCourseQuery } from '../../context/CourseContext';
import { UnlockActions } from '../account/UnlockActions';
import { EmptyState, Footer, QueryBoundary, ScrollContent } from '../ui';

/** The unlock prompt or, after a code is redeemed, the state of the full course's download. */
export function LockedContent({ illustration }: { illustration?: ReactElement }) {
  const { t } = useTranslation();
  const courseQuery = useCourseQuery();

  return (
    <QueryBoundary
      query={courseQuery.isAwaitingFullAccess ? { ...courseQuery, data: undefined } : courseQuery}
      skeleton={<ReaderSkeleton />}
    >
      {() => (
        <>
          <ScrollContent>
            <EmptyState
              icon="lock-closed"
              illustration={illustration}
              title={t('access.unlockTitle')}
              message={t('access.unlockMessage')}
            />
          </ScrollContent>
          <Footer>
            <UnlockActions />
          </Footer>
        </>
      )}
    </QueryBoundary>
  );
}
