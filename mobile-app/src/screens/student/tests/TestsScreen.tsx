import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ReadinessCard } from '../../../components/tests/ReadinessCard';
import { ReadinessSummary } from '../../../components/tests/ReadinessSummary';
import { RecentAttempts } from '../../../components/tests/RecentAttempts';
import { RecommendationButton } from '../../../components/tests/RecommendationButton';
import { TestMenu } from '../../../components/tests/TestMenu';
import {
  IconButton,
  Notice,
  QueryBoundary,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  SkeletonList,
  TabHeader,
  TwoColumns,
} from '../../../components/ui';
import { useStudyQuery } from '../../../context/StudyContext';
import { useActiveCategory } from '../../../hooks/account';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsTablet } from '../../../hooks/useIsTablet';

export function TestsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLicence } = useFormatters();
  const category = useActiveCategory();
  const isTablet = useIsTablet();
  const studyQuery = useStudyQuery();
  const isHistoryMissing = !studyQuery.isHistoryRestored && studyQuery.syncError !== null;
  const readinessCard = studyQuery.data && (
    <ReadinessCard
      readiness={studyQuery.data.readiness}
      onPress={() => navigation.navigate('Readiness')}
    />
  );

  return (
    <Screen
      header={
        <TabHeader overline={formatLicence(category)} title={t('common.tabs.Tests')}>
          <IconButton
            icon="time-outline"
            label={t('tests.history.title')}
            onPress={() => navigation.navigate('TestHistory')}
          />
        </TabHeader>
      }
    >
      <QueryBoundary query={studyQuery} skeleton={<TestsSkeleton />}>
        {(study) => (
          <ScrollContent isWide={isTablet} onRefresh={studyQuery.refetch}>
            {isHistoryMissing && (
              <Notice
                tone="warning"
                icon="cloud-download-outline"
                message={t('tests.history.notRestored')}
              />
            )}
            {isTablet ? (
              <TwoColumns
                left={
                  <>
                    <TestMenu study={study} />
                    <RecentAttempts study={study} />
                  </>
                }
                right={
                  <ReadinessSummary
                    readiness={study.readiness}
                    action={<RecommendationButton study={study} variant="secondary" />}
                  />
                }
              />
            ) : (
              <>
                {/* The notice and the card together would push Start below the fold. */}
                {!isHistoryMissing && readinessCard}
                <TestMenu study={study} />
                {isHistoryMissing && readinessCard}
              </>
            )}
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function TestsSkeleton() {
  return (
    <Skeleton isWide>
      <TwoColumns
        left={
          <>
            <SkeletonBlock height={236} />
            <SkeletonBlock height={142} />
          </>
        }
        right={<SkeletonList rowCount={3} />}
      />
    </Skeleton>
  );
}
