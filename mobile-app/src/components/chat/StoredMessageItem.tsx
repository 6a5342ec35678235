import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MessageBubble } from './MessageBubble';
import { useAccount } from '../../context/AccountContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { getStockholmDate, getStockholmTime } from '../../models/time';
import type { MessageRead } from '../../services/api/generated';
import { spacing } from '../../theme';
import { Photo } from '../photos/Photo';
import { Column, Icon, Text } from '../ui';

interface StoredMessageItemProps {
  message: MessageRead;
  /** The time of the message above. The first message of a day has the date as a heading. */
  previousInstant: string | undefined;
  partnerName: string;
}

export const StoredMessageItem = memo(function StoredMessageItem({
  message: { from, text, photoPath, at },
  previousInstant,
  partnerName,
}: StoredMessageItemProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const isOwn = from === account.id;
  const name = isOwn ? account.displayName : partnerName;
  const date = getStockholmDate(at);
  const time = getStockholmTime(at);
  const isFirstOfDay = !previousInstant || getStockholmDate(previousInstant) !== date;

  return (
    <Column>
      {isFirstOfDay && <DayHeading date={date} />}
      <MessageBubble
        isOwn={isOwn}
        text={text}
        photo={photoPath && <Photo path={photoPath} label={t('photos.from', { name })} />}
      >
        <Text
          role="note"
          aria-label={t(isOwn ? 'chat.sentAt' : 'chat.receivedAt', { name, time })}
          variant="caption"
          color="tertiary"
        >
          {time}
        </Text>
        {isOwn && <Icon name="checkmark" size={14} color="tertiary" />}
      </MessageBubble>
    </Column>
  );
});

function DayHeading({ date }: { date: string }) {
  const { formatRelativeDate } = useFormatters();
  const today = useToday();

  return (
    <Text role="heading" variant="label" color="secondary" align="center" style={styles.dayHeading}>
      {formatRelativeDate(date, today)}
    </Text>
  );
}

const styles = StyleSheet.create({
  dayHeading: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
