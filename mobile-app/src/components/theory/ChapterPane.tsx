import { useTranslation } from 'react-i18next';

import { ChapterReader } from './ChapterReader';
import { LockedChapter } from './LockedChapter';
import { ReaderSkeleton } from './ReaderSkeleton';
import { RemovedContent } from './RemovedContent';
import { TextSizeButton } from './TextSizeButton';
import { useCourseQuery } from '../../context/CourseContext';
import { useValidGrant } from '../../hooks/grants';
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
  const courseQuery = useCourseQuery();
  const hasGrant = useValidGrant() !== undefined;
  const chapter = readingQuery.data?.chapters.find(({ id }) => id === chapterId);
  // After a code is redeemed, the chapter stays locked until the full bundle has arrived.
  const isAwaitingContent =
    chapter?.isLocked && hasGrant && (courseQuery.isFetching || courseQuery.error !== null);

  function renderChapter(reading: Reading) {
    if (!chapter) {
      return <RemovedContent />;
    }
    if (chapter.isLocked) {
      return <LockedChapter chapter={chapter} />;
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
      <QueryBoundary
        query={isAwaitingContent ? { ...courseQuery, data: undefined } : readingQuery}
        skeleton={<ReaderSkeleton />}
      >
        {renderChapter}
      </QueryBoundary>
    </Screen>
  );
}
