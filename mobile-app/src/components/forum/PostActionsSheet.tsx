import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportForm } from './ReportForm';
import type { Post } from '../../models/forum';
import { BlockConfirmation } from '../blocking/BlockConfirmation';
import { DividedItems, IconTile, ListItem, Sheet } from '../ui';

const TITLE_KEY_BY_STEP = {
  menu: 'forum.actions.title',
  report: 'forum.report.action',
  block: 'blocking.confirmTitle',
} as const;

interface PostActionsSheetProps {
  post: Post;
  onBlocked: () => void;
  onClose: () => void;
}

/** Reports another user's post, or blocks its author. */
export function PostActionsSheet({ post, onBlocked, onClose }: PostActionsSheetProps) {
  const { t } = useTranslation();
  const { authorId, authorUsername } = post;
  const author = authorId && authorUsername ? { id: authorId, username: authorUsername } : null;
  const [step, setStep] = useState<keyof typeof TITLE_KEY_BY_STEP>(author ? 'menu' : 'report');

  return (
    <Sheet isOpen title={t(TITLE_KEY_BY_STEP[step])} onClose={onClose}>
      {step === 'menu' && (
        <View>
          <DividedItems>
            <ListItem
              title={t('forum.report.action')}
              subtitle={t('forum.report.hint')}
              leading={<IconTile icon="flag" tone="warning" />}
              onPress={() => setStep('report')}
            />
            <ListItem
              title={t('blocking.block', { name: authorUsername })}
              subtitle={t('blocking.hint')}
              leading={<IconTile icon="ban" tone="danger" />}
              onPress={() => setStep('block')}
            />
          </DividedItems>
        </View>
      )}
      {step === 'report' && <ReportForm postId={post.id} onReported={onClose} />}
      {step === 'block' && author && (
        <BlockConfirmation user={author} onBlocked={onBlocked} onCancel={onClose} />
      )}
    </Sheet>
  );
}
