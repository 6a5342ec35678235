import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { cursorPagination, selectItems } from './pagination';
import {
  listNotificationsInfiniteOptions,
  markNotificationsReadMutation,
} from '../services/api/generated/@tanstack/react-query.gen';

function getNotificationsOptions() {
  return {
    ...listNotificationsInfiniteOptions(),
    ...cursorPagination,
    meta: { isPersisted: true },
  };
}

export function useNotifications() {
  return useInfiniteQuery({ ...getNotificationsOptions(), select: selectItems });
}

export function useUnreadNotificationCount(): number {
  const query = useInfiniteQuery({
    ...getNotificationsOptions(),
    select: ({ pages }) => pages[0]?.unreadCount,
  });
  return query.data ?? 0;
}

export function useMarkNotificationsRead({ isErrorHandled = false } = {}) {
  return useMutation({
    ...markNotificationsReadMutation(),
    meta: { isErrorHandled, invalidates: ['notifications'] },
  });
}
