import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { ChapterItem } from './ChapterItem';
import { TheoryShortcuts } from './TheoryShortcuts';
import { type Reading, useChapterCounts, useReadingQuery } from '../../hooks/readingProgress';
import { groupChapters } from '../../models/chapters';
import { countCompleted } from '../../models/readingProgress';
import {
  EmptyState,
  IconButton,
  ListCard,
  QueryBoundary,
  Screen,
  ScrollContent,
  Section,
  Skeleton,
  SkeletonBlock,
  SkeletonList,
  TabHeader,
} from '../ui';

interface ChapterListProps {
  selectedChapterId?: string;
  onOpenChapter: (chapterId: string) => void;
}

const ChapterGroups = memo(function ChapterGroups({
  reading: { chapters, progress },
  selectedChapterId,
  onOpenChapter,
}: ChapterListProps & { reading: Reading }) {
  const { t } = useTranslation();

  if (chapters.length === 0) {
    return (
      <EmptyState icon="book" title={t('theory.empty.title')} message={t('theory.empty.message')} />
    );
  }
  return groupChapters(chapters).map(([subjectArea, areaChapters]) => (
    <Section
      key={subjectArea}
      title={t(`common.subjectAreas.${subjectArea}`)}
      detail={t('theory.readCount', {
        read: countCompleted(progress, areaChapters),
        total: areaChapters.length,
      })}
    >
      <ListCard>
        {areaChapters.map((chapter) => (
          <ChapterItem
            key={chapter.id}
            chapter={chapter}
            progress={progress}
            isSelected={chapter.id === selectedChapterId}
            onPress={() => onOpenChapter(chapter.id)}
          />
        ))}
      </ListCard>
    </Section>
  ));
});

export function ChapterListPane(listProps: ChapterListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readingQuery = useReadingQuery();
  // Opening a chapter changes the progress. The reader's first frame must not wait for this list.
  const deferredReading = useDeferredValue(readingQuery.data);
  const { readCount: read, totalCount: total } = useChapterCounts();

  return (
    <Screen
      hidesRetryBanner
      header={
        <TabHeader
          overline={total > 0 ? t('theory.chapterCount', { read, total }) : undefined}
          title={t('common.tabs.Theory')}
        >
          <IconButton
            icon="search"
            label={t('theory.search.title')}
            onPress={() => navigation.navigate('CourseSearch')}
          />
          <IconButton
            icon="cloud-download-outline"
            label={t('theory.downloads')}
            onPress={() => navigation.navigate('Downloads')}
          />
        </TabHeader>
      }
    >
      <QueryBoundary
        query={{ ...readingQuery, data: deferredReading }}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={72} />
            <SkeletonBlock width="40%" height={16} />
            <SkeletonList rowCount={8} />
          </Skeleton>
        }
      >
        {(reading) => (
          <ScrollContent onRefresh={readingQuery.refetch}>
            <TheoryShortcuts />
            <ChapterGroups reading={reading} {...listProps} />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
