import { ChecklistItem } from '../../../components/training/ChecklistItem';
import { ChecklistSummary } from '../../../components/training/ChecklistSummary';
import {
  ListCard,
  QueryBoundary,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  SkeletonList,
} from '../../../components/ui';
import { useChecklist } from '../../../hooks/training';
import { findNextStep } from '../../../models/checklist';

export function ChecklistScreen() {
  const checklistQuery = useChecklist();

  return (
    <QueryBoundary
      query={checklistQuery}
      skeleton={
        <Skeleton>
          <SkeletonBlock height={100} />
          <SkeletonList />
        </Skeleton>
      }
    >
      {(checklist) => (
        <ScrollContent onRefresh={checklistQuery.refetch}>
          <ChecklistSummary checklist={checklist} />
          <ListCard>
            {checklist.items.map((step) => (
              <ChecklistItem key={step.id} step={step} isNext={step === findNextStep(checklist)} />
            ))}
          </ListCard>
        </ScrollContent>
      )}
    </QueryBoundary>
  );
}
