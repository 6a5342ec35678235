import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { capitalize } from '../../i18n/formatters';
import type { StudentSummary } from '../../services/api/generated';
import { Avatar, Column, ListItem, ProgressBar, Text } from '../ui';

interface StudentItemProps {
  student: StudentSummary;
  onPress: () => void;
  /** Marks the student that a tablet's detail pane shows. */
  isSelected?: boolean;
}

export function StudentItem({ student, onPress, isSelected = false }: StudentItemProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { activeCategory, completedLessonCount, displayName, nextLessonStart, progressPercent } =
    student;
  const categoryName = t(
    activeCategory ? `common.categories.${activeCategory}` : 'students.noCategory',
  );

  return (
    <ListItem
      title={displayName}
      isSelected={isSelected}
      subtitle={`${categoryName} · ${t('lessons.calendar.lessonCount', { count: completedLessonCount })}`}
      leading={<Avatar name={displayName} tone={isSelected ? 'accent' : 'neutral'} />}
      trailing={
        <Column gap="xs" style={styles.progress}>
          <Text variant="chip" align="right" color="secondary" maxFontSizeMultiplier={1.3}>
            {t('common.percent', { percent: progressPercent })}
          </Text>
          <ProgressBar
            height={4}
            fraction={progressPercent / 100}
            label={t('students.checklist')}
          />
        </Column>
      }
      onPress={onPress}
    >
      <Text variant="caption" color={nextLessonStart ? 'info' : 'tertiary'}>
        {nextLessonStart ? capitalize(formatDateTime(nextLessonStart)) : t('students.noBooking')}
      </Text>
    </ListItem>
  );
}

const styles = StyleSheet.create({
  progress: { minWidth: 44 },
});
