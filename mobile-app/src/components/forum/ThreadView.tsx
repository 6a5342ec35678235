import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletePostSheet } from './DeletePostSheet';
import { PostActionsSheet } from './PostActionsSheet';
import { PostsSkeleton } from './PostsSkeleton';
import { ThreadPosts } from './ThreadPosts';
import { useAccount } from '../../context/AccountContext';
import { useThread } from '../../hooks/forum';
import { isThread, type Post } from '../../models/forum';
import { getErrorReason } from '../../services/api/errors';
import { Button, Column, EmptyState, QueryBoundary, ScrollContent } from '../ui';

interface ThreadViewProps {
  threadId: string;
  /** Called when the user leaves a thread that they can no longer read. */
  onLeave: () => void;
}

/** The body of a phone's thread screen, and a tablet's detail pane. Key it by `threadId`. */
export function ThreadView({ threadId, onLeave }: ThreadViewProps) {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const threadQuery = useThread(threadId);
  const [selectedPost, setSelectedPost] = useState<Post | null>(null);

  function closeSheet(): void {
    setSelectedPost(null);
  }

  function leaveThread(): void {
    closeSheet();
    onLeave();
  }

  if (getErrorReason(threadQuery.error) === 'not_found') {
    return (
      <ScrollContent>
        <EmptyState
          tone="neutral"
          icon="eye-off"
          title={t('forum.thread.unavailableTitle')}
          message={t('forum.thread.unavailableMessage')}
        >
          <Button variant="secondary" label={t('common.close')} onPress={onLeave} />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <Column fill>
      <QueryBoundary query={threadQuery} skeleton={<PostsSkeleton />}>
        {(thread) => (
          <ThreadPosts
            thread={thread}
            onOpenActions={setSelectedPost}
            onRefresh={threadQuery.refetch}
          />
        )}
      </QueryBoundary>
      {selectedPost?.authorId === userId && (
        <DeletePostSheet
          post={selectedPost}
          onDeleted={isThread(selectedPost) ? leaveThread : closeSheet}
          onClose={closeSheet}
        />
      )}
      {selectedPost && selectedPost.authorId !== userId && (
        <PostActionsSheet
          post={selectedPost}
          onBlocked={
            selectedPost.authorId === threadQuery.data?.authorId ? leaveThread : closeSheet
          }
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}
