import type { ConversationRead, MessageRead } from '../services/api/generated';

/** `partnerId` is a student or an instructor, with whom the conversation is created on first use. */
export type ConversationTarget = { conversationId: string } | { partnerId: string };

/** A row of the conversation list. `conversation` is absent until the first message. */
export interface ChatPartner {
  id: string;
  displayName: string;
  conversation?: ConversationRead;
}

/** Lists the partners with messages in the given order, then the remaining `contacts`. */
export function listChatPartners(
  conversations: ConversationRead[],
  contacts: ChatPartner[] = [],
): ChatPartner[] {
  const partners = conversations
    .filter(({ lastSenderId }) => lastSenderId !== null)
    .map((conversation) => ({
      id: conversation.partnerId,
      displayName: conversation.partnerName,
      conversation,
    }));
  const partnerIds = new Set(partners.map(({ id }) => id));
  return [...partners, ...contacts.filter(({ id }) => !partnerIds.has(id))];
}

/** Returns each message once, in the order of `sequence`. */
export function mergeMessages(known: MessageRead[], incoming: MessageRead[]): MessageRead[] {
  const messageBySequence = new Map(
    [...incoming, ...known].map((message) => [message.sequence, message]),
  );
  return [...messageBySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

/** The sequence number up to which the ordered `messages` have no gap; 0 without messages. */
export function getGaplessSequence(messages: MessageRead[]): number {
  const lastBeforeGap = messages.find(
    ({ sequence }, index) => messages[index + 1]?.sequence !== sequence + 1,
  );
  return lastBeforeGap?.sequence ?? 0;
}

export function hasGap(messages: MessageRead[]): boolean {
  return getGaplessSequence(messages) !== (messages.at(-1)?.sequence ?? 0);
}
