import { StyleSheet } from 'react-native';

import { RoadHero } from '../../../components/brand/RoadHero';
import { ChecklistItem } from '../../../components/training/ChecklistItem';
import { ChecklistSummary } from '../../../components/training/ChecklistSummary';
import {
  Card,
  ListCard,
  QueryBoundary,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  SkeletonList,
  SplitView,
} from '../../../components/ui';
import { useActiveCategory } from '../../../hooks/account';
import { useChecklist } from '../../../hooks/training';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { findNextStep } from '../../../models/checklist';
import type { ChecklistPage } from '../../../services/api/generated';

export function ChecklistScreen() {
  const checklistQuery = useChecklist();

  return (
    <QueryBoundary query={checklistQuery} skeleton={<ChecklistSkeleton />}>
      {(checklist) => <Checklist checklist={checklist} onRefresh={checklistQuery.refetch} />}
    </QueryBoundary>
  );
}

interface ChecklistProps {
  checklist: ChecklistPage;
  onRefresh: () => Promise<unknown>;
}

/** On a tablet the progress stays in view beside the steps. */
function Checklist({ checklist, onRefresh }: ChecklistProps) {
  const isTablet = useIsTablet();
  const category = useActiveCategory();
  const steps = (
    <ListCard>
      {checklist.items.map((step) => (
        <ChecklistItem key={step.id} step={step} isNext={step === findNextStep(checklist)} />
      ))}
    </ListCard>
  );

  if (!isTablet) {
    return (
      <ScrollContent onRefresh={onRefresh}>
        <ChecklistSummary checklist={checklist} />
        {steps}
      </ScrollContent>
    );
  }
  return (
    <SplitView
      list={
        <ScrollContent onRefresh={onRefresh}>
          <Card isPadded={false} style={styles.hero}>
            <RoadHero
              framing="card"
              category={category}
              doneStepCount={checklist.doneStepCount}
              stepCount={checklist.stepCount}
            />
          </Card>
          <ChecklistSummary checklist={checklist} />
        </ScrollContent>
      }
      detail={<ScrollContent onRefresh={onRefresh}>{steps}</ScrollContent>}
    />
  );
}

function ChecklistSkeleton() {
  const isTablet = useIsTablet();
  const summary = (
    <Skeleton>
      {isTablet && <SkeletonBlock height={240} />}
      <SkeletonBlock height={100} />
      {!isTablet && <SkeletonList />}
    </Skeleton>
  );

  return <SplitView list={summary} detail={<Skeleton />} />;
}

const styles = StyleSheet.create({
  hero: { aspectRatio: 1.3 },
});
