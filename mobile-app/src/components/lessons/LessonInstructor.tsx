import { useTranslation } from 'react-i18next';

import type { SlotRead } from '../../services/api/generated';
import { Avatar, Column, Row, Text } from '../ui';

export function LessonInstructor({ lesson }: { lesson: SlotRead }) {
  const { t } = useTranslation();
  const instructorName = lesson.instructorName ?? t('lessons.formerInstructor');

  return (
    <Row gap="md">
      <Avatar name={instructorName} tone="accent" />
      <Column fill>
        <Text variant="bodyStrong">{instructorName}</Text>
        <Text variant="caption" color="tertiary">
          {`${t(`common.categories.${lesson.category}`)} · ${lesson.place}`}
        </Text>
      </Column>
    </Row>
  );
}
