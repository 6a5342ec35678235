import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TestLaunchSheet } from './TestLaunchSheet';
import type { Study } from '../../context/StudyContext';
import { useTestLauncher } from '../../hooks/useTestLauncher';
import { DEFAULT_CUSTOM_QUESTION_COUNT } from '../../models/questionSelection';
import { Button } from '../ui';

interface RecommendationButtonProps {
  study: Study;
  variant?: 'primary' | 'secondary';
}

export function RecommendationButton({ study, variant }: RecommendationButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const launcher = useTestLauncher(study);
  const { recommendation } = study.readiness;

  function followRecommendation(): void {
    switch (recommendation.action) {
      case 'takeQuickTest':
        return launcher.requestTest({ type: 'quick' });
      case 'takeFinalTest':
        return launcher.requestTest({ type: 'final' });
      case 'unlockCourse':
        return launcher.requestUnlock();
      case 'practiseChapter': {
        const { id, questionCount } = recommendation.chapter;
        return launcher.requestTest({
          type: 'custom',
          chapterIds: [id],
          questionCount: Math.min(questionCount, DEFAULT_CUSTOM_QUESTION_COUNT),
        });
      }
      case 'bookTheoryTest':
        return navigation.navigate(
          'StudentTabs',
          { screen: 'Driving', params: { screen: 'Checklist' } },
          { pop: true },
        );
    }
  }

  return (
    <>
      <Button
        variant={variant}
        label={t(`tests.readiness.actions.${recommendation.action}`)}
        onPress={followRecommendation}
      />
      <TestLaunchSheet launcher={launcher} />
    </>
  );
}
