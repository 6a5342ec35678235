import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FinalTestCard } from './FinalTestCard';
import { ReviewItem } from './ReviewItem';
import { TestLaunchSheet } from './TestLaunchSheet';
import { TestTypeIcon } from './TestTypeIcon';
import { UnfinishedTestCard } from './UnfinishedTestCard';
import type { Study } from '../../context/StudyContext';
import { useRunningTestWhileFocused } from '../../hooks/runningTest';
import { type TestLauncher, useTestLauncher } from '../../hooks/useTestLauncher';
import type { ContentBundle } from '../../services/api/generated';
import { ListCard, ListItem, Tag } from '../ui';

export function TestMenu({ study }: { study: Study }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const launcher = useTestLauncher(study);
  const { testLimits, hasFullAccess } = study.course;

  function openCustomTest(): void {
    if (hasFullAccess) {
      navigation.navigate('CustomTest');
    } else {
      launcher.requestUnlock();
    }
  }

  return (
    <>
      <FeaturedTests course={study.course} launcher={launcher} />
      <ListCard>
        <ListItem
          leading={<TestTypeIcon type="quick" />}
          title={t('tests.types.quick')}
          subtitle={t('tests.questionCount', { count: testLimits.quickQuestionCount })}
          onPress={() => launcher.requestTest({ type: 'quick' })}
        />
        <ReviewItem />
        <ListItem
          leading={<TestTypeIcon type="custom" />}
          title={t('tests.types.custom')}
          subtitle={t('tests.custom.subtitle')}
          trailing={hasFullAccess ? null : <Tag label={t('tests.locked')} />}
          onPress={openCustomTest}
        />
      </ListCard>
      <TestLaunchSheet launcher={launcher} />
    </>
  );
}

function FeaturedTests({ course, launcher }: { course: ContentBundle; launcher: TestLauncher }) {
  const test = useRunningTestWhileFocused();

  return (
    <>
      {test && <UnfinishedTestCard test={test} onResume={() => launcher.openTest(test)} />}
      {test?.type !== 'final' && (
        <FinalTestCard
          course={course}
          isPrimary={!test}
          onStart={() => launcher.requestTest({ type: 'final' })}
        />
      )}
    </>
  );
}
