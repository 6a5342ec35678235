import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { splitIntoSections } from '../../models/chapters';
import {
  getChapterStatus,
  getSectionIndex,
  type ReadingProgress,
} from '../../models/readingProgress';
import type { ChapterRead } from '../../services/api/generated';
import { spacing } from '../../theme';
import { SignPicture } from '../signs/SignPicture';
import { CheckMark, Icon, ListItem, ProgressBar, Tag } from '../ui';

interface ChapterItemProps {
  chapter: ChapterRead;
  progress: ReadingProgress;
  /** Whether a tablet's detail pane shows `chapter`. */
  isSelected?: boolean;
  onPress: () => void;
}

export function ChapterItem({ chapter, progress, isSelected, onPress }: ChapterItemProps) {
  const { t } = useTranslation();
  const status = getChapterStatus(progress, chapter);
  const summary = t('theory.chapterSummary', {
    minutes: chapter.readingMin,
    count: chapter.questionCount,
  });
  const trailingByStatus = {
    locked: <Icon name="lock-closed" size={18} color="tertiary" />,
    completed: <CheckMark isChecked tone="success" />,
    started: <Tag tone="info" label={t('theory.statuses.started')} />,
    unread: undefined,
  };

  return (
    <ListItem
      aria-label={`${chapter.title}, ${t(`theory.statuses.${status}`)}, ${summary}`}
      title={chapter.title}
      isSelected={isSelected}
      subtitle={status === 'started' ? undefined : summary}
      leading={<SignPicture path={chapter.iconRef} />}
      trailing={trailingByStatus[status]}
      onPress={onPress}
    >
      {status === 'started' && (
        <View style={{ marginTop: spacing.xs }}>
          <ProgressBar
            tone="info"
            label={t('theory.reader.progress')}
            fraction={
              ((getSectionIndex(progress, chapter) ?? 0) + 1) / splitIntoSections(chapter).length
            }
          />
        </View>
      )}
    </ListItem>
  );
}
