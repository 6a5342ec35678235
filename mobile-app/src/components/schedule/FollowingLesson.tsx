import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SlotItem } from './SlotItem';
import type { SlotDetail } from '../../services/api/generated';
import { IconTile, ListCard, ListItem, Section } from '../ui';

/** The lesson after `lesson` in the student's training, or the action that books one. */
export function FollowingLesson({ lesson, now }: { lesson: SlotDetail; now: Date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { category, nextLesson, studentId, studentName } = lesson;

  if (!studentId || !studentName) {
    return null;
  }
  return (
    <Section title={t('lessons.detail.nextLesson')}>
      <ListCard>
        {nextLesson ? (
          <SlotItem
            showsDate
            slot={nextLesson}
            now={now}
            onPress={() =>
              navigation.dispatch(StackActions.push('SlotDetail', { slotId: nextLesson.id }))
            }
          />
        ) : (
          <ListItem
            title={t('lessons.book')}
            subtitle={t('students.noBooking')}
            leading={<IconTile icon="add" tone="accent" />}
            onPress={() =>
              navigation.navigate('StudentBooking', { studentId, studentName, category })
            }
          />
        )}
      </ListCard>
    </Section>
  );
}
