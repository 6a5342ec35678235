import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AttemptItem } from './AttemptItem';
import type { Study } from '../../context/StudyContext';
import { useToday } from '../../hooks/useToday';
import { ListCard, Section } from '../ui';

const RECENT_ATTEMPT_COUNT = 8;

export function RecentAttempts({ study }: { study: Study }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();

  if (study.attempts.length === 0) {
    return null;
  }
  return (
    <Section title={t('tests.history.recent')}>
      <ListCard>
        {study.attempts.slice(0, RECENT_ATTEMPT_COUNT).map((attempt) => (
          <AttemptItem
            key={attempt.id}
            attempt={attempt}
            course={study.course}
            today={today}
            isSelected={false}
            onPress={() => navigation.navigate('TestResult', { attemptId: attempt.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
