import { useTranslation } from 'react-i18next';

import { useDeletePost } from '../../hooks/forum';
import { isThread, type Post } from '../../models/forum';
import { showBanner } from '../../services/banners';
import { ConfirmationSheet } from '../ui';

interface DeletePostSheetProps {
  post: Post;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeletePostSheet({ post, onDeleted, onClose }: DeletePostSheetProps) {
  const { t } = useTranslation();
  const deletePost = useDeletePost();
  const kind = isThread(post) ? 'thread' : 'reply';

  function handleSuccess(): void {
    onDeleted();
    showBanner('success', t('forum.delete.done'));
  }

  return (
    <ConfirmationSheet
      isOpen
      isDestructive
      title={t(`forum.delete.${kind}Title`)}
      message={t(`forum.delete.${kind}Message`)}
      confirmLabel={t('common.delete')}
      isPending={deletePost.isPending}
      onConfirm={() =>
        deletePost.mutate({ path: { post_id: post.id } }, { onSuccess: handleSuccess })
      }
      onClose={onClose}
    />
  );
}
