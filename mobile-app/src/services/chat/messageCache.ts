import { type QueryClient, queryOptions } from '@tanstack/react-query';

import { getGaplessSequence, hasGap, mergeMessages } from '../../models/chat';
import { listMessages, type MessageRead } from '../api/generated';
import { listMessagesQueryKey } from '../api/generated/@tanstack/react-query.gen';

/** Fetches the latest page if `known` is undefined, and otherwise all after its first gap. */
async function fetchMissingMessages(
  conversationId: string,
  known: MessageRead[] | undefined,
): Promise<MessageRead[]> {
  const path = { conversation_id: conversationId };
  if (!known) {
    return (await listMessages({ path })).data.items;
  }
  const since = getGaplessSequence(known);
  const { data: page } = await listMessages({ path, query: { since } });
  if (page.nextCursor === null) {
    return page.items;
  }
  const remaining = await fetchMissingMessages(conversationId, mergeMessages(known, page.items));
  return [...page.items, ...remaining];
}

/** The loaded messages of a conversation, oldest first. A refetch only adds to them. */
export function getMessagesOptions(conversationId: string) {
  return queryOptions({
    queryKey: listMessagesQueryKey({ path: { conversation_id: conversationId } }),
    queryFn: async ({ client, queryKey }): Promise<MessageRead[]> => {
      const fetched = await fetchMissingMessages(conversationId, client.getQueryData(queryKey));
      // The cache is read again, because the socket may have added to it during the request.
      return mergeMessages(client.getQueryData(queryKey) ?? [], fetched);
    },
  });
}

function addMessages(
  queryClient: QueryClient,
  conversationId: string,
  messages: MessageRead[],
): MessageRead[] {
  const { queryKey } = getMessagesOptions(conversationId);
  const merged = mergeMessages(queryClient.getQueryData(queryKey) ?? [], messages);
  // Only a fetch proves that no message is missing, so the query stays stale.
  queryClient.setQueryData(queryKey, merged, { updatedAt: 0 });
  return merged;
}

/** Adds a message from the socket to its conversation, if that has been opened, and fills any gap. */
export async function addLiveMessage(
  queryClient: QueryClient,
  message: MessageRead,
): Promise<void> {
  const { queryKey } = getMessagesOptions(message.conversationId);
  if (!queryClient.getQueryState(queryKey)) {
    return;
  }
  if (hasGap(addMessages(queryClient, message.conversationId, [message]))) {
    await queryClient.refetchQueries({ queryKey });
  }
}

export async function loadOlderMessages(
  queryClient: QueryClient,
  { conversationId, sequence }: MessageRead,
): Promise<void> {
  const { data: page } = await listMessages({
    path: { conversation_id: conversationId },
    query: { before: sequence },
  });
  addMessages(queryClient, conversationId, page.items);
}
