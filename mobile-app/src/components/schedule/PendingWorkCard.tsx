import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnreadMessageCount } from '../../hooks/chat';
import { usePendingLinks } from '../../hooks/membership';
import { useIsSchoolAdmin } from '../../hooks/ownSchool';
import { useLessonsWithoutFeedback } from '../../hooks/schedule';
import { ListCard, MetricRow } from '../ui';

/** Counts what awaits the staff member. Each row opens its list. */
export function PendingWorkCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsSchoolAdmin();
  const feedbackCount = useLessonsWithoutFeedback().data?.length;
  const unreadMessageCount = useUnreadMessageCount();
  const pendingLinkCount = usePendingLinks().data?.length;

  return (
    <ListCard>
      <MetricRow
        label={t('feedback.pending.title')}
        value={feedbackCount ?? '–'}
        onPress={() => navigation.navigate('PendingFeedback')}
      />
      <MetricRow
        label={t('schedule.today.unreadMessages')}
        value={unreadMessageCount}
        onPress={() =>
          navigation.navigate('StaffTabs', { screen: 'Messages', params: { screen: 'Chats' } })
        }
      />
      {isAdmin && (
        <MetricRow
          label={t('admin.links.requests')}
          value={pendingLinkCount ?? '–'}
          onPress={() => navigation.navigate('SchoolLinks')}
        />
      )}
    </ListCard>
  );
}
