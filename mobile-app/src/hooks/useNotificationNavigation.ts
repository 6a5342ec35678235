import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAuthSession } from '../context/AuthContext';
import { useDeviceServices } from '../context/DeviceServicesContext';
import type { NotificationSubject } from '../models/notifications';

export function useOpenNotificationSubject(): (subject: NotificationSubject) => void {
  const navigation = useNavigation();
  const { role } = useAuthSession();

  return ({ kind, subjectId }) => {
    switch (kind) {
      case 'link_requested':
        return navigation.navigate('SchoolLinks');
      case 'link_approved':
      case 'slot_opened':
        return navigation.navigate('LessonBooking');
      case 'link_rejected':
      case 'link_ended':
        return navigation.navigate('SchoolPick');
      case 'chat_message':
        return navigation.navigate('Conversation', { conversationId: subjectId });
      case 'lesson_booked':
      case 'lesson_cancelled':
      case 'lesson_moved':
      case 'lesson_feedback':
        return navigation.navigate(role === 'student' ? 'LessonDetail' : 'SlotDetail', {
          slotId: subjectId,
        });
      case 'forum_reply':
      case 'post_hidden':
      case 'post_restored':
        return navigation.navigate('Thread', { threadId: subjectId });
      case 'post_removed':
      case 'forum_suspended':
      case 'forum_reinstated':
        return navigation.navigate('Inbox');
      case 'battle_invitation':
      case 'battle_accepted':
      case 'battle_declined':
      case 'battle_finished':
      case 'battle_expired':
        return navigation.navigate('Battle', { battleId: subjectId });
    }
  };
}

/** Opens the subject of a system notification that the user taps. */
export function useNotificationTaps(): void {
  const { localNotifications } = useDeviceServices();
  const openSubject = useEffectEvent(useOpenNotificationSubject());

  useEffect(
    () => localNotifications.subscribeToTaps((subject) => openSubject(subject)),
    [localNotifications],
  );
}
