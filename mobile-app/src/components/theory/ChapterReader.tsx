import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ChapterCompleted } from './ChapterCompleted';
import { ContentsSheet } from './ContentsSheet';
import { ReaderFooter } from './ReaderFooter';
import { RemovedContent } from './RemovedContent';
import { SectionView } from './SectionView';
import { type Reading, useReadingActions } from '../../hooks/readingProgress';
import { useChapterNarration } from '../../hooks/useChapterNarration';
import { useDisclosure } from '../../hooks/useDisclosure';
import { clampSectionIndex, splitIntoSections } from '../../models/chapters';
import { getSectionIndex } from '../../models/readingProgress';
import type { ChapterRead } from '../../services/api/generated';
import { playSuccessHaptic } from '../../services/haptics';

interface ChapterReaderProps {
  chapter: ChapterRead;
  reading: Reading;
  /** Defaults to the section at which the student left the chapter. */
  initialSectionIndex?: number;
  onOpenChapter: (chapterId: string) => void;
}

/** Shows an open chapter one section at a time. */
export function ChapterReader({
  chapter,
  reading,
  initialSectionIndex,
  onOpenChapter,
}: ChapterReaderProps) {
  const { savePosition, completeChapter } = useReadingActions();
  const contentsSheet = useDisclosure();
  const sections = useMemo(() => splitIntoSections(chapter), [chapter]);
  const [isFinished, setIsFinished] = useState(false);
  const [requestedIndex, setRequestedIndex] = useState(
    initialSectionIndex ?? getSectionIndex(reading.progress, chapter) ?? 0,
  );
  const sectionIndex = clampSectionIndex(chapter, requestedIndex);
  const section = sections[sectionIndex];
  const isLastSection = sectionIndex === sections.length - 1;

  const handlePositionChange = useEffectEvent(savePosition);
  useEffect(() => {
    void handlePositionChange({ chapterId: chapter.id, sectionIndex });
  }, [chapter.id, sectionIndex]);

  function finishChapter(): void {
    playSuccessHaptic();
    setIsFinished(true);
    void completeChapter(chapter.id);
  }

  const narration = useChapterNarration({
    sections,
    sectionIndex,
    onSectionChange: setRequestedIndex,
    onFinish: finishChapter,
  });

  function showSection(index: number): void {
    narration.pause();
    setIsFinished(false);
    setRequestedIndex(index);
    AccessibilityInfo.announceForAccessibility(sections[index]?.title ?? '');
  }

  if (!section) {
    return <RemovedContent />;
  }
  if (isFinished) {
    return (
      <ChapterCompleted
        chapter={chapter}
        reading={reading}
        onOpenChapter={onOpenChapter}
        onReadAgain={() => showSection(0)}
      />
    );
  }
  return (
    <>
      <SectionView
        key={sectionIndex}
        section={section}
        sectionIndex={sectionIndex}
        sectionCount={sections.length}
        activePassage={narration.activePassage}
      />
      <ReaderFooter
        narration={narration}
        isFirstSection={sectionIndex === 0}
        isLastSection={isLastSection}
        onPressContents={contentsSheet.open}
        onPressPrevious={() => showSection(sectionIndex - 1)}
        onPressNext={isLastSection ? finishChapter : () => showSection(sectionIndex + 1)}
      />
      <ContentsSheet
        isOpen={contentsSheet.isOpen}
        onClose={contentsSheet.close}
        sections={sections}
        sectionIndex={sectionIndex}
        onSelect={showSection}
      />
    </>
  );
}
