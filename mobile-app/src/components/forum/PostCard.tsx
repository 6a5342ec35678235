import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PostByline } from './PostByline';
import { useAccount } from '../../context/AccountContext';
import { useTheme } from '../../context/ThemeContext';
import { isThread, type Post } from '../../models/forum';
import type { ThreadRead } from '../../services/api/generated';
import { spacing } from '../../theme';
import { Photo } from '../photos/Photo';
import { Card, IconButton, Notice, Text } from '../ui';

/** A whole post: the one that opens a thread, or a reply. */
export function PostCard({ post, onOpenActions }: { post: Post; onOpenActions: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOwn = useAccount().id === post.authorId;
  const name = post.authorUsername ?? t('forum.deletedUser');

  return (
    <Card style={post.isByInstructor && { borderColor: colors.info.stroke }}>
      <PostByline post={post}>
        <View style={styles.action}>
          <IconButton
            variant="plain"
            icon={isOwn ? 'trash-outline' : 'flag-outline'}
            label={isOwn ? t('forum.delete.action') : t('forum.actions.open', { name })}
            onPress={onOpenActions}
          />
        </View>
      </PostByline>
      {post.hidden && <Notice tone="warning" icon="eye-off" message={t('forum.hidden.message')} />}
      {isThread(post) ? (
        <ThreadContent thread={post} authorName={name} />
      ) : (
        <Text selectable>{post.body}</Text>
      )}
    </Card>
  );
}

function ThreadContent({ thread, authorName }: { thread: ThreadRead; authorName: string }) {
  const { t } = useTranslation();

  return (
    <>
      <Text role="heading" variant="prompt">
        {thread.title}
      </Text>
      <Text selectable>{thread.body}</Text>
      {thread.photoRef !== null && (
        <Photo
          path={thread.photoRef}
          label={t('photos.from', { name: authorName })}
          style={styles.photo}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { marginRight: -spacing.md, marginVertical: -spacing.xs },
  photo: { maxWidth: 400 },
});
