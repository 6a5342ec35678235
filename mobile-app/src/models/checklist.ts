import type { ChecklistPage, ChecklistStepRead } from '../services/api/generated';

/** The first step that is not done. */
export function findNextStep(checklist: ChecklistPage): ChecklistStepRead | undefined {
  return checklist.items.find((step) => !step.done);
}
