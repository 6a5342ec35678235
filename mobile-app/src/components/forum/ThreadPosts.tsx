import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PostCard } from './PostCard';
import { PostsSkeleton } from './PostsSkeleton';
import { ReplyComposer } from './ReplyComposer';
import { useReplies } from '../../hooks/forum';
import type { Post } from '../../models/forum';
import type { ReplyRead, ThreadRead } from '../../services/api/generated';
import { Notice, QueryBoundary, Section, VirtualList } from '../ui';

interface ThreadPostsProps {
  thread: ThreadRead;
  onOpenActions: (post: Post) => void;
  onRefresh: () => Promise<unknown>;
}

export function ThreadPosts({ thread, onOpenActions, onRefresh }: ThreadPostsProps) {
  const { t } = useTranslation();
  const repliesQuery = useReplies(thread.id);
  const listRef = useRef<FlashListRef<ReplyRead>>(null);
  const [sentReplyId, setSentReplyId] = useState<string | null>(null);
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = repliesQuery;
  const loadedSentReplyId = data?.find((reply) => reply.id === sentReplyId)?.id;

  // A sent reply is last in the thread, so all pages must load before the list can scroll to it.
  useEffect(() => {
    if (sentReplyId && hasNextPage && !isFetching && !isError) {
      void fetchNextPage();
    }
  }, [sentReplyId, data, hasNextPage, isFetching, isError, fetchNextPage]);

  useEffect(() => {
    if (loadedSentReplyId) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [loadedSentReplyId]);

  function renderPost(post: Post) {
    return <PostCard post={post} onOpenActions={() => onOpenActions(post)} />;
  }

  return (
    <>
      <QueryBoundary query={repliesQuery} skeleton={<PostsSkeleton />}>
        {(replies) => (
          <VirtualList
            ref={listRef}
            layout="cards"
            items={replies}
            getKey={(reply) => reply.id}
            renderItem={renderPost}
            header={
              <>
                {renderPost(thread)}
                {thread.replyCount > 0 && (
                  <Section title={t('forum.replyCount', { count: thread.replyCount })} />
                )}
                {replies.length === 0 && !thread.hidden && (
                  <Notice
                    tone="neutral"
                    icon="chatbubbles-outline"
                    title={t('forum.noReplies')}
                    message={t('forum.thread.firstReply')}
                  />
                )}
              </>
            }
            onRefresh={() => Promise.all([onRefresh(), repliesQuery.refetch()])}
            pagination={repliesQuery}
          />
        )}
      </QueryBoundary>
      {!thread.hidden && <ReplyComposer threadId={thread.id} onSent={setSentReplyId} />}
    </>
  );
}
