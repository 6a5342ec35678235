import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ConversationFooter } from './ConversationFooter';
import { MessageList } from './MessageList';
import { MessageListSkeleton } from './MessageListSkeleton';
import { useConversation } from '../../hooks/chat';
import { useMessages, usePendingMessages } from '../../hooks/messages';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useChatConnection } from '../../hooks/useChatConnection';
import { useConversationReading } from '../../hooks/useConversationReading';
import type { ConversationTarget } from '../../models/chat';
import { getErrorReason } from '../../services/api/errors';
import type { ConversationRead } from '../../services/api/generated';
import {
  Avatar,
  EmptyState,
  QueryBoundary,
  RetryBanner,
  Screen,
  ScrollContent,
  StackHeader,
  useIsDetailPane,
} from '../ui';

export function ConversationView({ target }: { target: ConversationTarget }) {
  const { t } = useTranslation();
  const conversationQuery = useConversation(target);
  const partnerName = conversationQuery.data?.partnerName;

  return (
    <Screen
      hidesRetryBanner
      header={
        <StackHeader title={partnerName ?? t('chat.title')}>
          {partnerName ? <Avatar name={partnerName} size={44} tone="accent" /> : null}
        </StackHeader>
      }
    >
      <ChatRetryBanner />
      {getErrorReason(conversationQuery.error) === 'not_found' ? (
        <ScrollContent>
          <EmptyState
            tone="neutral"
            icon="chatbubbles"
            title={t('chat.unavailable.title')}
            message={t('chat.unavailable.message')}
          />
        </ScrollContent>
      ) : (
        <QueryBoundary query={conversationQuery} skeleton={<MessageListSkeleton />}>
          {(conversation) => <ConversationBody key={conversation.id} conversation={conversation} />}
        </QueryBoundary>
      )}
    </Screen>
  );
}

function ChatRetryBanner() {
  const { isOnline, isConnected, retryConnection } = useChatConnection();
  const isShownAboveList = useIsDetailPane() && !isOnline;

  return isConnected || isShownAboveList ? null : <RetryBanner onRetry={retryConnection} />;
}

function ConversationBody({ conversation }: { conversation: ConversationRead }) {
  const bottomInset = useBottomInset();
  const messagesQuery = useMessages(conversation.id);
  const pendingMessages = usePendingMessages(conversation.id, messagesQuery.data ?? []);
  useConversationReading(conversation.id, messagesQuery.data ?? []);

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      // The open keyboard covers the footer's safe area padding.
      keyboardVerticalOffset={-bottomInset}
      style={styles.body}
    >
      <QueryBoundary query={messagesQuery} skeleton={<MessageListSkeleton />}>
        {(messages) => (
          <MessageList
            messages={messages}
            pendingMessages={pendingMessages}
            partnerName={conversation.partnerName}
          />
        )}
      </QueryBoundary>
      <ConversationFooter conversation={conversation} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
