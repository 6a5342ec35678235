import { useTranslation } from 'react-i18next';

import { ChapterIllustration } from './ChapterIllustration';
import { ChapterReader } from './ChapterReader';
import { LockedContent } from './LockedContent';
import { ReaderSkeleton } from './ReaderSkeleton';
import { RemovedContent } from './RemovedContent';
import { TextSizeButton } from './TextSizeButton';
import { type Reading, useReadingQuery } from '../../hooks/readingProgress';
import { QueryBoundary, Screen, StackHeader } from '../ui';

interface ChapterPaneProps {
  chapterId: string;
  initialSectionIndex?: number;
  onOpenChapter: (chapterId: string) => void;
}

/** A chapter in any state: a phone's pushed screen, or a tablet's detail pane. */
export function ChapterPane({ chapterId, ...readerProps }: ChapterPaneProps) {
  const { t } = useTranslation();
  const readingQuery = useReadingQuery();
  const chapter = readingQuery.data?.chapters.find(({ id }) => id === chapterId);

  function renderChapter(reading: Reading) {
    if (!chapter) {
      return <RemovedContent />;
    }
    if (chapter.isLocked) {
      return (
        <LockedContent
          illustration={
            <ChapterIllustration
              iconRef={chapter.iconRef}
              badgeIcon="lock-closed"
              badgeTone="accent"
            />
          }
        />
      );
    }
    return <ChapterReader key={chapter.id} chapter={chapter} reading={reading} {...readerProps} />;
  }

  return (
    <Screen
      hidesRetryBanner
      header={
        <StackHeader title={chapter?.title ?? t('common.tabs.Theory')}>
          {chapter && !chapter.isLocked && <TextSizeButton />}
        </StackHeader>
      }
    >
      <QueryBoundary query={readingQuery} skeleton={<ReaderSkeleton />}>
        {renderChapter}
      </QueryBoundary>
    </Screen>
  );
}
