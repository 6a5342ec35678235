import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ChapterIllustration } from './ChapterIllustration';
import { ChapterItem } from './ChapterItem';
import type { Reading } from '../../hooks/readingProgress';
import { countCompleted, findNextChapter } from '../../models/readingProgress';
import type { ChapterRead } from '../../services/api/generated';
import { Button, EmptyState, Footer, ListCard, ProgressBar, ScrollContent, Section } from '../ui';

interface ChapterCompletedProps {
  chapter: ChapterRead;
  reading: Reading;
  onOpenChapter: (chapterId: string) => void;
  onReadAgain: () => void;
}

export function ChapterCompleted({
  chapter,
  reading: { chapters, progress },
  onOpenChapter,
  onReadAgain,
}: ChapterCompletedProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readCount = countCompleted(progress, chapters);
  const nextChapter = findNextChapter(progress, chapters, chapter);

  return (
    <>
      <ScrollContent>
        <EmptyState
          icon="checkmark"
          illustration={
            <ChapterIllustration
              iconRef={chapter.iconRef}
              badgeIcon="checkmark-sharp"
              badgeTone="success"
            />
          }
          title={t('theory.finished.title')}
          message={t('theory.finished.message', { read: readCount, total: chapters.length })}
        >
          <ProgressBar
            tone="success"
            label={t('theory.reader.progress')}
            fraction={readCount / chapters.length}
          />
          <Button
            variant="text"
            size="small"
            label={t('theory.finished.readAgain')}
            onPress={onReadAgain}
          />
        </EmptyState>
        {nextChapter && (
          <Section title={t('theory.finished.upNext')}>
            <ListCard>
              <ChapterItem
                chapter={nextChapter}
                progress={progress}
                onPress={() => onOpenChapter(nextChapter.id)}
              />
            </ListCard>
          </Section>
        )}
      </ScrollContent>
      <Footer>
        {nextChapter ? (
          <Button
            label={t('theory.finished.nextChapter')}
            onPress={() => onOpenChapter(nextChapter.id)}
          />
        ) : (
          <Button
            label={t('theory.finished.takeTest')}
            onPress={() => navigation.navigate('StudentTabs', { screen: 'Tests' }, { pop: true })}
          />
        )}
      </Footer>
    </>
  );
}
