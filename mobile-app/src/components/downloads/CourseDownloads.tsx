import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFileProgress } from '../../hooks/downloads';
import { useFormatters } from '../../hooks/useFormatters';
import { collectMediaPaths, getStoredFraction } from '../../models/downloads';
import type { ContentBundle } from '../../services/api/generated';
import { spacing } from '../../theme';
import { Icon, type IconName, IconTile, ListCard, ListItem, ProgressBar, Section } from '../ui';

const completeIcon = <Icon name="checkmark-circle" color="success" />;

interface MediaItemProps {
  title: string;
  icon: IconName;
  paths: string[];
  byteCount: number;
}

function MediaItem({ title, icon, paths, byteCount }: MediaItemProps) {
  const { t } = useTranslation();
  const { formatBytes, formatNumber } = useFormatters();
  const progress = useFileProgress(paths);
  const fraction = getStoredFraction(progress);

  return (
    <ListItem
      title={title}
      subtitle={t('downloads.fileProgress', {
        stored: formatNumber(progress.storedCount),
        total: formatNumber(progress.totalCount),
        size: formatBytes(byteCount),
      })}
      leading={<IconTile icon={icon} tone="info" />}
      trailing={fraction === 1 && completeIcon}
    >
      {fraction < 1 && (
        <View style={styles.progress}>
          <ProgressBar label={title} fraction={fraction} />
        </View>
      )}
    </ListItem>
  );
}

/** What downloads without the student asking for it. */
export function CourseDownloads({ course, isSaved }: { course: ContentBundle; isSaved: boolean }) {
  const { t } = useTranslation();
  const { formatLicence, formatNumber } = useFormatters();
  const { image, audio } = useMemo(() => collectMediaPaths(course), [course]);

  return (
    <Section title={formatLicence(course.category)}>
      <ListCard>
        <ListItem
          title={t('downloads.text')}
          subtitle={t('downloads.textSummary', {
            count: course.chapters.filter(({ isLocked }) => !isLocked).length,
            questions: formatNumber(course.questions.length),
          })}
          leading={<IconTile icon="book" tone="accent" />}
          trailing={isSaved && completeIcon}
        />
        <MediaItem
          title={t('downloads.images')}
          icon="image"
          paths={image}
          byteCount={course.mediaSizes.imageBytes}
        />
        {audio.length > 0 && (
          <MediaItem
            title={t('downloads.recordings')}
            icon="volume-high"
            paths={audio}
            byteCount={course.mediaSizes.audioBytes}
          />
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.sm },
});
