import { useTranslation } from 'react-i18next';

import { NotificationItem } from '../../components/notifications/NotificationItem';
import {
  EmptyState,
  IconButton,
  QueryBoundary,
  Screen,
  StackHeader,
  VirtualList,
} from '../../components/ui';
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '../../hooks/notifications';
import { useOpenNotificationSubject } from '../../hooks/useNotificationNavigation';
import type { NotificationRead } from '../../services/api/generated';

export function InboxScreen() {
  const { t } = useTranslation();
  const notificationsQuery = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markAllRead = useMarkNotificationsRead();
  // Offline, the subject still opens from the cache and the notification stays unread.
  const markOpenedRead = useMarkNotificationsRead({ isErrorHandled: true });
  const openSubject = useOpenNotificationSubject();

  function openNotification(notification: NotificationRead): void {
    if (notification.readAt === null) {
      markOpenedRead.mutate({ body: { ids: [notification.id] } });
    }
    openSubject(notification);
  }

  return (
    <Screen
      header={
        <StackHeader title={t('notifications.title')}>
          {unreadCount > 0 && (
            <IconButton
              icon="checkmark-done"
              label={t('notifications.markAllRead')}
              isDisabled={markAllRead.isPending}
              onPress={() => markAllRead.mutate({ body: {} })}
            />
          )}
        </StackHeader>
      }
    >
      <QueryBoundary query={notificationsQuery}>
        {(notifications) => (
          <VirtualList
            items={notifications}
            getKey={(notification) => notification.id}
            renderItem={(notification) => (
              <NotificationItem
                notification={notification}
                onPress={() => openNotification(notification)}
              />
            )}
            emptyState={
              <EmptyState
                icon="notifications"
                title={t('notifications.empty.title')}
                message={t('notifications.empty.message')}
              />
            }
            onRefresh={notificationsQuery.refetch}
            pagination={notificationsQuery}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
