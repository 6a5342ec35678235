import { useNavigation } from '@react-navigation/native';

import { SlotItem } from './SlotItem';
import { useNow } from '../../hooks/useNow';
import type { SlotRead } from '../../services/api/generated';
import { type ListBodyProps, VirtualList } from '../ui';

interface StaffLessonListProps extends ListBodyProps {
  lessons: SlotRead[];
}

/** Lessons of different students and dates. A row opens the slot's detail screen. */
export function StaffLessonList({ lessons, ...listProps }: StaffLessonListProps) {
  const navigation = useNavigation();
  const now = useNow();

  return (
    <VirtualList
      {...listProps}
      items={lessons}
      getKey={(lesson) => lesson.id}
      renderItem={(lesson) => (
        <SlotItem
          showsDate
          slot={lesson}
          now={now}
          onPress={() => navigation.navigate('SlotDetail', { slotId: lesson.id })}
        />
      )}
    />
  );
}
