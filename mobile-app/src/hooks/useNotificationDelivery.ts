import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotifications } from './notifications';
import { useAccount } from '../context/AccountContext';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { useRealtimeClient } from '../context/RealtimeContext';
import { type ApiTag, invalidateTags } from '../services/api/queryClient';
import { deliverNotification, markDelivered } from '../services/notifications';

/** The data that another user's action can change. */
const SHARED_DATA_TAGS: ApiTag[] = [
  'account',
  'battles',
  'chat',
  'forum',
  'lessons',
  'membership',
  'notifications',
  'student_overview',
  'training',
];

/** Asks for permission to notify. Call it when the user starts something that others answer. */
export function useNotificationPermissionRequest(): () => void {
  const { t } = useTranslation();
  const { localNotifications } = useDeviceServices();
  return useCallback(
    () => void localNotifications.requestPermission(t('notifications.channelName')),
    [localNotifications, t],
  );
}

/** Raises a local notification for each one that the socket brings, and refreshes what it changed. */
export function useNotificationDelivery(): void {
  const deviceServices = useDeviceServices();
  const queryClient = useQueryClient();
  const realtimeClient = useRealtimeClient();
  const { id: userId, schoolId } = useAccount();
  const requestPermission = useNotificationPermissionRequest();
  const newestNotification = useNotifications().data?.[0];

  useEffect(() => void deviceServices.backgroundTask.register(), [deviceServices]);

  useEffect(() => {
    if (schoolId !== null) {
      requestPermission();
    }
  }, [schoolId, requestPermission]);

  useEffect(() => {
    if (newestNotification) {
      void markDelivered(deviceServices, userId, newestNotification);
    }
  }, [deviceServices, userId, newestNotification]);

  useEffect(
    () =>
      realtimeClient.frames.subscribe((frame) => {
        if (frame.type === 'notification') {
          void deliverNotification(deviceServices, userId, frame);
          // A chat message arrives in a frame of its own and changes no other data.
          void invalidateTags(
            queryClient,
            frame.kind === 'chat_message' ? ['notifications'] : SHARED_DATA_TAGS,
          );
        }
      }),
    [realtimeClient, deviceServices, queryClient, userId],
  );

  // Notifications that were sent while the socket was closed are not sent again.
  useEffect(
    () =>
      realtimeClient.connectionChanges.subscribe(
        (isConnected) => isConnected && invalidateTags(queryClient, SHARED_DATA_TAGS),
      ),
    [realtimeClient, queryClient],
  );
}
