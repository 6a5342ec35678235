import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CancellationDeadline } from './CancellationDeadline';
import { CancellationSheet } from './CancellationSheet';
import { LessonPlanCard } from './LessonPlanCard';
import { LessonSummary } from './LessonSummary';
import { useAddToCalendar } from '../../hooks/useAddToCalendar';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRefresh } from '../../hooks/useRefresh';
import type { SlotDetail } from '../../services/api/generated';
import {
  Button,
  Card,
  Divider,
  Footer,
  IconTile,
  ListCard,
  ListItem,
  ScrollContent,
  Section,
  Text,
  useIsDetailPane,
} from '../ui';

interface UpcomingLessonDetailProps {
  lesson: SlotDetail;
  onCancelled: () => void;
}

/** A booked lesson that has not ended: its plan, the student's request, and cancellation. */
export function UpcomingLessonDetail({ lesson, onCancelled }: UpcomingLessonDetailProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDetailPane = useIsDetailPane();
  const addToCalendar = useAddToCalendar();
  const refreshLessons = useRefresh(['lessons']);
  const cancellationSheet = useDisclosure();

  return (
    <>
      <ScrollContent onRefresh={refreshLessons}>
        <Card>
          <LessonSummary lesson={lesson} />
          <Divider />
          <CancellationDeadline deadline={lesson.cancellableUntil} />
        </Card>
        <Section title={t('lessons.detail.plan')}>
          <LessonPlanCard plan={lesson.plan} />
        </Section>
        {lesson.studentRequest ? (
          <Section title={t('lessons.request.title')}>
            <Card>
              <Text>{lesson.studentRequest}</Text>
            </Card>
          </Section>
        ) : null}
        <ListCard>
          <ListItem
            title={t('lessons.calendarEvent.add')}
            leading={<IconTile icon="calendar" tone="info" />}
            onPress={() => addToCalendar(lesson)}
          />
          <ListItem
            title={t('lessons.cancellation.action')}
            titleColor="danger"
            leading={<IconTile icon="close-circle" tone="danger" />}
            onPress={cancellationSheet.open}
          />
        </ListCard>
      </ScrollContent>
      <Footer>
        <Button
          variant={isDetailPane ? 'secondary' : 'primary'}
          icon="create-outline"
          label={t(lesson.studentRequest ? 'lessons.request.edit' : 'lessons.request.add')}
          onPress={() => navigation.navigate('StudentRequest', { slotId: lesson.id })}
        />
      </Footer>
      {cancellationSheet.isOpen && (
        <CancellationSheet
          lesson={lesson}
          onClose={cancellationSheet.close}
          onCancelled={onCancelled}
        />
      )}
    </>
  );
}
