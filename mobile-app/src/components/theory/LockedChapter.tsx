import { useTranslation } from 'react-i18next';

import { ChapterIllustration } from './ChapterIllustration';
import type { ChapterRead } from '../../services/api/generated';
import { UnlockActions } from '../account/UnlockActions';
import { EmptyState, Footer, ScrollContent } from '../ui';

export function LockedChapter({ chapter }: { chapter: ChapterRead }) {
  const { t } = useTranslation();
  return (
    <>
      <ScrollContent>
        <EmptyState
          icon="lock-closed"
          illustration={
            <ChapterIllustration
              iconRef={chapter.iconRef}
              badgeIcon="lock-closed"
              badgeTone="accent"
            />
          }
          title={t('access.unlockTitle')}
          message={t('access.unlockMessage')}
        />
      </ScrollContent>
      <Footer>
        <UnlockActions />
      </Footer>
    </>
  );
}
