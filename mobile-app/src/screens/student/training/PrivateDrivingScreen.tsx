import { useTranslation } from 'react-i18next';

import { BookingButton } from '../../../components/lessons/BookingPrompt';
import { PrivateDrivingSummary } from '../../../components/training/PrivateDrivingSummary';
import { PrivateSessionCard } from '../../../components/training/PrivateSessionCard';
import {
  Button,
  EmptyState,
  Footer,
  QueryBoundary,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  VirtualList,
} from '../../../components/ui';
import { useActiveCategory } from '../../../hooks/account';
import { usePrivateSessions } from '../../../hooks/training';
import { useRefresh } from '../../../hooks/useRefresh';
import { useToday } from '../../../hooks/useToday';
import { allowsPrivateDriving } from '../../../models/categories';
import { orderUpcomingFirst } from '../../../models/privateSessions';
import type { DrivingScreenProps } from '../../../navigation/routes';

export function PrivateDrivingScreen({ navigation }: DrivingScreenProps<'PrivateDriving'>) {
  const { t } = useTranslation();
  const category = useActiveCategory();
  const today = useToday();
  const privateSessionsQuery = usePrivateSessions();
  const refresh = useRefresh(['lessons', 'training']);

  if (!allowsPrivateDriving(category)) {
    return (
      <>
        <ScrollContent>
          <EmptyState
            tone="info"
            icon="school"
            title={t('training.private.mopedTitle')}
            message={t('training.private.mopedMessage')}
          />
        </ScrollContent>
        <Footer>
          <BookingButton />
        </Footer>
      </>
    );
  }
  return (
    <QueryBoundary
      query={privateSessionsQuery}
      skeleton={
        <Skeleton>
          <SkeletonBlock height={96} />
          <SkeletonBlock height={180} />
          <SkeletonBlock height={140} />
        </Skeleton>
      }
    >
      {({ items, totalDoneMin }) => (
        <>
          <VirtualList
            layout="cards"
            items={orderUpcomingFirst(items, today)}
            getKey={(privateSession) => privateSession.id}
            renderItem={(privateSession) => (
              <PrivateSessionCard
                privateSession={privateSession}
                onPress={() =>
                  navigation.navigate('PrivateSession', { privateSessionId: privateSession.id })
                }
              />
            )}
            header={<PrivateDrivingSummary totalDoneMin={totalDoneMin} />}
            emptyState={
              <EmptyState
                icon="map"
                title={t('training.private.emptyTitle')}
                message={t('training.private.emptyMessage')}
              />
            }
            pagination={privateSessionsQuery}
            onRefresh={refresh}
          />
          <Footer>
            <Button
              icon="add"
              label={t('training.private.plan')}
              onPress={() => navigation.navigate('PrivateSession')}
            />
          </Footer>
        </>
      )}
    </QueryBoundary>
  );
}
