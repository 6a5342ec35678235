import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TestLaunchSheet } from './TestLaunchSheet';
import { TestTypeIcon } from './TestTypeIcon';
import { type Study, useStudyQuery } from '../../context/StudyContext';
import { useDueQuestionCount } from '../../hooks/attempts';
import { useTestLauncher } from '../../hooks/useTestLauncher';
import { ListItem, Tag } from '../ui';

/** A `ListItem` that shows the number of due questions and starts a review. */
export function ReviewItem() {
  const navigation = useNavigation();
  const study = useStudyQuery().data;

  if (!study) {
    // The Tests tab shows the course's loading or error state.
    const openTests = (): void => navigation.navigate('StudentTabs', { screen: 'Tests' });
    return <ReviewRow dueCount={0} onPress={openTests} />;
  }
  return <LoadedReviewItem study={study} />;
}

function LoadedReviewItem({ study }: { study: Study }) {
  const launcher = useTestLauncher(study);
  const dueCount = useDueQuestionCount(study);

  return (
    <>
      <ReviewRow dueCount={dueCount} onPress={() => launcher.requestTest({ type: 'review' })} />
      <TestLaunchSheet launcher={launcher} />
    </>
  );
}

function ReviewRow({ dueCount, onPress }: { dueCount: number; onPress: () => void }) {
  const { t } = useTranslation();

  return (
    <ListItem
      leading={<TestTypeIcon type="review" />}
      title={t('tests.types.review')}
      subtitle={t('tests.review.subtitle')}
      trailing={
        dueCount > 0 ? <Tag tone="info" label={t('tests.review.due', { count: dueCount })} /> : null
      }
      onPress={onPress}
    />
  );
}
