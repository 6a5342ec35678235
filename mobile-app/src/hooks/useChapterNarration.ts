import { useMemo, useState } from 'react';

import { useNarration } from './useNarration';
import { useSettings } from '../context/SettingsContext';
import { type ChapterPassage, listChapterPassages } from '../models/chapterPassages';
import type { ChapterSection } from '../models/chapters';

interface ChapterNarrationOptions {
  sections: readonly ChapterSection[];
  sectionIndex: number;
  onSectionChange: (sectionIndex: number) => void;
  onFinish: () => void;
}

export interface ChapterNarration {
  /** Undefined while nothing is being read. */
  activePassage: ChapterPassage | undefined;
  sectionPassages: ChapterPassage[];
  /** Resumes a paused paragraph of the current section, otherwise reads from the section's start. */
  play: () => void;
  pause: () => void;
  changeSpeed: (speed: number) => void;
}

/** Reads on to the end of the chapter, and reports each section that it reaches. */
export function useChapterNarration({
  sections,
  sectionIndex,
  onSectionChange,
  onFinish,
}: ChapterNarrationOptions): ChapterNarration {
  const { updateSettings } = useSettings();
  const narration = useNarration();
  const passages = useMemo(() => listChapterPassages(sections), [sections]);
  const [passageIndex, setPassageIndex] = useState(0);
  const passage = passages[passageIndex];

  function playChapter(speed?: number): void {
    const startIndex =
      passage?.sectionIndex === sectionIndex
        ? passageIndex
        : passages.findIndex((candidate) => candidate.sectionIndex >= sectionIndex);

    void narration.play(passages.slice(startIndex), {
      speed,
      onFinish() {
        setPassageIndex(0);
        onFinish();
      },
      onPassageStart(startedPassage) {
        setPassageIndex(passages.indexOf(startedPassage));
        onSectionChange(startedPassage.sectionIndex);
      },
    });
  }

  return {
    activePassage: narration.isPlaying ? passage : undefined,
    sectionPassages: passages.filter((candidate) => candidate.sectionIndex === sectionIndex),
    play: () => playChapter(),
    pause: narration.stop,
    changeSpeed(audioSpeed) {
      updateSettings({ audioSpeed });
      playChapter(audioSpeed);
    },
  };
}
