import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';

import { useChat } from '../context/ChatContext';
import type { MessageRead } from '../services/api/generated';
import type { PendingMessage } from '../services/chat/ChatOutbox';
import { getMessagesOptions, loadOlderMessages } from '../services/chat/messageCache';
import type { PickedPhoto } from '../services/device';

export function useMessages(conversationId: string) {
  return useQuery(getMessagesOptions(conversationId));
}

/** Its variable is the oldest loaded message. */
export function useLoadOlderMessages() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (oldestMessage: MessageRead) => loadOlderMessages(queryClient, oldestMessage),
    meta: { isErrorHandled: true },
  });
}

/** The conversation's messages in the outbox, except those among `storedMessages`. */
export function usePendingMessages(
  conversationId: string,
  storedMessages: MessageRead[],
): PendingMessage[] {
  const { messages } = useChat().outbox;
  const messageByClientId = useSyncExternalStore(messages.changes.subscribe, () => messages.values);
  const storedClientIds = new Set(storedMessages.map(({ clientId }) => clientId));

  return Object.values(messageByClientId).filter(
    (message) =>
      message.conversationId === conversationId && !storedClientIds.has(message.clientId),
  );
}

interface MessageDraft {
  text: string;
  photo: PickedPhoto | null;
  setText: (text: string) => void;
  setPhoto: (photo: PickedPhoto | null) => void;
  /** Moves the draft to the outbox. */
  sendDraft: () => void;
}

export function useMessageDraft(conversationId: string): MessageDraft {
  const { outbox, draftTexts, draftPhotos } = useChat();
  const [photo, setShownPhoto] = useState(draftPhotos.get(conversationId) ?? null);
  const text = useSyncExternalStore(
    draftTexts.changes.subscribe,
    () => draftTexts.values[conversationId] ?? '',
  );

  function setPhoto(nextPhoto: PickedPhoto | null): void {
    draftPhotos.set(conversationId, nextPhoto);
    setShownPhoto(nextPhoto);
  }

  function sendDraft(): void {
    void outbox.sendMessage({ conversationId, text: text.trim(), photo });
    draftTexts.removeValue(conversationId);
    setPhoto(null);
  }

  return {
    text,
    photo,
    setText: (nextText) => draftTexts.setValue(conversationId, nextText),
    setPhoto,
    sendDraft,
  };
}

/** Takes a failed message out of the outbox and puts its text in front of the draft. */
export function useReturnToDraft(): (message: PendingMessage) => void {
  const { outbox, draftTexts } = useChat();
  return ({ conversationId, clientId, text }) => {
    const draftText = draftTexts.values[conversationId];
    draftTexts.setValue(conversationId, [text, draftText].filter(Boolean).join('\n'));
    outbox.discardMessage(clientId);
  };
}
