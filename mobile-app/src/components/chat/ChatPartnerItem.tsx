import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import type { ChatPartner } from '../../models/chat';
import { getStockholmDate, getStockholmTime } from '../../models/time';
import type { ConversationRead } from '../../services/api/generated';
import { Avatar, Column, CountBadge, ListItem, Tag, Text } from '../ui';

export interface PartnerSelection {
  selectedPartnerId: string | null;
  onSelectPartner: (partnerId: string) => void;
}

export function ChatPartnerItem({
  partner: { id, displayName, conversation },
  selectedPartnerId,
  onSelectPartner,
}: PartnerSelection & { partner: ChatPartner }) {
  const { t } = useTranslation();
  const isSelected = id === selectedPartnerId;

  return (
    <ListItem
      title={displayName}
      isSelected={isSelected}
      subtitle={conversation ? undefined : t('chat.writeMessage')}
      leading={<Avatar name={displayName} size={44} tone={isSelected ? 'accent' : 'neutral'} />}
      trailing={conversation && <ConversationStatus conversation={conversation} />}
      onPress={() => onSelectPartner(id)}
    >
      {conversation && <LastMessage conversation={conversation} />}
    </ListItem>
  );
}

function LastMessage({ conversation }: { conversation: ConversationRead }) {
  const { t } = useTranslation();
  const isOwn = useAccount().id === conversation.lastSenderId;
  const text = conversation.lastText || t('chat.photo');

  return (
    <Text
      variant="caption"
      color={conversation.unreadCount > 0 ? 'primary' : 'tertiary'}
      numberOfLines={2}
    >
      {isOwn ? t('chat.ownPreview', { text }) : text}
    </Text>
  );
}

function ConversationStatus({ conversation }: { conversation: ConversationRead }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const today = useToday();
  const { lastActivityAt, unreadCount, isReadOnly } = conversation;
  const date = getStockholmDate(lastActivityAt);

  return (
    <Column align="flex-end" gap="xs">
      <Text
        variant="caption"
        color={unreadCount > 0 ? 'accent' : 'tertiary'}
        maxFontSizeMultiplier={1.3}
      >
        {date === today ? getStockholmTime(lastActivityAt) : formatRelativeDate(date, today)}
      </Text>
      {unreadCount > 0 && (
        <Column accessible role="img" aria-label={t('chat.unreadCount', { count: unreadCount })}>
          <CountBadge count={unreadCount} />
        </Column>
      )}
      {isReadOnly && <Tag label={t('chat.readOnly.tag')} />}
    </Column>
  );
}
