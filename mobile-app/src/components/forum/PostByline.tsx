import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import type { Post } from '../../models/forum';
import { getStockholmDate, getStockholmTime } from '../../models/time';
import { Avatar, Column, Row, Tag, Text } from '../ui';

/** Who wrote `post` and when. `children` appear at the end of the row. */
export function PostByline({ post, children }: PropsWithChildren<{ post: Post }>) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const today = useToday();
  const studentTone = useAccount().id === post.authorId ? 'accent' : 'neutral';
  const name = post.authorUsername ?? t('forum.deletedUser');
  const date = formatRelativeDate(getStockholmDate(post.createdAt), today);

  return (
    <Row gap="md">
      <Avatar
        name={post.authorUsername ?? '?'}
        size={36}
        tone={post.isByInstructor ? 'info' : studentTone}
      />
      <Column fill>
        <Row wrap style={{ rowGap: 0 }}>
          <Text variant="bodyStrong" color={post.authorUsername ? 'primary' : 'tertiary'}>
            {name}
          </Text>
          {post.isByInstructor && <Tag tone="info" label={t('common.roles.instructor')} />}
        </Row>
        <Text variant="caption" color="tertiary">
          {date} {getStockholmTime(post.createdAt)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
