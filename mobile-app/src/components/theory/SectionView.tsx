import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { BlockView } from './BlockView';
import { NarrationHighlight, ScrollToViewContext } from './NarrationHighlight';
import { SourceNote } from './SourceNote';
import { useProgressiveItems } from '../../hooks/useProgressiveItems';
import type { ChapterPassage } from '../../models/chapterPassages';
import type { ChapterSection } from '../../models/chapters';
import { spacing } from '../../theme';
import { Heading, ScrollContent, SegmentedBar } from '../ui';

/** Keeps the end of the previous paragraph in view above the one being read. */
const SCROLL_MARGIN = 120;

interface SectionViewProps {
  section: ChapterSection;
  sectionIndex: number;
  sectionCount: number;
  activePassage: ChapterPassage | undefined;
}

export function SectionView({
  section: { title, blocks },
  sectionIndex,
  sectionCount,
  activePassage,
}: SectionViewProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const renderedBlocks = useProgressiveItems(blocks, 1);
  const sources = renderedBlocks.map((block) => (block.type === 'text' && block.source) || '');

  const scrollToView = useCallback(
    (view: View) => {
      if (contentRef.current) {
        view.measureLayout(contentRef.current, (_left, top) => {
          const y = Math.max(0, top - SCROLL_MARGIN);
          scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
        });
      }
    },
    [isMotionReduced],
  );

  return (
    <ScrollContent ref={scrollViewRef}>
      <SegmentedBar
        height={4}
        tones={Array.from({ length: sectionCount }, (_, index) =>
          index <= sectionIndex ? 'accent' : null,
        )}
      />
      <ScrollToViewContext value={scrollToView}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <NarrationHighlight
            isActive={activePassage?.blockIndex === 0 && activePassage.part === 'heading'}
          >
            <Heading
              overline={t('theory.reader.section', {
                number: sectionIndex + 1,
                total: sectionCount,
              })}
              title={title}
            />
          </NarrationHighlight>
          {renderedBlocks.map((block, index) => (
            <BlockView
              key={index}
              block={block}
              activePart={activePassage?.blockIndex === index ? activePassage.part : undefined}
            />
          ))}
          {renderedBlocks === blocks && <SourceNote source={sources.join(';')} />}
        </View>
      </ScrollToViewContext>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
