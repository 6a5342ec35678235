import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChapterListPane } from '../../../components/theory/ChapterListPane';
import { ChapterPane } from '../../../components/theory/ChapterPane';
import { NoSelectionState, SplitView } from '../../../components/ui';
import { useReadingQuery } from '../../../hooks/readingProgress';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { findChapterToContinue } from '../../../models/readingProgress';

function TabletTheoryScreen() {
  const { t } = useTranslation();
  const reading = useReadingQuery().data;
  const [chapterId, setChapterId] = useState<string>();

  // The default is kept in state, so that finishing the chapter does not replace it.
  if (reading && !reading.chapters.some(({ id }) => id === chapterId)) {
    const { progress, chapters } = reading;
    const defaultChapter = findChapterToContinue(progress, chapters) ?? chapters[0];
    if (defaultChapter) {
      setChapterId(defaultChapter.id);
    }
  }

  return (
    <SplitView
      list={<ChapterListPane selectedChapterId={chapterId} onOpenChapter={setChapterId} />}
      detail={
        chapterId ? (
          <ChapterPane chapterId={chapterId} onOpenChapter={setChapterId} />
        ) : (
          <NoSelectionState
            icon="book-outline"
            title={t('theory.noSelection.title')}
            message={t('theory.noSelection.message')}
          />
        )
      }
    />
  );
}

export function TheoryScreen() {
  const navigation = useNavigation();

  if (useIsTablet()) {
    return <TabletTheoryScreen />;
  }
  return (
    <ChapterListPane onOpenChapter={(chapterId) => navigation.navigate('Chapter', { chapterId })} />
  );
}
