import { i18n } from '../i18n';
import { createFormatters } from '../i18n/formatters';
import { listNotifications, type NotificationRead } from './api/generated';
import type { DeviceServices } from './device';
import { getUserKey } from './storage/storageKeys';

export function describeNotification(notification: NotificationRead): {
  title: string;
  body: string;
} {
  const { formatDateTime } = createFormatters(i18n.language);
  const { kind, actorName, schoolName, startsAt, previousStartsAt } = notification;
  const values = {
    name: actorName ?? i18n.t('notifications.unknownActor'),
    school: schoolName,
    start: startsAt && formatDateTime(startsAt),
    previousStart: previousStartsAt && formatDateTime(previousStartsAt),
  };

  // A newer server can send a kind that this version of the app lacks.
  return {
    title: i18n.t([`notifications.kinds.${kind}.title`, 'notifications.unknownKind.title'], values),
    body: i18n.t([`notifications.kinds.${kind}.body`, 'notifications.unknownKind.body'], values),
  };
}

function getDeliveredUntilKey(userId: string): string {
  return getUserKey(userId, 'notifications-delivered-until.v1');
}

async function readDeliveredUntil(
  { keyValueStorage }: DeviceServices,
  userId: string,
): Promise<Date> {
  return new Date((await keyValueStorage.getItem(getDeliveredUntilKey(userId))) ?? 0);
}

/** Records that polling must skip `notification` and all older ones. */
export async function markDelivered(
  deviceServices: DeviceServices,
  userId: string,
  { createdAt }: NotificationRead,
): Promise<void> {
  // The cached inbox can be older than what the background task has delivered.
  if (new Date(createdAt) > (await readDeliveredUntil(deviceServices, userId))) {
    await deviceServices.keyValueStorage.setItem(getDeliveredUntilKey(userId), createdAt);
  }
}

const mutedSubjectIds = new Set<string>();

/** Raises no local notification about `subjectId` until the returned function is called. */
export function muteNotificationSubject(subjectId: string): () => void {
  mutedSubjectIds.add(subjectId);
  return () => void mutedSubjectIds.delete(subjectId);
}

export async function deliverNotification(
  deviceServices: DeviceServices,
  userId: string,
  notification: NotificationRead,
): Promise<void> {
  const { id, kind, subjectId } = notification;
  if (!mutedSubjectIds.has(subjectId)) {
    await deviceServices.localNotifications.show({
      // A conversation's notification replaces its previous one.
      id: kind === 'chat_message' ? subjectId : id,
      subject: { kind, subjectId },
      ...describeNotification(notification),
    });
  }
  await markDelivered(deviceServices, userId, notification);
}

/** Raises a local notification for each unread one that arrived while the app was closed. */
export async function pollNotifications(
  deviceServices: DeviceServices,
  userId: string,
): Promise<void> {
  const { data: page } = await listNotifications();
  const deliveredUntil = await readDeliveredUntil(deviceServices, userId);
  const newNotifications = page.items.filter(
    ({ readAt, createdAt }) => readAt === null && new Date(createdAt) > deliveredUntil,
  );

  for (const notification of newNotifications.reverse()) {
    await deliverNotification(deviceServices, userId, notification);
  }
}
