import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';

import { useAuthSession } from './AuthContext';
import { createRequiredContext } from './createRequiredContext';
import { useDeviceServices } from './DeviceServicesContext';
import { useRealtimeClient } from './RealtimeContext';
import { listConversationsQueryKey } from '../services/api/generated/@tanstack/react-query.gen';
import { invalidateTags } from '../services/api/queryClient';
import { ChatOutbox } from '../services/chat/ChatOutbox';
import { addLiveMessage } from '../services/chat/messageCache';
import type { PickedPhoto } from '../services/device';
import type { ServerFrame } from '../services/realtime/frames';
import { getUserKey } from '../services/storage/storageKeys';
import { StoredRecord } from '../services/storage/StoredRecord';

/** Drafts are keyed by conversation id. */
interface Chat {
  outbox: ChatOutbox;
  draftTexts: StoredRecord<string>;
  draftPhotos: Map<string, PickedPhoto | null>;
}

const [ChatContext, useChat] = createRequiredContext<Chat>('ChatContext');

export { useChat };

function updateChatQueries(queryClient: QueryClient, frame: ServerFrame): void {
  if (frame.type === 'ack') {
    void addLiveMessage(queryClient, frame);
  } else if (frame.type === 'message') {
    void addLiveMessage(queryClient, frame);
    void queryClient.invalidateQueries({ queryKey: listConversationsQueryKey() });
  } else if (frame.type === 'error') {
    // A refusal can mean that the conversation has become read-only or has been deleted.
    void invalidateTags(queryClient, ['chat']);
  }
}

/** Holds what outlives a conversation's screen, and applies the socket's frames to the cache. */
export function ChatProvider({ children }: PropsWithChildren) {
  const { keyValueStorage } = useDeviceServices();
  const { userId } = useAuthSession();
  const queryClient = useQueryClient();
  const realtimeClient = useRealtimeClient();
  const [chat] = useState<Chat>(() => ({
    outbox: new ChatOutbox(realtimeClient, keyValueStorage, userId),
    draftTexts: new StoredRecord(keyValueStorage, getUserKey(userId, 'chat-drafts.v1')),
    draftPhotos: new Map(),
  }));

  useEffect(
    () => realtimeClient.frames.subscribe((frame) => updateChatQueries(queryClient, frame)),
    [realtimeClient, queryClient],
  );

  useEffect(() => chat.outbox.start(), [chat]);

  useEffect(() => {
    void chat.draftTexts.open();
    return () => chat.draftTexts.close();
  }, [chat]);

  return <ChatContext value={chat}>{children}</ChatContext>;
}
