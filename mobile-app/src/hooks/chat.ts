import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { cursorPagination, selectItems } from './pagination';
import type { ConversationTarget } from '../models/chat';
import {
  type ConversationRead,
  getConversation,
  openConversation,
} from '../services/api/generated';
import { listConversationsInfiniteOptions } from '../services/api/generated/@tanstack/react-query.gen';

function getConversationsOptions() {
  return {
    ...listConversationsInfiniteOptions(),
    ...cursorPagination,
    meta: { isPersisted: true },
  };
}

export function useConversations() {
  return useInfiniteQuery({ ...getConversationsOptions(), select: selectItems });
}

export function useUnreadMessageCount(): number {
  const query = useInfiniteQuery({
    ...getConversationsOptions(),
    select: ({ pages }) => pages[0]?.unreadCount,
  });
  return query.data ?? 0;
}

async function fetchConversation(target: ConversationTarget): Promise<ConversationRead> {
  const response =
    'partnerId' in target
      ? await openConversation({ body: target })
      : await getConversation({ path: { conversation_id: target.conversationId } });
  return response.data;
}

/** Starts from the list's copy, so that the header and the draft show at once, also offline. */
export function useConversation(target: ConversationTarget) {
  const listedConversation = useConversations().data?.find(({ id, partnerId }) =>
    'partnerId' in target ? partnerId === target.partnerId : id === target.conversationId,
  );
  return useQuery({
    queryKey: [{ _id: 'conversation', tags: ['chat'], target }],
    queryFn: () => fetchConversation(target),
    initialData: listedConversation,
    initialDataUpdatedAt: 0,
  });
}
