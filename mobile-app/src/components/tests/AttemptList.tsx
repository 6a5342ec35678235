import { useTranslation } from 'react-i18next';

import { AttemptItem } from './AttemptItem';
import { RecommendationButton } from './RecommendationButton';
import { useStudyQuery } from '../../context/StudyContext';
import { useToday } from '../../hooks/useToday';
import { EmptyState, QueryBoundary, VirtualList } from '../ui';

interface AttemptListProps {
  selectedId: string | undefined;
  onSelect: (attemptId: string) => void;
}

export function AttemptList({ selectedId, onSelect }: AttemptListProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { data, error, syncError, isHistoryRestored, refetch } = useStudyQuery();
  // Before the first download, an empty list does not mean that the student has no tests.
  const isKnown = isHistoryRestored || data?.attempts.length !== 0;

  return (
    <QueryBoundary query={{ data: isKnown ? data : undefined, error: error ?? syncError, refetch }}>
      {(study) => (
        <VirtualList
          items={study.attempts}
          getKey={({ id }) => id}
          onRefresh={refetch}
          renderItem={(attempt) => (
            <AttemptItem
              attempt={attempt}
              course={study.course}
              today={today}
              isSelected={attempt.id === selectedId}
              onPress={() => onSelect(attempt.id)}
            />
          )}
          emptyState={
            <EmptyState
              icon="time"
              title={t('tests.history.emptyTitle')}
              message={t('tests.history.emptyMessage')}
            >
              <RecommendationButton study={study} />
            </EmptyState>
          }
        />
      )}
    </QueryBoundary>
  );
}
