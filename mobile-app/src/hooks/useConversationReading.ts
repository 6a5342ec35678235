import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useChatConnection } from './useChatConnection';
import { getGaplessSequence } from '../models/chat';
import type { MessageRead } from '../services/api/generated';
import {
  listConversationsQueryKey,
  markConversationReadMutation,
} from '../services/api/generated/@tanstack/react-query.gen';
import { muteNotificationSubject } from '../services/notifications';

function subscribeToAppFocus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

function useIsScreenVisible(): boolean {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  return isScreenFocused && isAppFocused;
}

/** While the conversation is visible, marks `messages` as read and mutes its notifications. */
export function useConversationReading(conversationId: string, messages: MessageRead[]): void {
  const queryClient = useQueryClient();
  const isVisible = useIsScreenVisible();
  const { isConnected } = useChatConnection();
  const sequence = getGaplessSequence(messages);
  const { mutate: markRead } = useMutation({
    ...markConversationReadMutation(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: listConversationsQueryKey() }),
    meta: { isErrorHandled: true, invalidates: ['notifications'] },
  });

  useEffect(
    () => (isVisible ? muteNotificationSubject(conversationId) : undefined),
    [conversationId, isVisible],
  );

  useEffect(() => {
    if (isVisible && isConnected && sequence > 0) {
      markRead({ path: { conversation_id: conversationId }, body: { sequence } });
    }
  }, [conversationId, sequence, isVisible, isConnected, markRead]);
}
