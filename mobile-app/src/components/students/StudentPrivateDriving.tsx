import { useTranslation } from 'react-i18next';

import { type StudentScope, usePrivateSessions } from '../../hooks/training';
import { useToday } from '../../hooks/useToday';
import { orderUpcomingFirst } from '../../models/privateSessions';
import { PrivateDrivingSummary } from '../training/PrivateDrivingSummary';
import { PrivateSessionItem } from '../training/PrivateSessionItem';
import { EmptyState, QueryBoundary, VirtualList } from '../ui';

export function StudentPrivateDriving({ scope }: { scope: StudentScope }) {
  const { t } = useTranslation();
  const today = useToday();
  const privateSessionsQuery = usePrivateSessions(scope);

  return (
    <QueryBoundary query={privateSessionsQuery}>
      {({ items, totalDoneMin }) => (
        <VirtualList
          items={orderUpcomingFirst(items, today)}
          getKey={(privateSession) => privateSession.id}
          renderItem={(privateSession) => <PrivateSessionItem privateSession={privateSession} />}
          header={
            items.length > 0 && (
              <PrivateDrivingSummary student={scope} totalDoneMin={totalDoneMin} />
            )
          }
          emptyState={
            <EmptyState
              icon="speedometer"
              title={t('students.noPrivateDriving.title')}
              message={t('students.noPrivateDriving.message')}
            />
          }
          pagination={privateSessionsQuery}
          onRefresh={privateSessionsQuery.refetch}
        />
      )}
    </QueryBoundary>
  );
}
