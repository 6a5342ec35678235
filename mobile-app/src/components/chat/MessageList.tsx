import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { PendingMessageItem } from './PendingMessageItem';
import { StoredMessageItem } from './StoredMessageItem';
import { useLoadOlderMessages } from '../../hooks/messages';
import { getFirstName } from '../../models/names';
import type { MessageRead } from '../../services/api/generated';
import type { PendingMessage } from '../../services/chat/ChatOutbox';
import { spacing } from '../../theme';
import { Button, contentStyles, EmptyState, ScrollContent } from '../ui';

/** A new message scrolls into view only if the user is within this distance of the newest one. */
const AUTOSCROLL_THRESHOLD = 120;

interface MessageListProps {
  messages: MessageRead[];
  pendingMessages: PendingMessage[];
  partnerName: string;
}

export function MessageList({ messages, pendingMessages, partnerName }: MessageListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlatList>(null);
  const loadOlderMessages = useLoadOlderMessages();
  const newestFirst = [...messages, ...pendingMessages].reverse();
  const [oldestMessage] = messages;
  const hasOlderMessages = oldestMessage !== undefined && oldestMessage.sequence > 1;
  const lastSentClientId = pendingMessages.at(-1)?.clientId;

  useEffect(() => {
    if (lastSentClientId) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [lastSentClientId]);

  function loadOlderPage(): void {
    if (hasOlderMessages && !loadOlderMessages.isPending) {
      loadOlderMessages.mutate(oldestMessage);
    }
  }

  function getPreviousInstant(index: number): string | undefined {
    const previousMessage = newestFirst[index + 1];
    return previousMessage && 'at' in previousMessage ? previousMessage.at : undefined;
  }

  if (newestFirst.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="chatbubbles"
          title={t('chat.noMessages.title')}
          message={t('chat.noMessages.message', { name: getFirstName(partnerName) })}
        />
      </ScrollContent>
    );
  }
  // FlashList 2.0 cannot be inverted, which is what keeps the newest message above the keyboard.
  return (
    <FlatList<MessageRead | PendingMessage>
      ref={listRef}
      inverted
      data={newestFirst}
      keyExtractor={(message) => ('id' in message ? message.id : message.clientId)}
      renderItem={({ item: message, index }) =>
        'id' in message ? (
          <StoredMessageItem
            message={message}
            previousInstant={getPreviousInstant(index)}
            partnerName={partnerName}
          />
        ) : (
          <PendingMessageItem message={message} />
        )
      }
      ListFooterComponent={
        hasOlderMessages ? (
          <Button
            variant="text"
            label={t(loadOlderMessages.isError ? 'common.retry' : 'chat.showOlder')}
            isPending={loadOlderMessages.isPending}
            onPress={loadOlderPage}
          />
        ) : null
      }
      onEndReached={loadOlderPage}
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
      }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyles.column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
