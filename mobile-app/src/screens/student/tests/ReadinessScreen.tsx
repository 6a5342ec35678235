import { useTranslation } from 'react-i18next';

import { ReadinessSummary } from '../../../components/tests/ReadinessSummary';
import { RecommendationButton } from '../../../components/tests/RecommendationButton';
import { Footer, QueryBoundary, Screen, ScrollContent, StackHeader } from '../../../components/ui';
import { useStudyQuery } from '../../../context/StudyContext';

export function ReadinessScreen() {
  const { t } = useTranslation();
  const studyQuery = useStudyQuery();

  return (
    <Screen hidesRetryBanner header={<StackHeader title={t('tests.readiness.title')} />}>
      <QueryBoundary query={studyQuery}>
        {(study) => (
          <>
            <ScrollContent onRefresh={studyQuery.refetch}>
              <ReadinessSummary readiness={study.readiness} />
            </ScrollContent>
            <Footer>
              <RecommendationButton study={study} />
            </Footer>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
