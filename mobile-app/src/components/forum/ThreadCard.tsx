import { useTranslation } from 'react-i18next';

import { PostByline } from './PostByline';
import type { ThreadRead } from '../../services/api/generated';
import { spacing, type TextColor } from '../../theme';
import { Card, Column, Icon, type IconName, Row, Tag, Text } from '../ui';

interface ThreadCardProps {
  thread: ThreadRead;
  isSelected: boolean;
  onPress: () => void;
}

export function ThreadCard({ thread, isSelected, onPress }: ThreadCardProps) {
  const { t } = useTranslation();
  const { replyCount } = thread;

  return (
    <Card tone={isSelected ? 'accent' : undefined} onPress={onPress}>
      <PostByline post={thread}>
        {thread.hidden && <Tag tone="warning" label={t('forum.hidden.tag')} />}
      </PostByline>
      <Column gap="xs">
        <Text variant="heading" numberOfLines={2}>
          {thread.title}
        </Text>
        <Text color="secondary" numberOfLines={2}>
          {thread.body}
        </Text>
      </Column>
      <Row wrap style={{ columnGap: spacing.lg }}>
        <ThreadAttribute
          icon="chatbubble-outline"
          label={
            replyCount > 0 ? t('forum.replyCount', { count: replyCount }) : t('forum.noReplies')
          }
        />
        {thread.photoRef !== null && (
          <ThreadAttribute icon="image-outline" label={t('forum.photo')} />
        )}
        {thread.hasInstructorReply && (
          <ThreadAttribute icon="school" color="info" label={t('forum.instructorReplied')} />
        )}
      </Row>
    </Card>
  );
}

interface ThreadAttributeProps {
  icon: IconName;
  label: string;
  color?: TextColor;
}

function ThreadAttribute({ icon, label, color = 'tertiary' }: ThreadAttributeProps) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Row>
  );
}
