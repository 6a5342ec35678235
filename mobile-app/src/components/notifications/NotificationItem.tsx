import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { getStockholmDate, getStockholmTime } from '../../models/time';
import type { NotificationKind, NotificationRead } from '../../services/api/generated';
import { describeNotification } from '../../services/notifications';
import type { Tone } from '../../theme';
import { type IconName, IconTile, ListItem, Tag, Text } from '../ui';

const TILE_BY_KIND: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  link_requested: { icon: 'person-add', tone: 'accent' },
  link_approved: { icon: 'business', tone: 'success' },
  link_rejected: { icon: 'business', tone: 'warning' },
  link_ended: { icon: 'business', tone: 'warning' },
  chat_message: { icon: 'chatbubbles', tone: 'info' },
  lesson_booked: { icon: 'calendar', tone: 'accent' },
  lesson_cancelled: { icon: 'close-circle', tone: 'danger' },
  lesson_moved: { icon: 'swap-horizontal', tone: 'warning' },
  lesson_feedback: { icon: 'chatbox-ellipses', tone: 'info' },
  slot_opened: { icon: 'time', tone: 'success' },
  forum_reply: { icon: 'chatbubbles', tone: 'info' },
  post_hidden: { icon: 'eye-off', tone: 'warning' },
  post_restored: { icon: 'eye', tone: 'success' },
  post_removed: { icon: 'trash', tone: 'danger' },
  forum_suspended: { icon: 'ban', tone: 'danger' },
  forum_reinstated: { icon: 'chatbubbles', tone: 'success' },
  battle_invitation: { icon: 'flash', tone: 'accent' },
  battle_accepted: { icon: 'flash', tone: 'success' },
  battle_declined: { icon: 'flash-off', tone: 'warning' },
  battle_finished: { icon: 'trophy', tone: 'accent' },
  battle_expired: { icon: 'hourglass', tone: 'warning' },
};

export function NotificationItem({
  notification,
  onPress,
}: {
  notification: NotificationRead;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const today = useToday();
  const { title, body } = describeNotification(notification);
  const { kind, createdAt, readAt } = notification;

  return (
    <ListItem
      title={title}
      leading={<IconTile {...(TILE_BY_KIND[kind] ?? { icon: 'notifications' })} />}
      trailing={
        readAt === null ? <Tag tone="accent" label={t('notifications.unread')} /> : undefined
      }
      onPress={onPress}
    >
      <Text color="secondary">{body}</Text>
      <Text variant="caption" color="tertiary">
        {formatRelativeDate(getStockholmDate(createdAt), today)} {getStockholmTime(createdAt)}
      </Text>
    </ListItem>
  );
}
