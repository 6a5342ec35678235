import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttemptList } from '../../../components/tests/AttemptList';
import { TestResultView } from '../../../components/tests/TestResultView';
import { Screen, SplitView, StackHeader } from '../../../components/ui';
import { useStudyQuery } from '../../../context/StudyContext';
import { useIsTablet } from '../../../hooks/useIsTablet';
import type { ScreenProps } from '../../../navigation/routes';

export function TestHistoryScreen({ navigation }: ScreenProps<'TestHistory'>) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const study = useStudyQuery().data;
  const [selectedId, setSelectedId] = useState<string>();
  const attempt = study?.attempts.find(({ id }) => id === selectedId) ?? study?.attempts[0];

  const list = (
    <Screen header={<StackHeader title={t('tests.history.title')} />}>
      <AttemptList
        selectedId={isTablet ? attempt?.id : undefined}
        onSelect={
          isTablet ? setSelectedId : (attemptId) => navigation.navigate('TestResult', { attemptId })
        }
      />
    </Screen>
  );

  if (!study || !attempt) {
    return list;
  }
  return <SplitView list={list} detail={<TestResultView study={study} attempt={attempt} />} />;
}
